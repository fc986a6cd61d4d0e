import { api } from '@portal/contract';
import { route, type Route } from '../../../platform/http/route';
import { previewRecord } from './preview-record';
import { serveRecord } from './serve-record';

export const recordRoutes: Route[] = [
  route(api.getRecord, (context, { caller, params, language }) =>
    serveRecord(context, caller, params.id, language),
  ),
  route(api.previewRecord, previewRecord),
];
