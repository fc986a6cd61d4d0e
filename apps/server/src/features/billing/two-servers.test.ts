import { after, api, DAY_MS } from '@portal/contract';
import { payOnPage } from '@portal/sandbox/bank/card-holder';
import { movementsOf } from '@portal/sandbox/testing/paying';
import { startServers, type Servers } from '@portal/sandbox/testing/servers';
import { onPostgres } from '@portal/sandbox/testing/test-database';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

describe.runIf(onPostgres)('paying through two server processes', () => {
  let cluster: Servers;
  beforeAll(async () => {
    cluster = await startServers();
  });
  afterAll(() => cluster.close());

  /** A patient with a saved card and an unpaid invoice. */
  async function readyToPay() {
    const { doctorId } = await cluster.national.addDoctor();
    const slotIn = (days: number) =>
      cluster.national.addSlot({ doctorId, start: after(Date.now(), days * DAY_MS) });
    const slotIds = [await slotIn(2), await slotIn(3)];
    await cluster.sync();
    const patient = await cluster.patient();
    const [first, second] = await Promise.all(
      slotIds.map((slotId) => patient.call(api.bookVisit, { body: { slotId } })),
    );
    const untilPaid = (id: string) =>
      expect
        .poll(
          async () =>
            (await cluster.via(1, patient).call(api.getInvoice, { params: { id } })).status,
          { timeout: 90_000, interval: 250 },
        )
        .toBe('paid');
    const { bankPageUrl } = await patient.call(api.payInvoice, {
      params: { id: first!.invoiceId! },
    });
    await payOnPage(bankPageUrl!);
    await untilPaid(first!.invoiceId!);
    return { patient, id: second!.invoiceId!, untilPaid };
  }

  test('ten simultaneous Pay calls give one charge', async () => {
    const { patient, id, untilPaid } = await readyToPay();
    await Promise.all(
      Array.from({ length: 10 }, (_, at) =>
        cluster.via(at, patient).call(api.payInvoice, { params: { id } }),
      ),
    );
    await untilPaid(id);
    expect(await movementsOf(cluster, id)).toEqual([5000]);
  });

  test('servers killed between the bank’s approval and the commit still end paid, once', async () => {
    const { patient, id, untilPaid } = await readyToPay();
    const { books } = cluster.bank;
    const tryCard = books.tryCard.bind(books);
    let killed: Promise<unknown> | undefined;
    vi.spyOn(books, 'tryCard').mockImplementationOnce((...given) => {
      killed = Promise.all(cluster.servers.map((server) => server.kill()));
      return tryCard(...given);
    });
    await expect(patient.send(api.payInvoice, { params: { id } })).rejects.toThrow();
    await killed;
    expect(await movementsOf(cluster, id)).toEqual([5000]);
    const stored = await cluster.pool.query('select status from invoices where id = $1', [id]);
    expect(stored.rows).toEqual([{ status: 'pending' }]);

    // In place of waiting for the dead server's lease to run out.
    await cluster.pool.query(
      'update bank_orders set check_lease = now() where invoice_id = $1 and check_lease is not null',
      [id],
    );
    await Promise.all(cluster.servers.map((server) => server.start()));
    await untilPaid(id);
    expect(await movementsOf(cluster, id)).toEqual([5000]);
  });
});
