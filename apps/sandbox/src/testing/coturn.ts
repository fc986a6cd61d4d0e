import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { freePort, stopProcess } from './server-process';

const program = (process.env.PATH ?? '')
  .split(delimiter)
  .map((folder) => join(folder, 'turnserver'))
  .find(existsSync);

export const hasCoturn = program !== undefined;

const SECRET = 'a relay secret for tests, long enough to be accepted';

/** The example of the manual, without the lines that name a host's addresses, ports and files. */
function documentedLines() {
  const manual = readFileSync(new URL('../../../../docs/deployment.md', import.meta.url), 'utf8');
  const example = /# turnserver\.conf\n([^`]+)```/.exec(manual)![1]!;
  const ofHost = /^(static-auth-secret|listening-ip|relay-ip|allowed-peer-ip|cert|pkey|syslog)/;
  return example.split('\n').filter((line) => !ofHost.test(line));
}

async function isListening(port: number) {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** A real coturn on loopback, set up as the manual says, which keeps its port across restarts. */
export async function startCoturn() {
  const folder = mkdtempSync(join(tmpdir(), 'portal-coturn-'));
  const port = await freePort();
  const onLoopback = [
    `static-auth-secret=${SECRET}`,
    `listening-port=${port}`,
    'listening-ip=127.0.0.1',
    'relay-ip=127.0.0.1',
    'allowed-peer-ip=127.0.0.1',
    'allow-loopback-peers',
    'no-tls',
    'no-dtls',
    'relay-threads=1',
    ...['log-file', 'pidfile', 'userdb'].map((name) => `${name}=${join(folder, name)}`),
  ];
  const config = join(folder, 'turnserver.conf');
  writeFileSync(config, [...documentedLines(), ...onLoopback].join('\n'));
  let child: ChildProcess | undefined;

  async function start() {
    child = spawn(program!, ['-c', config], { stdio: 'ignore' });
    while (!(await isListening(port))) {
      if (child.exitCode !== null) throw new Error('coturn ended as it started.');
      await setTimeout(50);
    }
  }
  const kill = () => stopProcess(child, 'SIGKILL');

  await start();
  return {
    secret: SECRET,
    port,
    urlOver: (transport: 'udp' | 'tcp') => `turn:127.0.0.1:${port}?transport=${transport}`,
    start,
    kill,
    remove: () => kill().finally(() => rmSync(folder, { recursive: true })),
  };
}

export type Coturn = Awaited<ReturnType<typeof startCoturn>>;
