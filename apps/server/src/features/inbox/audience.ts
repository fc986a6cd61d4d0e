import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { guardianSeesRecords, guardianshipHolds } from '../../db/guardianship';

/**
 * Whether the `associations` row in scope lets its guardian hear of a notice: it has not ended, and
 * an `other` guardian hears nothing of records or consents. Asked on sending and again on reading.
 */
export function guardianMayHear(kind: SQLWrapper, at: SQLWrapper): SQL {
  return sql`${guardianshipHolds(at)}
    and (${guardianSeesRecords} or ${kind} not in ('consent', 'result'))`;
}
