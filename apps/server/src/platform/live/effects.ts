import type { LiveUpdate } from '@portal/contract';

/** `person:` holds a person's devices and their guardians'; `records:` leaves out `other` guardians. */
export type Room = `${'device' | 'user' | 'person' | 'records' | 'doctor'}:${string}`;

/** An update to send to some rooms, or without one, the end of their sockets. */
export interface Effect {
  rooms: Room[];
  update?: LiveUpdate;
}

/** The sockets of one server. */
export interface Subscriber {
  apply(effect: Effect): void;
  /** Some effects may have been lost, so nothing on an open screen can be trusted. */
  onGap(): void;
}

/** Carries effects from the process that causes them to the sockets of every server. */
export interface Relay {
  send(effect: Effect): void;
  subscribe(subscriber: Subscriber): Promise<void>;
  /** False while effects caused by other servers cannot be heard. */
  isListening(): boolean;
  close(): Promise<void>;
}

/** For the embedded database, which only one process can use. */
export function createLocalRelay(): Relay {
  let local: Subscriber | undefined;
  return {
    send: (effect) => local?.apply(effect),
    subscribe: async (subscriber) => void (local = subscriber),
    isListening: () => true,
    close: async () => undefined,
  };
}
