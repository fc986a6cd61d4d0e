import proxyAddress from '@fastify/proxy-addr';
import type { FastifyInstance } from 'fastify';
import type { Server, Socket } from 'socket.io';
import type { Settings } from '../config/settings';
import { Refusal } from '../errors';
import { addressOf, countCall, type Arrival } from './limits';

/**
 * The most connections from one address that may be waiting to sign in. A real client waits one
 * round trip.
 */
const MAX_WAITING_PER_ADDRESS = 200;

type Connection = Socket['conn'];

/** Throws the reason for which a socket may not open. */
type CheckSocket = (socket: Socket, arrival: Arrival) => Promise<void>;

/**
 * Admits the sockets that pass `check`. When too many connections from one address have not signed
 * in, the oldest is closed rather than the newest, so that a flood cannot keep out others who share
 * the address.
 */
export function admitSockets(
  app: FastifyInstance,
  io: Server,
  { trustedProxies }: Settings,
  check: CheckSocket,
): void {
  const isTrusted = proxyAddress.compile(trustedProxies);
  const waitingByAddress = new Map<string, Set<Connection>>();
  const tries = new WeakMap<Connection, (socket: Socket) => Promise<void>>();

  function watch(connection: Connection): void {
    const arrival = { server: app, ip: proxyAddress(connection.request, isTrusted) };
    const address = addressOf(arrival);
    let hasTried = false;

    function startWaiting(): void {
      const waiting = waitingByAddress.get(address) ?? new Set();
      waitingByAddress.set(address, waiting.add(connection));
      const [oldest] = waiting;
      if (waiting.size > MAX_WAITING_PER_ADDRESS) oldest?.close(true);
    }
    function stopWaiting(): void {
      const waiting = waitingByAddress.get(address);
      waiting?.delete(connection);
      if (waiting?.size === 0) waitingByAddress.delete(address);
    }

    startWaiting();
    tries.set(connection, async (socket) => {
      hasTried = true;
      stopWaiting();
      await check(socket, arrival).catch((error: unknown) => {
        if (connection.readyState === 'open') startWaiting();
        throw error;
      });
    });
    connection.once('close', () => {
      stopWaiting();
      if (!hasTried) countCall(arrival);
    });
  }

  io.engine.on('connection', watch);
  io.use((socket, next) => {
    tries
      .get(socket.conn)?.(socket)
      .then(
        () => next(),
        (error: unknown) => next(new Error(error instanceof Refusal ? error.code : 'busy')),
      );
  });
}
