export const LIVE_PATH = '/api/live';
export const LIVE_EVENT = 'changed';

/** A live update says only what changed; the app fetches the rest under the usual checks. */
export interface LiveUpdate {
  kind:
    | 'me'
    | 'visit'
    | 'invoice'
    | 'card'
    | 'consent'
    | 'access-log'
    | 'record'
    | 'notification'
    | 'call';
  /** The object's id. For `consent` and `access-log` the person's; for `record` and `call` the visit's. */
  id: string;
}
