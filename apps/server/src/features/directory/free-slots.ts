import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { doctors, offerings, slots } from '../../db/tables';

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

/** The free slots that a request asks for, in a prepared query. `wanted` gives its values. */
export const slotIsWanted = sql`${slots.providerId} = ${sql.placeholder('providerId')}
  and ${slots.serviceType} = ${sql.placeholder('serviceType')}
  and coalesce(${slots.serviceCode} = ${sql.placeholder('serviceCode')},
    ${sql.placeholder('serviceCode')}::text is null)
  and coalesce(${slots.price} = ${sql.placeholder('price')}, true)
  and ${slotIsFree}`;

interface SlotFilter {
  serviceType: string;
  serviceCode?: string;
  price?: number;
}

export function wanted(providerId: string, filter: SlotFilter): Record<string, unknown> {
  const { serviceType, serviceCode, price = null } = filter;
  return { providerId, serviceType, serviceCode: serviceCode || null, price };
}
