import { ServiceType } from '@portal/contract';
import { z } from 'zod';
import { changedSince, mapChanges } from './changes';
import type { FhirClient, Stored } from './client';
import { EXTENSION, SYSTEM } from './codes';
import { codesOf, idIn, instantOf, wordsOf } from './elements';
import type { Changes, NationalSlot } from './types';

const Status = z.enum(['free', 'busy', 'busy-tentative', 'busy-unavailable', 'entered-in-error']);
const Price = z.object({ value: z.int32().nonnegative(), currency: z.literal('AMD') });

/** Null for a slot that is not set aside for the portal. A price is never guessed. */
function toSlot(slot: Stored<'Slot'>, providers: Map<string, string>): NationalSlot | null {
  const [category] = codesOf(slot.serviceCategory, SYSTEM.serviceType);
  if (!category) return null;
  const serviceType = ServiceType.parse(category);
  const status = Status.parse(slot.status);
  const providerId = providers.get(idIn(slot.schedule, 'Schedule') ?? '');
  const start = instantOf(slot.start);
  const end = instantOf(slot.end);
  if (!providerId || !start || !end || end <= start) throw new RangeError('Unusable slot');
  const price = slot.extension?.find(({ url }) => url === EXTENSION.price)?.valueMoney;
  const [code] = codesOf(slot.serviceType);
  const isNamed = serviceType === 'lab' || serviceType === 'instrumental';
  return {
    id: slot.id,
    providerId,
    serviceType,
    service: isNamed && code ? { code, name: wordsOf(slot.serviceType?.[0]) } : null,
    start,
    end,
    price: Price.parse(price).value,
    withdrawn: status === 'busy-unavailable' || status === 'entered-in-error',
    busy: status === 'busy' || status === 'busy-tentative',
  };
}

export function changedSlots(
  client: FhirClient,
  mark: string | null,
): AsyncIterable<Changes<NationalSlot>> {
  const providers = new Map<string, string>();

  return mapChanges(changedSince(client, 'Slot', mark), async (slots) => {
    const unknown = slots
      .flatMap((slot) => idIn(slot.schedule, 'Schedule') ?? [])
      .filter((id) => !providers.has(id));
    const schedules = await client.searchAny('Schedule', '_id', unknown);
    const owners = client.readEach(schedules, ({ id, actor }) => {
      const [providerId] = actor.flatMap((one) => idIn(one, 'Practitioner') ?? []);
      return providerId ? { id, providerId } : null;
    });
    for (const { id, providerId } of owners) providers.set(id, providerId);
    return client.readEach(slots, (slot) => toSlot(slot, providers));
  });
}
