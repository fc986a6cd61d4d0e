import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback link to a PostgreSQL server that can go silent, as a network does when it drops packets. */
export async function openFlakyLink(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const sockets = new Set<Socket>();
  let silent = false;

  const server = createServer((near) => {
    const ends = silent ? [near] : [near, connect(target)];
    for (const end of ends)
      sockets.add(end.on('error', () => ends.forEach((one) => one.destroy())));
    if (ends[1]) near.pipe(ends[1]).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url.port = String((server.address() as AddressInfo).port);

  return {
    url: url.href,
    /** The connections that exist now never carry anything again, and are not closed either. */
    goSilent() {
      silent = true;
      for (const socket of sockets) socket.unpipe().pause();
    },
    /** New connections work again. */
    comeBack: () => void (silent = false),
    close() {
      for (const socket of sockets) socket.destroy();
      server.close();
    },
  };
}
