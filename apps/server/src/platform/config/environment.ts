import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import pg from 'pg';
import { z } from 'zod';
import { readCertificate, type CertificateFiles } from './certificate';
import type { Certificate, EhealthLogin, Settings } from './settings';
import { signingAlgorithmOf } from './signing-key';
import { StartupProblem } from './startup-problem';

export interface Environment {
  settings: Settings;
  databaseUrl: string;
  poolSize: number;
  address: { host: string; port: number };
  metricsAddress: { host: string; port: number };
  /** Absent behind a proxy that ends TLS. */
  tls?: CertificateFiles & { certificate: Certificate };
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

/** The `pg` driver parses the URL here, so that this check cannot disagree with the real connection. */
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
    return readFileSync(path, 'utf8');
  } catch {
    context.addIssue({ code: 'custom', message: 'names a file that cannot be read' });
    return z.NEVER;
  }
});

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const LOGINS = [
  'client_secret_post',
  'client_secret_basic',
  'private_key_jwt',
  'tls_client_auth',
] as const;

const schema = z.object({
  DATABASE_URL: databaseUrl,
  DATABASE_POOL_SIZE: wholeNumber(8, 200).default(20),
  SERVER_SECRET: secret,
  PUBLIC_URL: list.pipe(z.array(webAddress.transform((value) => new URL(value).origin))),
  HOST: text.default('127.0.0.1'),
  PORT: port.default(8080),
  TLS_CERT_FILE: text.optional(),
  TLS_KEY_FILE: text.optional(),
  TLS_PROXY: list
    .refine(
      (addresses) => addresses.every((address) => proxyAddress.safeParse(address).success),
      'must list the proxy’s IP addresses or ranges',
    )
    .refine(
      (addresses) => !addresses.some((address) => address.endsWith('/0')),
      'must not cover every address, since any caller could then claim to be another',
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
  REQUESTS_PER_ACCOUNT_PER_MINUTE: wholeNumber(1, 1_000_000_000).optional(),
  CODES_PER_ADDRESS_PER_HOUR: count.default(300),
  FOREIGN_CODES_PER_HOUR: count.default(200),
  EHEALTH_URL: webAddress,
  EHEALTH_TOKEN_URL: webAddress,
  EHEALTH_CLIENT_ID: text,
  EHEALTH_LOGIN: z.enum(LOGINS, `must be one of ${LOGINS.join(', ')}`).default(LOGINS[0]),
  EHEALTH_CLIENT_SECRET: text.default(''),
  EHEALTH_SIGNING_KEY_FILE: fileContent
    .refine(
      signingAlgorithmOf,
      'must hold a private key in PEM: RSA of 2048 bits or more, or EC on P-384',
    )
    .default(''),
  EHEALTH_SIGNING_KEY_ID: text.default(''),
  EHEALTH_SCOPE: text.optional(),
  EHEALTH_CERT_FILE: text.optional(),
  EHEALTH_KEY_FILE: text.optional(),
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

type Parsed = z.output<typeof schema>;

const NEEDED_FOR_LOGIN: Record<string, (keyof Parsed)[]> = {
  client_secret_post: ['EHEALTH_CLIENT_SECRET'],
  client_secret_basic: ['EHEALTH_CLIENT_SECRET'],
  private_key_jwt: ['EHEALTH_SIGNING_KEY_FILE', 'EHEALTH_SIGNING_KEY_ID', 'EHEALTH_SCOPE'],
  tls_client_auth: ['EHEALTH_CERT_FILE', 'EHEALTH_KEY_FILE'],
};

function certificateIn(given: Variables, prefix: 'TLS' | 'EHEALTH'): Environment['tls'] {
  const files = {
    certFile: given[`${prefix}_CERT_FILE`] ?? '',
    keyFile: given[`${prefix}_KEY_FILE`] ?? '',
  };
  const certificate = readCertificate(files);
  return certificate ? { ...files, certificate } : undefined;
}

/** Problems that involve several settings. The schema checks each setting only by itself. */
function jointProblems(given: Variables): string[] {
  const needed = NEEDED_FOR_LOGIN[given.EHEALTH_LOGIN ?? LOGINS[0]] ?? [];
  const problems = needed.filter((name) => !given[name]).map((name) => `${name} is missing`);
  for (const prefix of ['TLS', 'EHEALTH'] as const) {
    const [cert, key] = [`${prefix}_CERT_FILE`, `${prefix}_KEY_FILE`];
    if ((given[cert] ?? given[key]) && !certificateIn(given, prefix)) {
      problems.push(
        `${cert} and ${key} must name readable files with a certificate and its key, in PEM`,
      );
    }
  }
  if (!(given.TLS_CERT_FILE ?? given.TLS_KEY_FILE ?? given.TLS_PROXY)) {
    problems.push('TLS_CERT_FILE and TLS_KEY_FILE, or else TLS_PROXY, must be set');
  }
  if (!given.TURN_URLS !== !given.TURN_SECRET) {
    problems.push('TURN_URLS and TURN_SECRET must be set together');
  }
  return problems;
}

function loginOf(env: Parsed): EhealthLogin {
  const login = env.EHEALTH_LOGIN;
  if (login === 'tls_client_auth') return { login };
  if (login !== 'private_key_jwt') return { login, clientSecret: env.EHEALTH_CLIENT_SECRET };
  return {
    login,
    signingKey: env.EHEALTH_SIGNING_KEY_FILE,
    signingKeyId: env.EHEALTH_SIGNING_KEY_ID,
  };
}

/** A blank setting counts as left out. */
function trimmed(variables: Variables): Variables {
  return Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]),
  );
}

/** Names every problem at once, and never quotes a value, which may be a secret. */
function parse<Shape>(shape: z.ZodType<Shape>, given: Variables, more: string[] = []): Shape {
  const result = shape.safeParse(given);
  if (result.success && more.length === 0) return result.data;
  const issues = result.error?.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  const lines = [...new Set([...(issues ?? []), ...more])].map((problem) => `  ${problem}`);
  throw new StartupProblem(
    ['These settings must be mended (see docs/deployment.md):', ...lines].join('\n'),
  );
}

export function readDatabaseUrl(variables: Variables): string {
  return parse(schema.pick({ DATABASE_URL: true }), trimmed(variables)).DATABASE_URL;
}

export function readEnvironment(variables: Variables): Environment {
  const given = trimmed(variables);
  const env = parse(schema, given, jointProblems(given));
  return {
    databaseUrl: env.DATABASE_URL,
    poolSize: env.DATABASE_POOL_SIZE,
    address: { host: env.HOST, port: env.PORT },
    metricsAddress: { host: env.METRICS_HOST, port: env.METRICS_PORT },
    tls: certificateIn(given, 'TLS'),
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
        // Unless it is set, the limit per account rises with the limit per address.
        requestsPerAccountPerMinute:
          env.REQUESTS_PER_ACCOUNT_PER_MINUTE ??
          Math.max(1200, Math.ceil(env.REQUESTS_PER_ADDRESS_PER_MINUTE / 5)),
        codesPerAddressPerHour: env.CODES_PER_ADDRESS_PER_HOUR,
        foreignCodesPerHour: env.FOREIGN_CODES_PER_HOUR,
      },
      ehealth: {
        baseUrl: env.EHEALTH_URL,
        tokenUrl: env.EHEALTH_TOKEN_URL,
        clientId: env.EHEALTH_CLIENT_ID,
        ...loginOf(env),
        scope: env.EHEALTH_SCOPE,
        clientCertificate: certificateIn(given, 'EHEALTH')?.certificate,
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
