import type { Device, Page } from '@portal/contract';
import { and, eq, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { devices } from '../../db/tables';
import type { Context } from '../../platform/context';
import { InstantAndId, keyset, LOWEST_ID, pageLimit, readPage } from '../../platform/http/paging';
import { isSignedIn, type DeviceKey } from './devices';

const newestFirst = keyset('desc', devices.signedInAt, devices.id);

const findPage = statement((db) =>
  db
    .select()
    .from(devices)
    .where(
      and(
        eq(devices.userId, sql.placeholder('userId')),
        isSignedIn(sql.placeholder('now')),
        newestFirst.beyondCursor,
      ),
    )
    .orderBy(...newestFirst.order)
    .limit(pageLimit)
    .prepare('list_devices'),
);

export function listDevices(
  { db }: Context,
  { userId, deviceId }: DeviceKey,
  query: { cursor?: string; limit: number },
): Promise<Page<Device>> {
  return readPage(query, {
    key: InstantAndId,
    first: ['infinity', LOWEST_ID],
    read: (page) => findPage(db).execute({ ...page, userId, now: new Date() }),
    keyOf: ({ signedInAt, id }) => [signedInAt, id],
    present: (device) => ({
      ...device,
      current: device.id === deviceId,
      signedInAt: device.signedInAt.toISOString(),
    }),
  });
}
