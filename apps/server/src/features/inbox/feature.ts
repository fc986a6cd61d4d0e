import { api } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/route';
import { markRead } from './mark-read';
import { countUnread, listNotifications } from './read-inbox';

export const inboxFeature: Feature = {
  routes: [
    route(api.listNotifications, listNotifications),
    route(api.countUnread, async (context, { caller }) => ({
      count: await countUnread(context, caller),
    })),
    route(api.markRead, (context, { caller, params }) =>
      markRead(context, caller.userId, params.id),
    ),
    route(api.markAllRead, (context, { caller }) => markRead(context, caller.userId)),
  ],
};
