import { after, LONGEST_VISIT_MS, ServiceType } from '@portal/contract';
import { z } from 'zod';
import type { FhirClient, Stored } from '../client';
import { EXTENSION, SYSTEM } from '../codes';
import { codesOf, instantOf, wordsOf } from '../elements';
import { standingOf, type Found } from './standing';
import type { NationalSchedule, NationalSlot, Availability } from './types';

const Price = z.object({ value: z.int32().nonnegative(), currency: z.literal('AMD') });

const STATUSES = new Map<unknown, Availability>([
  ['free', 'free'],
  ['busy', 'busy'],
  ['busy-tentative', 'busy'],
  ['busy-unavailable', 'withdrawn'],
  ['entered-in-error', 'withdrawn'],
]);

export function availabilityOf({ status }: Stored<'Slot'>): Availability {
  return STATUSES.get(status) ?? 'unclear';
}

/** Null for a slot that is not set aside for the portal. A price is never guessed. */
function toOffer(client: FhirClient, slot: Stored<'Slot'>): NationalSlot['offer'] {
  const [category] = codesOf(slot.serviceCategory, SYSTEM.serviceType);
  if (!category) return null;
  const serviceType = ServiceType.parse(category);
  const scheduleId = client.localIdIn(slot.schedule, 'Schedule');
  const start = instantOf(slot.start);
  const end = instantOf(slot.end);
  if (!scheduleId || !start || !end || end <= start) throw new RangeError('Unusable slot');
  // The check that a doctor is not sold twice would not see a longer one.
  if (end > after(start, LONGEST_VISIT_MS)) throw new RangeError('Overlong slot');
  const price = slot.extension?.find(({ url }) => url === EXTENSION.price)?.valueMoney;
  const [code] = codesOf(slot.serviceType);
  const isNamed = serviceType === 'lab' || serviceType === 'instrumental';
  return {
    scheduleId,
    serviceType,
    service: isNamed && code ? { code, name: wordsOf(slot.serviceType?.[0]) } : null,
    start,
    end,
    price: Price.parse(price).value,
  };
}

/** A withdrawal counts even where the rest of the slot cannot be read. */
export function toSlot(client: FhirClient, id: string, found: Found<'Slot'>): NationalSlot {
  if (found === 'deleted') return { id, status: 'withdrawn', offer: null };
  if (found === 'unknown') return { id, status: 'unclear', offer: null };
  const [offer = null] = client.readEach([found], (slot) => toOffer(client, slot));
  const status = availabilityOf(found);
  return { id, status: offer || status === 'withdrawn' ? status : 'unclear', offer };
}

export function toSchedule(
  client: FhirClient,
  id: string,
  found: Found<'Schedule'>,
): NationalSchedule {
  const actors = typeof found !== 'string' && Array.isArray(found.actor) ? found.actor : [];
  const firstOf = (type: 'PractitionerRole' | 'Practitioner'): string | null =>
    actors.flatMap((actor) => client.localIdIn(actor, type) ?? [])[0] ?? null;
  return {
    id,
    standing: standingOf(found),
    postId: firstOf('PractitionerRole'),
    doctorId: firstOf('Practitioner'),
  };
}
