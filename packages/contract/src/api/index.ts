import { accountsApi } from './accounts';
import { billingApi } from './billing';
import { callApi } from './call';
import { complaintsApi } from './complaints';
import { consentApi } from './consent';
import { covidApi } from './covid';
import { directoryApi } from './directory';
import { erasureApi } from './erasure';
import { inboxApi } from './inbox';
import { privateEntriesApi } from './private-entries';
import { recordApi } from './record';
import { supportApi } from './support';
import { visitsApi } from './visits';

export * from './accounts';
export * from './billing';
export * from './call';
export * from './complaints';
export * from './consent';
export * from './covid';
export * from './directory';
export * from './erasure';
export * from './inbox';
export * from './private-entries';
export * from './record';
export * from './support';
export * from './visits';

/** The route table: every endpoint of the API, by name. */
export const api = {
  ...accountsApi,
  ...billingApi,
  ...callApi,
  ...complaintsApi,
  ...consentApi,
  ...covidApi,
  ...directoryApi,
  ...erasureApi,
  ...inboxApi,
  ...privateEntriesApi,
  ...recordApi,
  ...supportApi,
  ...visitsApi,
};
