import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { doctors, offerings, slots } from '../../db/tables';
import type { FreeSlot } from './present';

/** Spelled like the predicate of the `slots_free` index, so that a prepared plan can use it. */
export const slotIsFree = sql`not ${slots.taken} and not ${slots.withdrawn}`;

export function doctorIsActive(doctorId: SQLWrapper): SQL {
  return sql`exists (select from ${doctors} where ${doctors.id} = ${doctorId} and ${doctors.active})`;
}

/**
 * The free slots of the enclosing query's offering that start after `moment`. Written as an equality,
 * the service code would make the planner expect one row, and sort all of a doctor's slots.
 */
export function freeInOffering(moment: SQLWrapper | Date): SQL {
  return sql`${slots.providerId} = ${offerings.providerId}
    and ${slots.serviceType} = ${offerings.serviceType}
    and coalesce(${slots.serviceCode} = ${offerings.serviceCode}, ${offerings.serviceCode} = '')
    and ${slots.start} > ${moment} and ${slotIsFree}`;
}

/** The free slots that a request asks for. `wanted` gives the values that `valueOf` stands for. */
export function slotIsWanted(valueOf: (name: keyof Wanted) => SQLWrapper): SQL {
  return sql`${slots.providerId} = ${valueOf('providerId')}
    and ${slots.serviceType} = ${valueOf('serviceType')}
    and coalesce(${slots.serviceCode} = ${valueOf('serviceCode')}, ${valueOf('serviceCode')}::text is null)
    and coalesce(${slots.price} = ${valueOf('price')}, true)
    and ${slotIsFree}`;
}

const isoText = (instant: SQLWrapper): SQL =>
  sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The earliest slots that meet a condition, as JSON. Dates would cost the server more than all else. */
export function earliestSlots(condition: SQL, count: SQL | number): SQL<FreeSlot[]> {
  return sql`array_to_json(array(select (select slot from (
      select id, ${isoText(sql`found.start`)} as start, ${isoText(sql`found.end`)} as end, price) slot)
    from (
      select ${slots.id}, ${slots.start}, ${slots.end}, ${slots.price} from ${slots}
      where ${condition} order by ${slots.start}, ${slots.id}
      limit ${typeof count === 'number' ? sql.raw(String(count)) : count}) found))`;
}

export interface Wanted {
  providerId: string;
  serviceType: string;
  serviceCode: string | null;
  price: number | null;
}

interface SlotFilter {
  serviceType: string;
  serviceCode?: string;
  price?: number;
}

export function wanted(providerId: string, filter: SlotFilter): Wanted {
  const { serviceType, serviceCode, price = null } = filter;
  return { providerId, serviceType, serviceCode: serviceCode || null, price };
}
