import { api } from '@portal/contract';
import { route, type Route } from '../../../platform/http/route';
import { actFor, recordOwner } from '../../people';
import { listCovidTests } from './list-tests';

export const covidRoutes: Route[] = [
  route(api.listCovidTests, listCovidTests),
  route(api.getCertificate, async (context, { caller, query }) => {
    const personId = await actFor(context, caller, query.personId, 'records');
    return context.ehealth.readCertificate(await recordOwner(context, personId));
  }),
];
