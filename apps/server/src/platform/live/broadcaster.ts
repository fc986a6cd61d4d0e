import type { LiveUpdate } from '@portal/contract';

/**
 * A group of sockets. `person:` has a person's devices and those of all their guardians; `records:`
 * is the same without the guardians who may not see medical records.
 */
export type Room = `${'device' | 'user' | 'person' | 'records' | 'doctor'}:${string}`;

/** Sends `update` to the sockets in these rooms. Without an update, it disconnects them. */
export interface Broadcast {
  rooms: Room[];
  update?: LiveUpdate;
}

/** The sockets of one server. */
export interface Subscriber {
  apply(broadcast: Broadcast): void;
  /** Called when some broadcasts may have been missed, so that open screens may be out of date. */
  onGap(): void;
}

/** Carries broadcasts from the process that causes them to the sockets of every server. */
export interface Broadcaster {
  send(broadcast: Broadcast): void;
  subscribe(subscriber: Subscriber): Promise<void>;
  /** False while broadcasts caused by other servers cannot be heard. */
  isListening(): boolean;
  close(): Promise<void>;
}

/** For the embedded database, which only one process can use. */
export function createLocalBroadcaster(): Broadcaster {
  let local: Subscriber | undefined;
  return {
    send: (broadcast) => local?.apply(broadcast),
    subscribe: async (subscriber) => void (local = subscriber),
    isListening: () => true,
    close: async () => undefined,
  };
}
