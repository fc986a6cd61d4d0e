import { z } from 'zod';
import { endpoint, pageOf, pageQuery } from '../endpoint';
import { idParams, Instant, NotificationKind } from '../model';

export const MAX_UNREAD_COUNT = 100;

export const Notification = z.object({
  id: z.string(),
  userId: z.string(),
  /** Whom it is about. Its target opens under that person's profile. */
  personId: z.string().nullable(),
  kind: NotificationKind,
  title: z.string(),
  body: z.string(),
  targetRoute: z.string(),
  read: z.boolean(),
  createdAt: Instant,
});
export type Notification = z.infer<typeof Notification>;

export const inboxApi = {
  listNotifications: endpoint({
    method: 'GET',
    path: '/notifications',
    audience: 'patient',
    summary: 'The account’s inbox, newest first, in the caller’s language',
    query: z.object(pageQuery),
    reply: pageOf(Notification),
  }),
  countUnread: endpoint({
    method: 'GET',
    path: '/notifications/unread',
    audience: 'patient',
    summary: `How many notices are unread, counted up to ${MAX_UNREAD_COUNT}`,
    reply: z.object({ count: z.int() }),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/:id/read',
    audience: 'patient',
    summary: 'Mark a notice read',
    params: idParams,
  }),
  markAllRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    audience: 'patient',
    summary: 'Mark every notice read',
  }),
};
