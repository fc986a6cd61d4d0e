import { api, type CallSignal, type Room } from '@portal/contract';
import { randomUUID } from 'expo-crypto';
import { failureOf, type Failure } from '@/lib/failure';
import { createQueue } from '@/lib/queue';
import { callSignedIn } from '@/lib/sign-in';

interface SeatEvents {
  readSignal(): CallSignal;
  onRoom(room: Room): void;
  onFailure(failure: Failure): void;
}

export interface Seat {
  /** Sends this side's signal and fetches the other's. */
  sync(): void;
  syncIfOlderThan(ms: number): void;
  leave(): void;
}

/** One call to the room is on its way at a time, so replies are in order and leaving comes last. */
export function takeSeat(visitId: string, events: SeatEvents): Seat {
  const params = { id: visitId };
  const session = randomUUID();
  let seated = false;
  let hasLeft = false;
  let isQueued = false;
  let syncedAt = 0;
  const inOrder = createQueue();

  async function exchange(): Promise<void> {
    isQueued = false;
    if (hasLeft) return;
    syncedAt = Date.now();
    const body = { session, stay: seated, signal: events.readSignal() };
    try {
      const room = await callSignedIn(api.enterRoom, { params, body });
      seated = true;
      events.onRoom(room);
    } catch (error) {
      events.onFailure(failureOf(error as object));
    }
  }

  function sync(): void {
    if (isQueued) return;
    isQueued = true;
    void inOrder(exchange);
  }

  return {
    sync,
    syncIfOlderThan: (ms) => void (Date.now() - syncedAt >= ms && sync()),
    leave() {
      hasLeft = true;
      // If this is lost, the presence lapses by itself.
      inOrder(() => callSignedIn(api.leaveRoom, { params, query: { session } })).catch(
        () => undefined,
      );
    },
  };
}
