import type { Settings } from '@portal/server/platform/config/settings';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const BUILT_CLI = fileURLToPath(new URL('../../../../dist/server/cli.js', import.meta.url));

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The environment in which `serve` reaches the stand-ins, as if behind a proxy on loopback. */
export function serveEnvironment(
  databaseUrl: string,
  { ehealth, bank, sms }: Pick<Settings, 'ehealth' | 'bank' | 'sms'>,
): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SERVER_SECRET: 'a secret for tests, long enough to be accepted',
    TLS_PROXY: '127.0.0.1',
    REQUESTS_PER_ADDRESS_PER_MINUTE: '100000000',
    CODES_PER_ADDRESS_PER_HOUR: '100000000',
    EHEALTH_URL: ehealth.baseUrl,
    EHEALTH_TOKEN_URL: ehealth.tokenUrl,
    EHEALTH_CLIENT_ID: ehealth.clientId,
    EHEALTH_CLIENT_SECRET: ehealth.clientSecret ?? '',
    EHEALTH_NATIONAL_ID_SYSTEM: ehealth.nationalIdSystem,
    BANK_URL: bank.baseUrl,
    BANK_USER: bank.userName,
    BANK_PASSWORD: bank.password,
    BANK_BINDING_USER: bank.bindingUserName,
    BANK_BINDING_PASSWORD: bank.bindingPassword,
    SMS_URL: sms.url,
    SMS_USER: sms.userName,
    SMS_PASSWORD: sms.password,
    SMS_SENDER: sms.sender,
  };
}

export async function stopProcess(child: ChildProcess | undefined, signal: NodeJS.Signals) {
  if (child && child.exitCode === null && child.signalCode === null) {
    child.kill(signal);
    await once(child, 'exit');
  }
  return child?.exitCode;
}

/** The built `serve` command in a process of its own, which keeps its ports across restarts. */
export async function startServer(environment: Record<string, string>, { keepLog = true } = {}) {
  const [port, metricsPort] = await Promise.all([freePort(), freePort()]);
  const origin = `${environment.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${port}`;
  const env = {
    PUBLIC_URL: origin,
    PORT: `${port}`,
    METRICS_PORT: `${metricsPort}`,
    ...environment,
  };
  const logLines: string[] = [];
  let child: ChildProcess | undefined;

  function start() {
    return new Promise<void>((resolve, reject) => {
      child = spawn(process.execPath, [BUILT_CLI, 'serve'], {
        env,
        stdio: ['ignore', 'pipe', 'pipe'],
      });
      child.once('close', () =>
        reject(new Error(`serve ended:\n${logLines.slice(-20).join('\n')}`)),
      );
      for (const input of [child.stdout!, child.stderr!]) {
        const lines = createInterface({ input }).on('line', (line) => {
          logLines.push(line);
          if (!line.includes('"msg":"ready"')) return;
          if (!keepLog) {
            lines.close();
            input.resume();
          }
          resolve();
        });
      }
    });
  }

  await start();
  return {
    origin,
    metricsUrl: `http://127.0.0.1:${metricsPort}/metrics`,
    logLines,
    start,
    running: () => child?.exitCode === null && child.signalCode === null,
    signal: (name: NodeJS.Signals) => child?.kill(name),
    kill: () => stopProcess(child, 'SIGKILL'),
    /** Gives the exit code. */
    stop: () => stopProcess(child, 'SIGTERM'),
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServer>>;
