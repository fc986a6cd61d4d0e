import { after, api, dayOf, DAY_MS, HOUR_MS } from '@portal/contract';
import { payOnPage } from '@portal/sandbox/bank/card-holder';
import { listen } from '@portal/sandbox/testing/live-client';
import { COMPLAINT } from '@portal/sandbox/testing/main-job';
import { movementsOf } from '@portal/sandbox/testing/paying';
import { BUILT_CLI, serveEnvironment } from '@portal/sandbox/testing/server-process';
import { startServers, type Servers } from '@portal/sandbox/testing/servers';
import { onPostgres } from '@portal/sandbox/testing/test-database';
import { execFile } from 'node:child_process';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { parseSupportCommand } from './commands';
import { printProblem, printStatement } from './print';

const ID = '5b0c1f0e-8a54-4f0b-9d0a-3f1a2b3c4d5e';
const SOON = { timeout: 30_000 };

test.each([
  [['problems'], '--operator'],
  [['problems', '--operator', ' '], '--operator'],
  [['find', '--operator', 'A'], 'needs a phone'],
  [['statement', '31.02.2027', '--operator', 'A'], 'needs a day'],
  [['refund', 'abc', '--operator', 'A', '--reason', 'B'], 'the id of a visit'],
  [['refund', ID, '--refund', '--operator', 'A', '--reason', 'B'], 'Only close'],
  [['constructor', '--operator', 'A'], 'no such command'],
  [['problems', '--operator', 'A', '--force'], '--force'],
  ...['close', 'refund', 'sign-out', 'unlink', 'retry', 'overrule'].map(
    (change): [string[], string] => [[change, ID, '--operator', 'A'], '--reason'],
  ),
])('%j is refused, naming %s', (args, cause) => {
  expect(() => parseSupportCommand(args)).toThrow(cause);
});

test('users’ text stays text in the terminal, and the bank’s in a spreadsheet', () => {
  const at = new Date('2027-03-05T20:30:00Z');
  const text = 'Ախ\n  account  forged\u001b[2J\u009b\u202e';
  expect(printProblem({ id: ID, sentAt: at, text } as never).split('\n')).toEqual([
    `Problem ${ID}`,
    '  sent            2027-03-06 00:30:00',
    '  text            “Ախ\\n  account  forged\\u{1b}[2J\\u{9b}\\u{202e}”',
  ]);
  const order = { id: ID, chargedAmd: 5000, reference: '=1+1,"a"' };
  expect(printStatement([{ kind: 'charge', at, order } as never])).toContain(`,"'=1+1,""a""",`);
});

describe.runIf(onPostgres)('against running servers', () => {
  let cluster: Servers;
  const slotIds: string[] = [];
  const firstDay = dayOf(Date.now());

  beforeAll(async () => {
    cluster = await startServers();
    const { doctorId } = await cluster.national.addDoctor({ lastName: 'Secretian' });
    for (const hour of [1, 2, 3, 4, 5]) {
      const start = after(Date.now(), 2 * DAY_MS + hour * HOUR_MS);
      slotIds.push(await cluster.national.addSlot({ doctorId, start }));
    }
    await cluster.sync();
  });
  afterAll(() => cluster.close());

  function support(...args: string[]) {
    const env = {
      ...serveEnvironment(cluster.databaseUrl, cluster.standIns.settings),
      PUBLIC_URL: cluster.servers[0].origin,
    };
    const all = [BUILT_CLI, 'support', ...args, '--operator', 'Ani Aramyan'];
    return new Promise<{ code: unknown; out: string; err: string }>((resolve) =>
      execFile(process.execPath, all, { env }, (error, out, err) =>
        resolve({ code: error?.code ?? 0, out, err }),
      ),
    );
  }

  async function change(...args: string[]) {
    const { code, out, err } = await support(...args, '--reason', 'They called');
    expect([code, err]).toEqual([0, '']);
    return out;
  }

  async function paidVisit() {
    const patient = await cluster.patient();
    const slotId = slotIds.pop()!;
    const visit = await patient.call(api.bookVisit, { body: { slotId } });
    const params = { id: visit.invoiceId! };
    const readInvoice = () => patient.call(api.getInvoice, { params });
    await payOnPage((await patient.call(api.payInvoice, { params })).bankPageUrl!);
    await expect.poll(async () => (await readInvoice()).status, SOON).toBe('paid');
    const untilRefunded = () =>
      expect.poll(async () => (await readInvoice()).refund, SOON).toBe('done');
    return { patient, visit, readInvoice, untilRefunded };
  }

  test('find goes by phone, national ID or receipt, and shows nothing medical', async () => {
    const { patient, visit, readInvoice } = await paidVisit();
    await patient.call(api.saveComplaint, { params: visit, body: COMPLAINT });
    const reference = (await readInvoice()).timeline[0]!.reference!;
    const localPhone = patient.phone.replace('+374', '0').match(/.../g)!;
    const [byPhone, byId, byReference, byInvoice, nothing] = await Promise.all([
      support('find', ...localPhone),
      support('find', patient.nationalId),
      support('find', reference),
      support('find', visit.invoiceId!),
      support('find', "' or 1=1 --"),
    ]);
    for (const { out } of [byPhone, byId]) expect(out).toContain(`Account ${patient.user.id}`);
    for (const { out } of [byPhone, byId, byReference, byInvoice]) {
      for (const fact of [visit.id, visit.invoiceId!, reference]) expect(out).toContain(fact);
      for (const secret of [COMPLAINT.text, 'Secretian']) expect(out).not.toContain(secret);
    }
    expect(nothing.out).toBe('Nothing was found.\n');
    const { rows } = await cluster.pool.query(
      'select operator_log::text as line from operator_log',
    );
    for (const typed of [patient.nationalId, patient.phone.slice(4)]) {
      expect(JSON.stringify(rows)).not.toContain(typed);
    }
  });

  test('a problem is listed, and closed with a refund that reaches the open app', async () => {
    const { patient, visit, untilRefunded } = await paidVisit();
    await cluster.pool.query(`update visits set status = 'completed' where id = $1`, [visit.id]);
    const body = { text: 'Nobody called.\nAt all.' };
    const { id } = await patient.call(api.sendVisitProblem, { params: visit, body });
    expect((await support('problems')).out).toContain('“Nobody called.\\nAt all.”');

    const live = await listen(patient);
    await change('close', id, '--refund');
    await untilRefunded();
    expect(live.updates).toContainEqual({ kind: 'invoice', id: visit.invoiceId });
    expect(await movementsOf(cluster, visit.invoiceId!)).toEqual([5000, -5000]);
    expect((await support('problems')).out).toBe('No problem is open.\n');
  });

  test('a visit is refunded once, and the log holds both tries and cannot be changed', async () => {
    const { visit, untilRefunded } = await paidVisit();
    await change('refund', visit.id);
    await untilRefunded();
    expect(await support('refund', visit.id, '--reason', 'Again')).toMatchObject({
      code: 1,
      err: expect.stringContaining('There is no payment to refund'),
    });
    expect(await movementsOf(cluster, visit.invoiceId!)).toEqual([5000, -5000]);

    const { rows } = await cluster.pool.query(
      'select operator, command, reason from operator_log where $1 = any(subjects) order by id',
      [visit.id],
    );
    expect(rows.map((row) => Object.values(row).join(': '))).toEqual([
      'Ani Aramyan: refund: They called',
      'Ani Aramyan: refund: Again',
      'Ani Aramyan: refund (failed): Again',
    ]);
    expect((await support('log')).out).toContain('refund (failed)');
    for (const sql of ['delete from operator_log', `update operator_log set reason = ''`]) {
      await expect(cluster.pool.query(sql)).rejects.toThrow('append-only');
    }
  });

  test.each(['sign-out', 'unlink'])('%s closes the account’s devices at once', async (command) => {
    const patient = await cluster.patient();
    const live = await listen(patient);
    await change(command, patient.user.id);
    await live.closed;
    expect((await patient.send(api.getMe)).status).toBe(401);
    const { rows } = await cluster.pool.query('select person_id from users where id = $1', [
      patient.user.id,
    ]);
    expect(rows).toEqual([{ person_id: command === 'unlink' ? null : patient.personId }]);
  });

  test('a rejected report is retried, and a conflict overruled', async () => {
    const { visit } = await paidVisit();
    const count = async (where: string) =>
      (
        await cluster.pool.query(
          `select from visits where ${where} union all select from invoices where ${where}`,
        )
      ).rowCount;
    await expect.poll(() => count('coalesce(report_at, report_lease) is not null'), SOON).toBe(0);
    await cluster.pool.query(`update invoices set report_rejection = '422' where id = $1`, [
      visit.invoiceId,
    ]);
    const start = after(visit.start, -10 * 60_000).toISOString();
    await cluster.national.desk.enter(visit.slotId, { start });
    await cluster.pool.query('update visits set report_at = now() where id = $1', [visit.id]);
    await expect.poll(() => count('report_rejection is not null'), SOON).toBe(2);

    const { out } = await support('reports');
    expect(out).toMatch(new RegExp(`${visit.invoiceId}\n.*billing.reportInvoice\n.*422`));
    expect(out).toMatch(new RegExp(`${visit.id}\n.*\n.*conflict:time`));
    await Promise.all([change('retry', visit.invoiceId!), change('overrule', visit.id)]);
    await expect.poll(() => count('report_rejection is not null'), SOON).toBe(0);
    const [appointment] = await cluster.national.desk.liveAppointments(visit.slotId);
    expect(new Date(appointment!.start!)).toEqual(new Date(visit.start));
  });

  test('the statement equals the bank’s ledger', async () => {
    const { patient, visit, untilRefunded } = await paidVisit();
    await patient.call(api.cancelVisit, { params: visit });
    await untilRefunded();
    // Midnight in Yerevan may pass during the test.
    const days = [...new Set([firstDay, dayOf(Date.now())])];
    const statements = await Promise.all(days.map((day) => support('statement', day)));
    const rows = statements
      .flatMap(({ out }) => out.trim().split('\n').slice(1))
      .map((line) => line.split(','))
      .map(([, kind, amd, , orderId]) => ({ orderId, kind, amountLuma: Number(amd) * 100 }));
    expect(rows).toEqual(cluster.bank.ledger());
    expect(rows.map(({ kind }) => kind)).toContain('refund');
    expect((await support('statement', '01.01.2020')).out).toBe(
      'time,kind,amount_amd,order_number,bank_order_id,reference,invoice_id\n',
    );
  });
});
