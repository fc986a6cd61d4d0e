import type { Caller, Context } from '../../platform/context';
import type { Room } from '../../platform/live';

export async function roomsOf(_context: Context, caller: Caller): Promise<Room[]> {
  return [`device:${caller.deviceId}`, `user:${caller.userId}`];
}
