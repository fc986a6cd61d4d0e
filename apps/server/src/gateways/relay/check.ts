import { SECOND_MS } from '@portal/contract';
import { createSocket } from 'node:dgram';
import { on, once } from 'node:events';
import { connect, isIPv6 } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { explain, type Causes, type Finding } from '../../platform/config/finding';
import type { RelaySettings, Settings } from '../../platform/config/settings';
import { relayLogin } from './login';
import { ALLOCATE, Attribute, decodeReply, encodeRequest, isReplyTo, REFRESH } from './stun';

const TIME_LIMIT_MS = 5 * SECOND_MS;
const RESEND_EVERY_MS = 500;
const RELAY_UDP: [number, Buffer] = [Attribute.requestedTransport, Buffer.from([17, 0, 0, 0])];
const RELEASE: [number, Buffer] = [Attribute.lifetime, Buffer.alloc(4)];

const CAUSES: Causes = [
  [/status 401/, 'The relay refuses TURN_SECRET, or its clock is an hour ahead'],
];

interface Channel {
  ask(request: Buffer): Promise<Buffer>;
  close(): void;
}

function openChannel(url: string): Channel {
  const { protocol, hostname, port: given, searchParams } = new URL(url.replace(':', '://'));
  const isTls = protocol === 'turns:';
  const host = hostname.replace(/[[\]]/g, '');
  const port = Number(given || (isTls ? 5349 : 3478));
  const limit = { signal: AbortSignal.timeout(TIME_LIMIT_MS) };

  if (isTls || searchParams.get('transport') === 'tcp') {
    const stream = isTls ? connectTls({ host, port }) : connect({ host, port });
    return {
      async ask(request) {
        stream.write(request);
        return (await once(stream, 'data', limit))[0];
      },
      close: () => void stream.destroy(),
    };
  }
  const socket = createSocket(isIPv6(host) ? 'udp6' : 'udp4');
  const answered: Buffer[] = [];
  return {
    async ask(request) {
      // A datagram can be lost, so STUN sends it again, and an earlier request's reply may then repeat.
      const send = (): void => socket.send(request, port, host);
      const resending = setInterval(send, RESEND_EVERY_MS);
      try {
        send();
        for await (const [reply] of on(socket, 'message', limit)) {
          if (answered.some((earlier) => isReplyTo(earlier, reply))) continue;
          answered.push(request);
          return reply;
        }
      } finally {
        clearInterval(resending);
      }
    },
    close: () => void socket.close(),
  };
}

/** Takes a relayed port as a phone would, and gives it back. */
async function problemAt(url: string, settings: RelaySettings): Promise<string | null> {
  const { ask, close } = openChannel(url);
  try {
    const anonymous = decodeReply(await ask(encodeRequest(ALLOCATE, RELAY_UDP)));
    if (anonymous.status === 200) return 'It relays for anyone. Set use-auth-secret.';
    const proof = { ...relayLogin(settings, 'check'), challenge: anonymous.attributes };
    const { status } = decodeReply(await ask(encodeRequest(ALLOCATE, RELAY_UDP, proof)));
    if (status !== 200) return explain(`status ${status}`, CAUSES);
    await ask(encodeRequest(REFRESH, RELEASE, proof));
    return null;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    return explain(code === 'ABORT_ERR' ? 'timed out' : (code ?? message));
  } finally {
    close();
  }
}

export async function* checkRelay(video: Settings['video']): AsyncGenerator<Finding> {
  if (typeof video !== 'object') {
    yield { subject: 'none is set, so consultations are by phone only', problem: null };
    return;
  }
  for (const url of video.urls) yield { subject: url, problem: await problemAt(url, video) };
}
