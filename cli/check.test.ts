import { runCommand } from '@portal/sandbox/testing/demo-process';
import { startStandIns, type StandIns } from '@portal/sandbox/stand-ins';
import { freePort, serveEnvironment } from '@portal/sandbox/testing/server-process';
import { createTestDatabase, onPostgres } from '@portal/sandbox/testing/test-database';
import { openPostgres } from '@portal/server/db/database';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

describe.runIf(onPostgres)('check and migrate', () => {
  let standIns: StandIns;
  let empty: Awaited<ReturnType<typeof createTestDatabase>>;
  beforeAll(async () => {
    [standIns, empty] = await Promise.all([startStandIns(), createTestDatabase()]);
    await standIns.national.addPatient();
    await standIns.national.addDoctor();
  });
  afterAll(() => Promise.all([standIns.close(), empty.drop()]));

  async function query(text: string) {
    const { pool, close } = openPostgres(empty.url);
    return (await pool.query(text).finally(close)).rows;
  }

  async function check(changes: Record<string, string> = {}) {
    const env = {
      ...serveEnvironment(empty.url, standIns.settings),
      PUBLIC_URL: 'https://portal.example',
      ...changes,
    };
    const { exitCode, output } = await runCommand(['check'], env);
    expect(output).not.toMatch(/hunter2|\n +at /);
    return { exitCode, output, failures: output.match(/(?<=FAILED +)\S.*/g) ?? [] };
  }

  test('good settings pass, and nothing is written or sent', async () => {
    const { exitCode, output, failures } = await check();

    expect({ exitCode, failures }).toEqual({ exitCode: 0, failures: [] });
    expect(output).toMatch(
      /ok +search Slot by _lastUpdated[^]*ok +transactions[^]*The settings work/,
    );
    expect(await query(`select from pg_tables where schemaname !~ '^pg_|^information'`)).toEqual(
      [],
    );
    expect([standIns.sms.inbox(), standIns.bank.ledger()]).toEqual([[], []]);
  });

  test('each wrong login is named', async () => {
    const wrong = {
      EHEALTH_CLIENT_SECRET: 'hunter2',
      BANK_BINDING_PASSWORD: 'hunter2',
      SMS_PASSWORD: 'hunter2',
    };
    expect(await check(wrong)).toMatchObject({
      exitCode: 1,
      failures: [
        expect.stringContaining('The login was refused'),
        expect.stringContaining('The bank refuses BANK_BINDING_USER'),
        expect.stringContaining('Kannel refuses SMS_USER'),
      ],
    });
  });

  test('each wrong address is named', async () => {
    const closed = `127.0.0.1:${await freePort()}`;
    const { failures } = await check({
      DATABASE_URL: `postgres://portal:hunter2@${closed}/portal`,
      EHEALTH_LOGIN: 'client_secret_basic',
      EHEALTH_URL: standIns.settings.ehealth.baseUrl.replace('R4', 'R44'),
      SMS_URL: `http://${closed}/cgi-bin/sendsms`,
    });
    expect(failures).toEqual([
      expect.stringMatching(/cannot be opened.*ECONNREFUSED/),
      expect.stringContaining('wrong path'),
      expect.stringContaining('Nothing listens'),
    ]);
  });

  test('a LATIN1 database is refused', async () => {
    const name = `latin_${randomUUID().replaceAll('-', '')}`;
    await query(`create database ${name} encoding 'LATIN1' template template0`);
    onTestFinished(async () => void (await query(`drop database ${name}`)));
    const DATABASE_URL = new URL(name, empty.url).href;

    const sentence = 'The database is in LATIN1, which cannot hold Armenian.';
    expect((await check({ DATABASE_URL })).failures).toEqual([expect.stringContaining(sentence)]);
    expect(await runCommand(['migrate'], { DATABASE_URL })).toEqual({
      exitCode: 1,
      output: expect.stringMatching(`^${sentence}`),
    });
  });

  test('a role without rights gets a sentence', async () => {
    const url = new URL(empty.url);
    url.username = `guest_${randomUUID().replaceAll('-', '')}`;
    url.password = 'hunter2';
    await query(`create role ${url.username} login password 'hunter2'`);
    onTestFinished(async () => void (await query(`drop role ${url.username}`)));

    const sentence = /^(rights\. )?The role in DATABASE_URL must be able to create.*owner\.\n?$/;
    expect((await check({ DATABASE_URL: url.href })).failures).toEqual([
      expect.stringMatching(sentence),
    ]);
    expect(await runCommand(['migrate'], { DATABASE_URL: url.href })).toEqual({
      exitCode: 1,
      output: expect.stringMatching(sentence),
    });
  });
});
