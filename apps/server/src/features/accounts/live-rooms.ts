import type { Caller, Context } from '../../platform/context';
import type { Room } from '../../platform/live/broadcaster';
import { allows, associatesOf } from '../people';
import { isLinked } from './account';

export async function roomsOf(context: Context, caller: Caller): Promise<Room[]> {
  const device: Room = `device:${caller.deviceId}`;
  if (!isLinked(caller)) return [device];
  const own: Room[] = [device, `user:${caller.userId}`];
  if (caller.deletionRequestedAt) return own;
  if (caller.doctorId) return [...own, `doctor:${caller.doctorId}`];
  const { associates } = await associatesOf(context, caller);
  return [
    ...own,
    `person:${caller.personId}`,
    `records:${caller.personId}`,
    ...associates.map(({ person }): Room => `person:${person.id}`),
    ...associates
      .filter(({ relation }) => allows(relation, 'records'))
      .map(({ person }): Room => `records:${person.id}`),
  ];
}
