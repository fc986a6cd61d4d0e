import { LIVE_EVENT, LIVE_PATH, type LiveUpdate } from '@portal/contract';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import type { Database } from '../db/database';

/** `person:` holds a person's devices and their guardians'; `records:` leaves out `other` guardians. */
export type Room = `${'device' | 'user' | 'person' | 'records' | 'doctor'}:${string}`;

export interface Live {
  publish(rooms: Room[], update: LiveUpdate): void;
  disconnect(rooms: Room[]): void;
}

/** The rooms that a token's holder may hear, and until when; null for a token that is not valid. */
export type Admit = (token: string) => Promise<{ rooms: Room[]; until: Date } | null>;

/** An update to send to some rooms, or without one, the end of their sockets. */
interface Effect {
  rooms: Room[];
  update?: LiveUpdate;
}

const RELAY_EVENT = 'effects';
const RELAY_DELAY_MS = 5;
/** A NOTIFY holds 8,000 bytes. */
const MAX_RELAY_BYTES = 7000;
const MAX_MESSAGE_BYTES = 2048;
/** The doctor's page blanks when its socket is lost, so a silent loss must be noticed soon. */
const HEARTBEAT = { pingInterval: 10_000, pingTimeout: 8000 };

export function attachLive(app: FastifyInstance, database: Database, admit: Admit): Live {
  const io = new Server(app.server, {
    path: LIVE_PATH,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    ...HEARTBEAT,
  });
  if (!database.embedded) {
    const errorHandler = (err: Error): void => app.log.warn({ err }, 'live relay failed');
    io.adapter(createAdapter(database.pool, { errorHandler }));
  }

  io.use((socket, next) => {
    admit(String(socket.handshake.auth.token)).then(
      (pass) => {
        if (!pass) return next(new Error('unauthorized'));
        socket.data = pass;
        next();
      },
      () => next(new Error('busy')),
    );
  });
  io.on('connection', (socket) => {
    const { rooms, until }: { rooms: Room[]; until: Date } = socket.data;
    void socket.join(rooms);
    // A sign-out or a lost association during admission found no socket to close.
    void admit(String(socket.handshake.auth.token))
      .catch(() => null)
      .then((pass) => rooms.every((room) => pass?.rooms.includes(room)) || socket.disconnect(true));
    const expiry = setTimeout(() => socket.disconnect(true), until.getTime() - Date.now());
    socket.on('disconnect', () => clearTimeout(expiry));
  });

  function apply({ rooms, update }: Effect): void {
    if (update) io.local.to(rooms).emit(LIVE_EVENT, update);
    else io.local.in(rooms).disconnectSockets(true);
  }
  io.on(RELAY_EVENT, (effects: Effect[]) => effects.forEach(apply));

  // Other servers hear of many effects in one message, since each message is a query.
  let waiting: { effects: Effect[]; bytes: number; timer: NodeJS.Timeout } | null = null;
  function relay(): void {
    if (!waiting) return;
    clearTimeout(waiting.timer);
    io.serverSideEmit(RELAY_EVENT, waiting.effects);
    waiting = null;
  }

  function cause(effect: Effect): void {
    // An empty list of rooms would mean everybody.
    if (effect.rooms.length === 0) return;
    apply(effect);
    if (database.embedded) return;
    const bytes = JSON.stringify(effect).length + 1;
    if (waiting && waiting.bytes + bytes > MAX_RELAY_BYTES) relay();
    waiting ??= { effects: [], bytes: 0, timer: setTimeout(relay, RELAY_DELAY_MS) };
    waiting.effects.push(effect);
    waiting.bytes += bytes;
  }

  app.addHook('preClose', async () => {
    relay();
    io.local.disconnectSockets(true);
    io.engine.close();
    await io.of('/').adapter.close();
  });

  return {
    publish: (rooms, update) => cause({ rooms, update }),
    disconnect: (rooms) => cause({ rooms }),
  };
}
