import { randomUUID } from 'node:crypto';
import { DATABASE_TIME_LIMIT_MS, openPostgres } from './db/database';
import { createBankGateway } from './gateways/bank';
import { checkEhealth } from './gateways/ehealth/check';
import { checkRelay } from './gateways/relay';
import { createSmsGateway } from './gateways/sms';
import { inspectDatabase, whyUnreachable } from './platform/config/database-fitness';
import type { Environment } from './platform/config/environment';
import { probe, type Finding } from './platform/config/finding';
import type { Settings } from './platform/config/settings';
import { createLog } from './platform/log';

async function* checkDatabase(url: string): AsyncGenerator<Finding> {
  const { pool, close } = openPostgres(url, { timeLimitMs: DATABASE_TIME_LIMIT_MS });
  yield* await inspectDatabase(pool)
    .then(({ server, rights }) => [...server, rights])
    .catch((error: Error) => [{ subject: 'connection', problem: whyUnreachable(error) }])
    .finally(close);
}

/** The bank tells an unknown order from a wrong login, and reading a status changes nothing. */
async function* checkBank(settings: Settings['bank']): AsyncGenerator<Finding> {
  const bank = createBankGateway(settings);
  const logins = [
    { subject: 'main login', withSavedCard: false, names: 'BANK_USER and BANK_PASSWORD' },
    {
      subject: 'login for saved cards',
      withSavedCard: true,
      names: 'BANK_BINDING_USER and BANK_BINDING_PASSWORD',
    },
  ];
  for (const { subject, withSavedCard, names } of logins) {
    const look = async (): Promise<void> =>
      void (await bank.readStatus({ id: randomUUID(), withSavedCard }));
    yield await probe(subject, look, [[/error 5/, `The bank refuses ${names}`]]);
  }
}

async function* checkSms(settings: Settings['sms']): AsyncGenerator<Finding> {
  const sms = createSmsGateway(settings);
  yield await probe('login', () => sms.checkLogin(), [
    [/status 403/, 'Kannel refuses SMS_USER and SMS_PASSWORD'],
  ]);
}

/** Whether the settings work, system by system. It writes nothing and sends no message. */
export function checkSettings({
  databaseUrl,
  settings,
}: Environment): Record<string, AsyncIterable<Finding>> {
  return {
    Database: checkDatabase(databaseUrl),
    'National system': checkEhealth(settings.ehealth, createLog('silent')),
    Bank: checkBank(settings.bank),
    SMS: checkSms(settings.sms),
    'Video relay': checkRelay(settings.video),
  };
}
