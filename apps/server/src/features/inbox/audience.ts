import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { notifications } from '../../db/tables';
import { guardianSeesRecords, guardianshipHolds } from '../../db/guardianship';

/**
 * Whether the `associations` row in scope lets its guardian hear of a notice: it has not ended, and
 * an `other` guardian hears nothing of records or consents. Asked on sending and again on reading.
 */
export function guardianMayHear(kind: SQLWrapper, at: SQLWrapper): SQL {
  return sql`${guardianshipHolds(at)}
    and (${guardianSeesRecords} or ${kind} not in ('consent', 'result'))`;
}

const DEVICE_PREFIX = 'device:';

/** As a notice's `once`, it keeps the notice from the device that caused it. */
export function causedBy(deviceId: string): string {
  return DEVICE_PREFIX + deviceId;
}

/** The notice in scope is not kept from the device that the `deviceId` placeholder names. */
export const isForDevice: SQL = sql`${notifications.once} is distinct from
  ${sql.raw(`'${DEVICE_PREFIX}'`)} || ${sql.placeholder('deviceId')}::text`;
