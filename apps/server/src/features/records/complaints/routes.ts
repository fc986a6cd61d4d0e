import { api } from '@portal/contract';
import { route, type Route } from '../../../platform/http/route';
import { readVisitComplaint, presentComplaint, saveComplaint } from './complaint';
import { nameTerms, suggestTerms } from '../../terms';

export const complaintRoutes: Route[] = [
  route(api.suggestTerms, async (_context, { body, language }) => ({
    terms: nameTerms(suggestTerms(body.text), language),
  })),
  route(api.saveComplaint, async (context, { caller, params, body, language }) =>
    presentComplaint(await saveComplaint(context, caller, params.id, body), language),
  ),
  route(api.readComplaint, async (context, { caller, params, language }) => {
    const { complaint } = await readVisitComplaint(context, caller, params.id);
    return { complaint: complaint && presentComplaint(complaint, language) };
  }),
];
