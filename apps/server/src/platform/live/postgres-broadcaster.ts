import { SECOND_MS } from '@portal/contract';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Broadcast, Broadcaster, Subscriber } from './broadcaster';
import { listen, type Listener } from './listener';

const CHANNEL = 'portal_live';
/** Each message costs a query, so broadcasts are gathered for this long and sent together. */
const GATHER_MS = 5;
/** A NOTIFY holds 8,000 bytes. */
const MAX_MESSAGE_BYTES = 7000;
const HEARTBEAT_MS = 2 * SECOND_MS;
const SILENCE_LIMIT_MS = 8 * SECOND_MS;

interface Message {
  sender: string;
  /** Counts the sender's messages from 1, so that a receiver notices a missing one. */
  number: number;
  broadcasts: Broadcast[];
  /** The sender is stopping and has sent everything. */
  last: boolean;
}

/**
 * Calls `onGap` when a sender's message is missing, or when a sender goes silent without its last
 * message. That server died, perhaps between a commit and its broadcast.
 */
function watchSenders(onGap: () => void): { hear(message: Message): void; forgetAll(): void } {
  const senders = new Map<string, { number: number; silence: NodeJS.Timeout }>();
  return {
    hear({ sender, number, last }) {
      const known = senders.get(sender);
      clearTimeout(known?.silence);
      senders.delete(sender);
      if (known && number !== known.number + 1) onGap();
      if (last) return;
      const silence = setTimeout(() => senders.delete(sender) && onGap(), SILENCE_LIMIT_MS);
      senders.set(sender, { number, silence });
    },
    forgetAll() {
      for (const { silence } of senders.values()) clearTimeout(silence);
      senders.clear();
    },
  };
}

/** Takes from the front of `waiting` as many broadcasts as fit in a message. */
function takeOneMessage(waiting: Broadcast[]): Broadcast[] {
  let bytes = 0;
  const over = waiting.findIndex(
    (broadcast) => (bytes += Buffer.byteLength(JSON.stringify(broadcast)) + 1) > MAX_MESSAGE_BYTES,
  );
  return waiting.splice(0, over < 0 ? waiting.length : Math.max(over, 1));
}

/**
 * Broadcasts through PostgreSQL's NOTIFY. A missed NOTIFY is never repeated, so the subscriber is told
 * of any gap.
 */
export function createPostgresBroadcaster(url: string, pool: pg.Pool, log: Logger): Broadcaster {
  const sender = randomUUID();
  const waiting: Broadcast[] = [];
  const senders = watchSenders(() => local?.onGap());
  let number = 0;
  let closing = false;
  let sending: Promise<void> | null = null;
  let local: Subscriber | undefined;
  let listener: Listener | undefined;
  let heartbeat: NodeJS.Timeout | undefined;

  async function sendWaiting(): Promise<void> {
    do {
      await sleep(GATHER_MS);
      const broadcasts = takeOneMessage(waiting);
      const message: Message = {
        sender,
        number: ++number,
        broadcasts,
        last: closing && waiting.length === 0,
      };
      await pool
        .query({
          name: 'broadcaster',
          text: 'select pg_notify($1, $2)',
          values: [CHANNEL, JSON.stringify(message)],
        })
        .catch((err: unknown) => log.warn({ err }, 'live updates could not be broadcast'));
    } while (waiting.length > 0);
    sending = null;
  }

  /** One message is on its way at a time, so that they arrive in order. */
  const flush = (): Promise<void> => (sending ??= sendWaiting());

  function receive(payload: string): void {
    const message: Message = JSON.parse(payload);
    if (message.sender === sender) return;
    senders.hear(message);
    for (const broadcast of message.broadcasts) local?.apply(broadcast);
  }

  return {
    send(broadcast) {
      local?.apply(broadcast);
      waiting.push(broadcast);
      void flush();
    },
    async subscribe(subscriber) {
      local = subscriber;
      heartbeat = setInterval(flush, HEARTBEAT_MS);
      listener = await listen({
        url,
        channel: CHANNEL,
        silenceLimitMs: SILENCE_LIMIT_MS,
        onMessage: receive,
        onLost() {
          senders.forgetAll();
          subscriber.onGap();
        },
        log,
      });
      await flush();
    },
    isListening: () => listener?.isListening() ?? false,
    async close() {
      clearInterval(heartbeat);
      listener?.close();
      senders.forgetAll();
      await sending;
      closing = true;
      if (number > 0) await flush();
    },
  };
}
