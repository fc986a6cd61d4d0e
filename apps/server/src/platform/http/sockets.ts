import { LIVE_EVENT, LIVE_PATH } from '@portal/contract';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import type { Relay, Room } from '../live/effects';

/** The rooms that a token's holder may hear, and until when; null for a token that is not valid. */
export type Admit = (token: string) => Promise<{ rooms: Room[]; until: Date } | null>;

const MAX_MESSAGE_BYTES = 2048;
/** The doctor's page blanks when its socket is lost, so a silent loss must be noticed soon. */
const HEARTBEAT = { pingInterval: 10_000, pingTimeout: 8000 };

/** Serves live updates. A socket is open only while no update can have passed it by. */
export async function serveSockets(
  app: FastifyInstance,
  relay: Relay,
  admit: Admit,
): Promise<void> {
  const io = new Server(app.server, {
    path: LIVE_PATH,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    ...HEARTBEAT,
  });

  io.use((socket, next) => {
    admit(String(socket.handshake.auth.token)).then(
      (pass) => {
        if (!pass) return next(new Error('unauthorized'));
        if (!relay.isListening()) return next(new Error('busy'));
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

  await relay.subscribe({
    apply({ rooms, update }) {
      if (update) io.to(rooms).emit(LIVE_EVENT, update);
      else io.in(rooms).disconnectSockets(true);
    },
    // Each app then reconnects and fetches again what it shows.
    onGap: () => io.disconnectSockets(true),
  });

  app.addHook('preClose', async () => {
    io.disconnectSockets(true);
    io.engine.close();
  });
}
