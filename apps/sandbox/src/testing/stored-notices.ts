import { notifications } from '@portal/server/db/tables/index';
import { eq } from 'drizzle-orm';
import type { SignedInClient } from '../signed-in-client';
import type { World } from './world';

/** An account's notices as stored, which tells a deleted one from one that is only hidden. */
export function storedNotices({ db }: World, { user }: SignedInClient) {
  return db.select().from(notifications).where(eq(notifications.userId, user.id));
}
