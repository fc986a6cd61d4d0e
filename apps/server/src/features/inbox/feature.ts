import { api } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/route';
import { markRead } from './mark-read';
import { countUnread, listNotifications, readerOf, type Vouch } from './read-inbox';

/** `vouch` is handed in, since the feature that keeps associations itself writes to the inbox. */
export function createInboxFeature(vouch: Vouch): Feature {
  return {
    routes: [
      route(api.listNotifications, async (context, call) =>
        listNotifications(context, await readerOf(context, call.caller, vouch), call),
      ),
      route(api.countUnread, async (context, { caller }) => ({
        count: await countUnread(context, await readerOf(context, caller, vouch)),
      })),
      route(api.markRead, (context, { caller, params }) =>
        markRead(context, caller.userId, params.id),
      ),
      route(api.markAllRead, (context, { caller }) => markRead(context, caller.userId)),
    ],
  };
}
