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
    const expiry = setTimeout(() => socket.disconnect(true), until.getTime() - Date.now());
    socket.on('disconnect', () => clearTimeout(expiry));
  });
  app.addHook('preClose', async () => {
    io.local.disconnectSockets(true);
    io.engine.close();
    await io.of('/').adapter.close();
  });

  // An empty list of rooms would mean everybody.
  return {
    publish: (rooms, update) => rooms.length > 0 && io.to(rooms).emit(LIVE_EVENT, update),
    disconnect: (rooms) => rooms.length > 0 && io.in(rooms).disconnectSockets(true),
  };
}
