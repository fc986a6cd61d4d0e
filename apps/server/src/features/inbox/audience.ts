import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { notifications } from '../../db/tables';
import { guardianSeesRecords, guardianshipHolds } from '../../db/guardianship';

/**
 * A condition on the query's `associations` row: the guardianship has not ended, and a guardian who
 * may not see records gets no notice about results or consents. It is checked on sending and again
 * on reading.
 */
export function guardianMayHear(kind: SQLWrapper, at: SQLWrapper): SQL {
  return sql`${guardianshipHolds(at)}
    and (${guardianSeesRecords} or ${kind} not in ('consent', 'result'))`;
}

const DEVICE_PREFIX = 'device:';

/** A value for a notice's `once` that hides the notice from the device that caused it. */
export function causedBy(deviceId: string): string {
  return DEVICE_PREFIX + deviceId;
}

/**
 * A condition on the query's notice: it is not hidden from the device in the `deviceId`
 * placeholder.
 */
export const isForDevice: SQL = sql`${notifications.once} is distinct from
  ${sql.raw(`'${DEVICE_PREFIX}'`)} || ${sql.placeholder('deviceId')}::text`;
