import { SECOND_MS } from '@portal/contract';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Effect, Relay, Subscriber } from './effects';
import { listen, type Listener } from './listener';

const CHANNEL = 'portal_live';
/** Each message is a query, so the effects of this long share one. */
const GATHER_MS = 5;
/** A NOTIFY holds 8,000 bytes. */
const MAX_MESSAGE_BYTES = 7000;
const HEARTBEAT_MS = 2 * SECOND_MS;
const SILENCE_LIMIT_MS = 8 * SECOND_MS;

interface Message {
  sender: string;
  /** Counts from 1, so that a receiver notices a message that was never sent. */
  number: number;
  effects: Effect[];
  /** The sender is stopping and has sent everything. */
  last: boolean;
}

/** Notices a sender that skipped a message, or that died, perhaps just after a commit. */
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

/** Takes from the front of `waiting` as many effects as fit in a message. */
function takeMessageful(waiting: Effect[]): Effect[] {
  let bytes = 0;
  const over = waiting.findIndex(
    (effect) => (bytes += Buffer.byteLength(JSON.stringify(effect)) + 1) > MAX_MESSAGE_BYTES,
  );
  return waiting.splice(0, over < 0 ? waiting.length : Math.max(over, 1));
}

/** Relays through NOTIFY, which keeps nothing: whoever may have missed a message is told of a gap. */
export function createPostgresRelay(url: string, pool: pg.Pool, log: Logger): Relay {
  const sender = randomUUID();
  const waiting: Effect[] = [];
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
      const effects = takeMessageful(waiting);
      const message: Message = {
        sender,
        number: ++number,
        effects,
        last: closing && waiting.length === 0,
      };
      await pool
        .query({
          name: 'relay',
          text: 'select pg_notify($1, $2)',
          values: [CHANNEL, JSON.stringify(message)],
        })
        .catch((err: unknown) => log.warn({ err }, 'live updates could not be relayed'));
    } while (waiting.length > 0);
    sending = null;
  }

  /** One message is on its way at a time, so that they arrive in order. */
  const flush = (): Promise<void> => (sending ??= sendWaiting());

  function receive(payload: string): void {
    const message: Message = JSON.parse(payload);
    if (message.sender === sender) return;
    senders.hear(message);
    for (const effect of message.effects) local?.apply(effect);
  }

  return {
    send(effect) {
      local?.apply(effect);
      waiting.push(effect);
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
