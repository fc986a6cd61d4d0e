import { StartupProblem } from '@portal/server/platform/config/startup-problem';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

const DEFAULT_PORT = 3000;
const MAX_PORT = 65_535;

export const USAGE = `Usage: national-patient-health <command>

  demo      The app, the API and stand-ins for the national system, the bank and SMS
    --port N    Port to listen on (default ${DEFAULT_PORT})
    --data DIR  Folder that keeps the demo's data (default .data)
    --lan       Also open the demo to the local network, for a phone
  serve     The production server, set up by the environment (see docs/deployment.md)
  check     Try serve's settings, writing nothing and sending no message
  migrate   Bring the database at DATABASE_URL up to date
  support   Find payments, close problems, refund and more (see support --help)`;

export interface DemoCommand {
  name: 'demo';
  port: number;
  dataFolder: string;
  lan: boolean;
}

type Command =
  | DemoCommand
  | { name: 'serve' }
  | { name: 'check' }
  | { name: 'migrate' }
  | { name: 'support'; args: string[] }
  | { name: 'help' };

function refuse(reason: string): never {
  throw new StartupProblem(`${reason}\n\n${USAGE}`);
}

function parseDemo(args: string[]): DemoCommand {
  const { port, data, lan } = parseArgs({
    args,
    options: {
      port: { type: 'string', default: String(DEFAULT_PORT) },
      data: { type: 'string', default: '.data' },
      lan: { type: 'boolean', default: false },
    },
  }).values;
  if (!/^\d+$/.test(port) || Number(port) > MAX_PORT) {
    throw new Error(`--port takes a number up to ${MAX_PORT}, not "${port}".`);
  }
  return { name: 'demo', port: Number(port), dataFolder: resolve(data), lan };
}

export function parseCommandLine([name, ...args]: string[]): Command {
  if (name === 'support') return { name, args };
  if (!name || name === 'help' || [name, ...args].some((arg) => ['--help', '-h'].includes(arg))) {
    return { name: 'help' };
  }
  if (name === 'serve' || name === 'check' || name === 'migrate') {
    return args.length === 0
      ? { name }
      : refuse(`${name} takes its settings from the environment.`);
  }
  if (name !== 'demo') refuse(`There is no command "${name}".`);
  try {
    return parseDemo(args);
  } catch (error) {
    return refuse((error as Error).message);
  }
}
