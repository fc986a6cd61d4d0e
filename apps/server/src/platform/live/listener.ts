import { SECOND_MS } from '@portal/contract';
import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECT_TIMEOUT_MS } from '../../db/database';

const RECONNECT_MS = SECOND_MS / 2;

export interface ListenerOptions {
  url: string;
  channel: string;
  /** Heartbeats arrive more often than this, so a longer silence means that the connection is lost. */
  silenceLimitMs: number;
  onMessage(payload: string): void;
  onLost(): void;
  log: Logger;
}

export interface Listener {
  isListening(): boolean;
  close(): void;
}

/** Keeps a LISTEN open on a connection of its own, outside the pool, and opens another when it is lost. */
export async function listen(options: ListenerOptions): Promise<Listener> {
  const { url, channel, silenceLimitMs, onMessage, onLost, log } = options;
  let listening = false;
  let stop: () => void;

  async function connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    });
    const silence = setTimeout(() => lose(), silenceLimitMs);
    let ended = false;

    function end(): void {
      ended = true;
      listening = false;
      clearTimeout(silence);
      void client.end();
    }

    function lose(err?: unknown): void {
      if (ended) return;
      if (listening) log.warn({ err }, 'live updates from other servers were cut off');
      end();
      onLost();
      const retry = setTimeout(() => void connect(), RECONNECT_MS);
      stop = () => clearTimeout(retry);
    }

    stop = end;
    client.on('error', lose).on('notification', ({ payload }) => {
      if (ended || !payload) return;
      silence.refresh();
      onMessage(payload);
    });
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
      listening = !ended;
    } catch (err) {
      lose(err);
    }
  }

  await connect();
  return { isListening: () => listening, close: () => stop() };
}
