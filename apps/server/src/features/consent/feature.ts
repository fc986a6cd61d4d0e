import { api, parseConsentId } from '@portal/contract';
import { found } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { actFor } from '../people';
import { declineRequest, readRequestState, requestAccess } from './access-requests';
import { announceVisitEnd } from './attempt-read';
import { setConsent } from './change-consent';
import { checkRecord } from './check-record';
import { consentFeed, refreshForOpenPage } from './consent-feed';
import { endingConsents } from './end-dates';
import { listAccessLog } from './list-access-log';
import { listConsents, readConsent } from './list-consents';
import { followMerge } from './move-consents';
import { refreshRefusalsIfQuick } from './outside-refusals';
import { readerOf } from './present-access';
import { listPrivateEntries, setPrivateEntry } from './private-entries';
import { consentReports, reportAgain } from './report';
import { searchGrantees } from './search-grantees';
import { changeSharing } from './share-visit';

export const consentFeature: Feature = {
  routes: [
    route(api.listConsents, async (context, { caller, query }) => {
      const personId = await actFor(context, caller, query.personId, 'records');
      await refreshRefusalsIfQuick(context, personId);
      return listConsents(context.db, personId, readerOf(caller, personId));
    }),
    route(api.readConsent, async (context, { caller, params }) => {
      const key = found(parseConsentId(params.id));
      const personId = await actFor(context, caller, key.personId, 'records');
      return readConsent(context.db, { ...key, personId }, readerOf(caller, personId));
    }),
    route(api.setConsent, (context, { caller, query, body }) => {
      const { personId = query.personId ?? caller.personId, granteeType, granteeId } = body;
      return setConsent(context, caller, { personId, granteeType, granteeId }, body);
    }),
    route(api.updateConsent, (context, { caller, params, body }) =>
      setConsent(context, caller, found(parseConsentId(params.id)), body),
    ),
    route(api.shareVisit, (context, { caller, params, body }) =>
      changeSharing(context, caller, params.id, body),
    ),
    route(api.searchGrantees, async (context, { caller, query }) => {
      const personId = await actFor(context, caller, query.personId, 'records');
      return searchGrantees(context.db, personId, query.q, readerOf(caller, personId));
    }),
    route(api.listPrivateEntries, (context, { caller, query }) =>
      listPrivateEntries(context, caller, query.personId),
    ),
    route(api.setPrivateEntry, (context, { caller, params, query, body }) =>
      setPrivateEntry(context, caller, { ...params, ...query, ...body }),
    ),
    route(api.listAccessLog, async (context, { caller, query }) => {
      const personId = await actFor(context, caller, query.personId, 'records');
      return listAccessLog(context.db, caller, { ...query, personId });
    }),
    route(api.checkRecord, (context, { caller, params }) =>
      checkRecord(context, caller, params.id),
    ),
    route(api.getAccessRequest, ({ db }, { caller, params }) =>
      readRequestState(db, caller, params.id),
    ),
    route(api.requestAccess, (context, { caller, params }) =>
      requestAccess(context, caller, params.id),
    ),
    route(api.declineAccessRequest, (context, { caller, params }) =>
      declineRequest(context, caller, params.id),
    ),
  ],
  owed: [...consentReports, endingConsents],
  schedules: [consentFeed],
  jobs: {
    'consent.followMerge': followMerge,
    'consent.refreshRefusals': refreshForOpenPage,
    'consent.reportAgain': reportAgain,
    'consent.visitAccessEnds': announceVisitEnd,
  },
};
