import type { Room } from '@portal/contract';
import type { SeatRow } from '../../db/tables';
import { relayLogin } from '../../gateways/relay';
import type { Settings } from '../../platform/config/settings';
import { openRequest } from './seat-request';

export interface Seating {
  seat: SeatRow;
  other: SeatRow | undefined;
  isOtherPresent: boolean;
  now: Date;
}

/** An offer or answer holds network addresses, so only the occupant that it was made for gets it. */
function signalFor(seat: SeatRow, { signal }: SeatRow): SeatRow['signal'] {
  if (!signal || signal.negotiation?.to === seat.id) return signal;
  return { ...signal, negotiation: null };
}

export function presentRoom({ video }: Settings, seating: Seating): Room {
  const { seat, other, isOtherPresent, now } = seating;
  const relay = typeof video === 'object' ? video : null;
  const request = openRequest(seat, now);
  return {
    iceServers: relay ? [relayLogin(relay, seat.id)] : [],
    iceTransportPolicy: relay ? 'relay' : 'all',
    seatId: seat.id,
    peer: other
      ? {
          seatId: other.id,
          name: other.name,
          present: isOtherPresent,
          signal: signalFor(seat, other),
        }
      : null,
    seatRequest: request && { name: request.name },
  };
}
