import { LIVE_EVENT, LIVE_PATH } from '@portal/contract';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import type { Settings } from '../config/settings';
import { Refusal } from '../errors';
import type { Broadcaster, Room } from '../live/broadcaster';
import type { Arrival } from './limits';
import { admitSockets } from './socket-admission';

/** The rooms that a token's holder may join, and when the token expires. */
interface Pass {
  rooms: Room[];
  until: Date;
}

/** Null for a token that is not valid. */
type Admit = (arrival: Arrival, token: string) => Promise<Pass | null>;

type Admitted = Pass & { recheck(): ReturnType<Admit> };

const MAX_MESSAGE_BYTES = 2048;
const SIGN_IN_WITHIN_MS = 15_000;
/** The doctor's page blanks when its socket is lost, so a silent loss must be noticed soon. */
const HEARTBEAT = { pingInterval: 10_000, pingTimeout: 8000 };

/** Serves live updates. A socket that may have missed an update is closed. */
export async function serveSockets(
  app: FastifyInstance,
  settings: Settings,
  broadcaster: Broadcaster,
  admit: Admit,
): Promise<void> {
  const io = new Server(app.server, {
    path: LIVE_PATH,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: SIGN_IN_WITHIN_MS,
    ...HEARTBEAT,
  });

  admitSockets(app, io, settings, async (socket, arrival) => {
    const recheck = (): ReturnType<Admit> => admit(arrival, String(socket.handshake.auth.token));
    const pass = await recheck();
    if (!pass) throw new Refusal('unauthorized');
    if (!broadcaster.isListening()) throw new Refusal('busy');
    socket.data = { ...pass, recheck } satisfies Admitted;
  });
  io.on('connection', (socket) => {
    const { rooms, until, recheck }: Admitted = socket.data;
    void socket.join(rooms);
    // The token is checked again: a sign-out or an ended guardianship just before `join` could not
    // close this socket.
    void recheck()
      .catch(() => null)
      .then((pass) => rooms.every((room) => pass?.rooms.includes(room)) || socket.disconnect(true));
    const expiry = setTimeout(() => socket.disconnect(true), until.getTime() - Date.now());
    socket.on('disconnect', () => clearTimeout(expiry));
  });

  await broadcaster.subscribe({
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
