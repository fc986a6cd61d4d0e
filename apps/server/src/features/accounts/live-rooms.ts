import type { Caller, Context } from '../../platform/context';
import type { Room } from '../../platform/live';
import { actedForIds } from '../people/acting';

export async function roomsOf(context: Context, caller: Caller): Promise<Room[]> {
  const own: Room[] = [`device:${caller.deviceId}`, `user:${caller.userId}`];
  if (caller.deletionRequestedAt) return own;
  if (caller.doctorId) return [...own, `doctor:${caller.doctorId}`];
  const personIds = await actedForIds(context, caller, 'visits');
  return [...own, ...personIds.map((id): Room => `person:${id}`)];
}
