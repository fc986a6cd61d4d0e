import { api } from '@portal/contract';
import { portalApi } from './api';
import { read, readPages, write } from './endpoints';

export const {
  useNotificationsInfiniteQuery,
  useUnreadQuery,
  useMarkReadMutation,
  useMarkAllReadMutation,
} = portalApi.injectEndpoints({
  endpoints: (build) => ({
    notifications: readPages(build, api.listNotifications, { tags: ['notification'], keep: true }),
    unread: read(build, api.countUnread, { tags: ['notification'], keep: true }),
    markRead: write(build, api.markRead, { changes: ['notification'] }),
    markAllRead: write(build, api.markAllRead, { changes: ['notification'] }),
  }),
});
