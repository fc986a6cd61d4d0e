import { LONGEST_VISIT_MS, SECOND_MS } from '@portal/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { offerings, slots } from '../../db/tables';
import type { FreeSlot } from './present';

/** Spelled like the predicate of the `slots_free` index, so that a prepared plan can use it. */
export const slotIsFree = sql`not ${slots.taken} and ${slots.status} = 'free'
  and ${slots.facilityId} is not null`;

/**
 * All of the conditions, as one that the query planner cannot see into. Weighing each by itself, it
 * would expect almost no slots, and sort all of a doctor's in place of reading the first few.
 */
function allOf(...conditions: SQL[]): SQL {
  return sql`coalesce(${sql.join(conditions, sql` and `)}, false)`;
}

/** A test or scan is done by staff, so its doctor can be in charge of several at once. */
const allowsOverlap = sql`${slots.serviceType} in ('lab', 'instrumental')`;

/**
 * Of the innermost `slots` in scope: it is booked here or at the clinic's desk. Spelled like the
 * predicate of the `slots_occupied` index.
 */
const isOccupied = sql`(taken or status = 'busy')`;

const longestVisit = sql.raw(`interval '${LONGEST_VISIT_MS / SECOND_MS} seconds'`);

/**
 * `rival` is a slot of the same doctor that overlaps the slot in scope. The last condition only
 * ends the index scan early.
 */
const rivalOverlaps = sql`rival.provider_id = ${slots.providerId} and rival.start < ${slots.end}
  and rival.end > ${slots.start} and rival.end < ${slots.end} + ${longestVisit}`;

/** The doctor is not booked during the slot in scope. */
export const doctorIsFree = sql`(${allowsOverlap} or not exists (
  select from ${slots} rival where ${isOccupied} and ${rivalOverlaps}))`;

/**
 * The same for a booking. It locks the slot and those that overlap it, in one order, so that of two
 * racing bookings the second sees the first. Other bookings of the doctor do not wait.
 */
export function doctorIsFreeUnderLock(exceptSlotIds: SQLWrapper): SQL {
  return sql`(${allowsOverlap} or (
    select bool_or(${isOccupied} and id <> all(${exceptSlotIds})) from (
      select id, taken, status from ${slots} rival where ${rivalOverlaps} and rival.provider_id <> ''
      order by id for no key update) rivals) is not true)`;
}

/** The free slots of the enclosing query's offering that start after `moment`, and meet `further`. */
export function freeInOffering(moment: SQLWrapper | Date, ...further: SQL[]): SQL {
  const isOfOffering = allOf(
    sql`coalesce(${slots.serviceCode}, '') = ${offerings.serviceCode}`,
    sql`${slots.facilityId} = ${offerings.facilityId}`,
    ...further,
  );
  return sql`${slots.providerId} = ${offerings.providerId}
    and ${slots.serviceType} = ${offerings.serviceType}
    and ${slots.start} > ${moment} and ${slotIsFree} and ${isOfOffering}`;
}

/** The free slots that a request asks for. `wanted` gives the values of `valueOf`. */
export function slotIsWanted(valueOf: (name: keyof Wanted) => SQLWrapper): SQL {
  const passesFilter = allOf(
    sql`coalesce(${slots.serviceCode} = ${valueOf('serviceCode')}, ${valueOf('serviceCode')}::text is null)`,
    sql`coalesce(${slots.facilityId} = ${valueOf('facilityId')}, true)`,
    sql`coalesce(${slots.price} = ${valueOf('price')}, true)`,
    doctorIsFree,
  );
  return sql`${slots.providerId} = ${valueOf('providerId')}
    and ${slots.serviceType} = ${valueOf('serviceType')}
    and ${slotIsFree} and ${passesFilter}`;
}

const isoText = (instant: SQLWrapper): SQL =>
  sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** For a FROM clause: the earliest slots that meet a condition, in order, under the name `found`. */
export function foundSlots(condition: SQL, count: SQL | number): SQL {
  return sql`(select ${slots.id}, ${slots.start}, ${slots.end}, ${slots.price} from ${slots}
    where ${condition} order by ${slots.start}, ${slots.id}
    limit ${typeof count === 'number' ? sql.raw(String(count)) : count}) found`;
}

/** An aggregate of all `found` slots as JSON. Dates would cost the server more than all else. */
export const foundAsJson = sql`coalesce(json_agg((select slot from (select id,
  ${isoText(sql`found.start`)} as start, ${isoText(sql`found.end`)} as end, price) slot)), '[]')`;

export function earliestSlots(condition: SQL, count: SQL | number): SQL<FreeSlot[]> {
  return sql`(select ${foundAsJson} from ${foundSlots(condition, count)})`;
}

export interface Wanted {
  providerId: string;
  serviceType: string;
  serviceCode: string | null;
  facilityId: string | null;
  price: number | null;
}

interface SlotFilter {
  serviceType: string;
  serviceCode?: string;
  facilityId?: string;
  price?: number;
}

export function wanted(providerId: string, filter: SlotFilter): Wanted {
  const { serviceType, serviceCode, facilityId = null, price = null } = filter;
  return { providerId, serviceType, serviceCode: serviceCode || null, facilityId, price };
}
