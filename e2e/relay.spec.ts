// Real coturn, real PostgreSQL and two `serve` processes, on real time.
import { test as base, expect, type Browser } from '@playwright/test';
import { api, MINUTE_MS, screens, SECOND_MS } from '@portal/contract';
import { hasCoturn, startCoturn, type Coturn } from '@portal/sandbox/testing/coturn';
import { hasPostgres, startPostgres, type Postgres } from '@portal/sandbox/testing/postgres';
import { startServers, type Servers } from '@portal/sandbox/testing/servers';
import { fromNow } from '@portal/server/features/visits/testing/bookings';
import { setTimeout } from 'node:timers/promises';
import { expectFlowing, received, watchMedia } from './support/calls';
import { button, shown } from './support/locators';
import { signInBrowser } from './support/sign-in';

interface Fixtures {
  transport: 'udp' | 'tcp';
  coturn: Coturn;
  cluster: Servers;
}

// A worker fixture of its own also keeps these tests out of the workers whose demo moves the clock.
const test = base.extend<Fixtures, { postgres: Postgres }>({
  postgres: [
    async ({}, provide) => {
      const postgres = await startPostgres({ fsync: 'off' });
      await provide(postgres);
      await postgres.remove();
    },
    { scope: 'worker' },
  ],
  transport: ['udp', { option: true }],
  coturn: async ({}, provide) => {
    const coturn = await startCoturn();
    await provide(coturn);
    await coturn.remove();
  },
  cluster: async ({ postgres, coturn, transport }, provide) => {
    const relay = { TURN_URLS: coturn.urlOver(transport), TURN_SECRET: coturn.secret };
    const cluster = await startServers(relay, postgres.url);
    await provide(cluster);
    await cluster.close();
  },
});

test.skip(!hasCoturn || !hasPostgres, 'These need coturn and PostgreSQL.');

/** Starts a call whose doctor talks to the first server, and whose patient to the second. */
async function startCall(browser: Browser, cluster: Servers) {
  const [doctor, patient] = [await cluster.doctor(), await cluster.patient()];
  const slot = { doctorId: doctor.doctorId, start: fromNow(10 * MINUTE_MS), price: 0 };
  const slotId = await cluster.national.addSlot(slot);
  await cluster.sync();
  const visit = await patient.call(api.bookVisit, { body: { slotId } });

  async function open(baseURL: string, phone: string, path: string) {
    const page = await browser.newPage({ baseURL });
    await page.addInitScript(watchMedia);
    await signInBrowser(page.request, cluster.sms, phone);
    await page.goto(path);
    return page;
  }
  const [doctors, theirs] = await Promise.all([
    open(cluster.servers[0].origin, doctor.phone, '/doctor'),
    open(cluster.servers[1].origin, patient.phone, screens.room(visit.id)),
  ]);
  await button(doctors, /^Start with/).click();
  await expectFlowing([doctors, theirs]);
  return [doctors, theirs] as const;
}

test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

for (const transport of ['udp', 'tcp'] as const) {
  test.describe(`over ${transport}`, () => {
    test.use({ transport });

    test('a relayed call outlives a killed server, and over UDP a stop of the relay too', async ({
      browser,
      cluster,
      coturn,
    }) => {
      const [doctors, theirs] = await startCall(browser, cluster);
      const both = [doctors, theirs];
      for (const page of both) expect((await received(page)).route).toBe(`relay ${transport}`);

      const { connection } = await received(doctors);
      await cluster.servers[0].kill();
      await expectFlowing(both);
      await theirs.getByRole('switch', { name: 'Mute' }).click();
      await cluster.servers[0].start();
      await expect(shown(doctors, 'Their microphone is off')).toBeVisible({ timeout: 30_000 });
      await theirs.getByRole('switch', { name: 'Mute' }).click();
      expect((await received(doctors)).connection).toBe(connection);

      if (transport === 'tcp') return;
      await coturn.kill();
      // The length of the outage is what is tested.
      await Promise.all([
        setTimeout(10 * SECOND_MS),
        expect(shown(theirs, 'Reconnecting…')).toBeVisible(),
      ]);
      await coturn.start();
      await expectFlowing(both);
    });
  });
}
