import { api } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { markRead } from './mark-read';
import { countUnread, listNotifications, readerOf, type FreshnessCheck } from './read-inbox';

/** `areAssociationsFresh` is passed in because it belongs to `people`, which imports this feature. */
export function createInboxFeature(areAssociationsFresh: FreshnessCheck): Feature {
  return {
    routes: [
      route(api.listNotifications, async (context, call) =>
        listNotifications(
          context,
          await readerOf(context, call.caller, areAssociationsFresh),
          call,
        ),
      ),
      route(api.countUnread, async (context, { caller }) => ({
        count: await countUnread(context, await readerOf(context, caller, areAssociationsFresh)),
      })),
      route(api.markRead, (context, { caller, params }) => markRead(context, caller, params.id)),
      route(api.markAllRead, (context, { caller }) => markRead(context, caller)),
    ],
  };
}
