import { api } from '@portal/contract';
import { route, type Route } from '../../../platform/http/route';
import { actFor } from '../../people';
import { listCovidTests } from './list-tests';

export const covidRoutes: Route[] = [
  route(api.listCovidTests, listCovidTests),
  route(api.getCertificate, async (context, { caller, query }) =>
    context.ehealth.readCertificate(await actFor(context, caller, query.personId, 'records')),
  ),
];
