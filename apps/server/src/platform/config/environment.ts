import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { createSecureContext } from 'node:tls';
import pg from 'pg';
import { z } from 'zod';
import type { Certificate } from '../http/http-server';
import type { Settings } from './settings';
import { StartupProblem } from './startup-problem';

export interface Environment {
  settings: Settings;
  databaseUrl: string;
  poolSize: number;
  address: { host: string; port: number };
  metricsAddress: { host: string; port: number };
  certificate?: Certificate;
  logLevel: string;
}

type Variables = Record<string, string | undefined>;

const MIN_SECRET_LENGTH = 32;
const TURN_URL = /^turns?:([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\?transport=(udp|tcp))?$/i;

function isLoopback(host: string): boolean {
  return (
    ['localhost', '::1', '[::1]'].includes(host) || (isIP(host) === 4 && host.startsWith('127.'))
  );
}

/** Asks the driver, since it is the driver's reading of the address that counts. */
function isPrivateConnection(url: string): boolean {
  try {
    const { host, ssl } = new pg.Client(url) as { host: string; ssl: unknown };
    if (isLoopback(host) || host.startsWith('/')) return true;
    return Boolean(ssl) && Object(ssl).rejectUnauthorized !== false;
  } catch {
    return false;
  }
}

const text = z.string({ error: 'is missing' });
const list = text.transform((value) => value.split(',').map((item) => item.trim()));

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int().min(min).max(max);
}

const secret = text.min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`);
const port = wholeNumber(0, 65_535);
const count = wholeNumber(0, 1_000_000_000);

const webAddress = text
  .pipe(z.url({ protocol: /^https?$/, error: 'must be an address that starts with https://' }))
  .pipe(
    z.string().refine((value) => {
      const { protocol, hostname } = new URL(value);
      return protocol === 'https:' || isLoopback(hostname);
    }, 'must use https: cleartext is allowed only on loopback'),
  );

const databaseUrl = text
  .regex(/^postgres(ql)?:\/\//, { error: 'must start with postgres://', abort: true })
  .refine(
    isPrivateConnection,
    'must have sslmode=verify-full, and readable certificates, off loopback',
  );

const fileContent = text.transform((path, context) => {
  try {
    return readFileSync(path);
  } catch {
    context.addIssue({ code: 'custom', message: 'names a file that cannot be read' });
    return z.NEVER;
  }
});

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const schema = z.object({
  DATABASE_URL: databaseUrl,
  DATABASE_POOL_SIZE: wholeNumber(8, 200).default(20),
  SERVER_SECRET: secret,
  PUBLIC_URL: list.pipe(z.array(webAddress.transform((value) => new URL(value).origin))),
  HOST: text.default('127.0.0.1'),
  PORT: port.default(8080),
  TLS_CERT_FILE: fileContent.optional(),
  TLS_KEY_FILE: fileContent.optional(),
  TLS_PROXY: list
    .refine(
      (addresses) => addresses.every((address) => proxyAddress.safeParse(address).success),
      'must list the proxy’s IP addresses or ranges',
    )
    .default([]),
  METRICS_HOST: text.default('127.0.0.1'),
  METRICS_PORT: port.default(9464),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
  IDENTIFY_WITHOUT_PHONE: z.stringbool('must be true or false').default(false),
  EMERGENCY_NUMBER: text.regex(/^\+?\d{3,15}$/, 'must be a phone number').default('103'),
  SUPPORT_PHONE: text
    .transform((value) => value.replace(/[\s()-]/g, ''))
    .pipe(z.string().regex(/^\+?\d{3,15}$/, 'must be a phone number'))
    .optional(),
  PRIVACY_URL: webAddress.optional(),
  REQUESTS_PER_ADDRESS_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(6000),
  CODES_PER_ADDRESS_PER_HOUR: count.default(300),
  FOREIGN_CODES_PER_HOUR: count.default(200),
  EHEALTH_URL: webAddress,
  EHEALTH_TOKEN_URL: webAddress,
  EHEALTH_CLIENT_ID: text,
  EHEALTH_CLIENT_SECRET: text,
  EHEALTH_NATIONAL_ID_SYSTEM: text,
  BANK_URL: webAddress,
  BANK_USER: text,
  BANK_PASSWORD: text,
  BANK_BINDING_USER: text,
  BANK_BINDING_PASSWORD: text,
  SMS_URL: webAddress,
  SMS_USER: text,
  SMS_PASSWORD: text,
  SMS_SENDER: text,
  TURN_URLS: list
    .refine(
      (urls) => urls.every((url) => TURN_URL.test(url)),
      'must list addresses such as turn:relay.example.am:3478?transport=udp',
    )
    .optional(),
  TURN_SECRET: secret.optional(),
});

function tlsProblems({ TLS_CERT_FILE, TLS_KEY_FILE, TLS_PROXY }: Variables): string[] {
  if (!TLS_CERT_FILE && !TLS_KEY_FILE) {
    return TLS_PROXY ? [] : ['TLS_CERT_FILE and TLS_KEY_FILE, or else TLS_PROXY, must be set'];
  }
  try {
    createSecureContext({
      cert: readFileSync(TLS_CERT_FILE ?? ''),
      key: readFileSync(TLS_KEY_FILE ?? ''),
    });
    return [];
  } catch {
    return ['TLS_CERT_FILE and TLS_KEY_FILE must hold a certificate and its key, in PEM'];
  }
}

function relayProblems({ TURN_URLS, TURN_SECRET }: Variables): string[] {
  const isPair = !TURN_URLS?.trim() === !TURN_SECRET?.trim();
  return isPair ? [] : ['TURN_URLS and TURN_SECRET must be set together'];
}

/** Names every problem at once, and never quotes a value, which may be a secret. */
function parse<Parsed>(
  shape: z.ZodType<Parsed>,
  variables: Variables,
  more: string[] = [],
): Parsed {
  const given = Object.entries(variables).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = shape.safeParse(Object.fromEntries(given));
  if (result.success && more.length === 0) return result.data;
  const issues = result.error?.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  const lines = [...new Set([...(issues ?? []), ...more])].map((problem) => `  ${problem}`);
  throw new StartupProblem(
    ['These settings must be mended (see docs/deployment.md):', ...lines].join('\n'),
  );
}

export function readDatabaseUrl(variables: Variables): string {
  return parse(schema.pick({ DATABASE_URL: true }), variables).DATABASE_URL;
}

export function readEnvironment(variables: Variables): Environment {
  const env = parse(schema, variables, [...tlsProblems(variables), ...relayProblems(variables)]);
  return {
    databaseUrl: env.DATABASE_URL,
    poolSize: env.DATABASE_POOL_SIZE,
    address: { host: env.HOST, port: env.PORT },
    metricsAddress: { host: env.METRICS_HOST, port: env.METRICS_PORT },
    certificate: env.TLS_CERT_FILE &&
      env.TLS_KEY_FILE && { cert: env.TLS_CERT_FILE, key: env.TLS_KEY_FILE },
    logLevel: env.LOG_LEVEL,
    settings: {
      secret: env.SERVER_SECRET,
      origins: env.PUBLIC_URL,
      secure: true,
      trustedProxies: env.TLS_PROXY,
      identifyWithoutPhone: env.IDENTIFY_WITHOUT_PHONE,
      emergencyNumber: env.EMERGENCY_NUMBER,
      help: { supportPhone: env.SUPPORT_PHONE ?? null, privacyUrl: env.PRIVACY_URL ?? null },
      video:
        env.TURN_URLS && env.TURN_SECRET ? { urls: env.TURN_URLS, secret: env.TURN_SECRET } : 'off',
      limits: {
        requestsPerAddressPerMinute: env.REQUESTS_PER_ADDRESS_PER_MINUTE,
        codesPerAddressPerHour: env.CODES_PER_ADDRESS_PER_HOUR,
        foreignCodesPerHour: env.FOREIGN_CODES_PER_HOUR,
      },
      ehealth: {
        baseUrl: env.EHEALTH_URL,
        tokenUrl: env.EHEALTH_TOKEN_URL,
        clientId: env.EHEALTH_CLIENT_ID,
        clientSecret: env.EHEALTH_CLIENT_SECRET,
        nationalIdSystem: env.EHEALTH_NATIONAL_ID_SYSTEM,
      },
      bank: {
        baseUrl: env.BANK_URL,
        userName: env.BANK_USER,
        password: env.BANK_PASSWORD,
        bindingUserName: env.BANK_BINDING_USER,
        bindingPassword: env.BANK_BINDING_PASSWORD,
      },
      sms: {
        url: env.SMS_URL,
        userName: env.SMS_USER,
        password: env.SMS_PASSWORD,
        sender: env.SMS_SENDER,
      },
    },
  };
}
