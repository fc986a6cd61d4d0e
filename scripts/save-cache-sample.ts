// Saves what the built app stores on a device for an invented guardian. Run it once for each release
// whose saved replies changed, and list the file in apps/mobile/testing/stored-caches.ts.
import { chromium, expect } from '@playwright/test';
import { api, screens, type Visit } from '@portal/contract';
import { openWorld } from '@portal/sandbox/testing/open-world';
import { payInvoice } from '@portal/sandbox/testing/paying';
import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { browserPath } from '../e2e/support/browser';
import { signInBrowser } from '../e2e/support/sign-in';

const PATIENCE = { timeout: 60_000 };

const version = process.argv[2];
if (!version)
  throw new Error('Name the release, as in: npx tsx scripts/save-cache-sample.ts 0.2.0');

const world = await openWorld({ webFolder: resolve('dist/web'), demoPeople: false });
const browser = await chromium.launch({ executablePath: browserPath() });
const page = await browser.newPage({ baseURL: world.origin });

/** A mother and her son, each with a paid consultation. The tests look for these names. */
async function addFamily(): Promise<{ phone: string; visit: Visit }> {
  const { national } = world;
  const physician = await national.addDoctor({ firstName: 'Lilit', lastName: 'Hakobyan' });
  const { doctorId } = await world.doctor({ firstName: 'Aram', lastName: 'Petrosyan' });
  const family = { lastName: 'Sargsyan', physicianId: physician.doctorId };
  const person = await national.addPatient({ ...family, firstName: 'Anahit', withHistory: true });
  const son = await national.addPatient({ ...family, firstName: 'Davit', birthDate: '2019-06-10' });
  await national.associate(person, son.personId, 'child');
  const mother = await world.signIn(person.phone);
  await mother.call(api.identify, { body: person });
  await mother.call(api.setConsent, {
    body: { granteeType: 'doctor', granteeId: physician.doctorId, granted: true },
  });

  async function bookFor(personId: string): Promise<Visit> {
    const body = { slotId: await world.slot({ doctorId }), personId };
    const visit = await mother.call(api.bookVisit, { body });
    await payInvoice(world, mother, String(visit.invoiceId));
    return visit;
  }
  await bookFor(son.personId);
  return { phone: person.phone, visit: await bookFor(person.personId) };
}

/** A phone stores the same text, encrypted. */
async function readCache(): Promise<Record<string, unknown>> {
  const stored = await page.evaluate(() => sessionStorage.getItem('persist:cache.1'));
  const parts = Object.entries<string>(JSON.parse(stored ?? '{}'));
  return Object.fromEntries(parts.map(([name, part]) => [name, JSON.parse(part)]));
}

async function untilSaved(query: string, count: number): Promise<void> {
  const keys = async (): Promise<string[]> =>
    Object.keys((await readCache()).savedReplies ?? {}).filter((key) =>
      key.startsWith(`${query}(`),
    );
  await expect.poll(keys, PATIENCE).toHaveLength(count);
}

try {
  const { phone, visit } = await addFamily();
  await signInBrowser(page.request, world.sms, phone);
  await page.goto(screens.visit(visit.id));
  await untilSaved('visit', 1);
  await page.goto(screens.profile);
  await page.getByRole('button', { name: 'Help' }).click(PATIENCE);
  await untilSaved('help', 1);
  await page.goto(screens.consents);
  // The guardian's own replies and the child's.
  const expected = {
    consents: 1,
    notifications: 1,
    unread: 1,
    physician: 2,
    upcomingVisits: 2,
    visits: 4,
    covidTests: 2,
    certificate: 2,
  };
  for (const [query, count] of Object.entries(expected)) await untilSaved(query, count);

  const text = `${JSON.stringify(await readCache(), null, 2)}\n`;
  writeFileSync(`apps/mobile/testing/cache-${version}.json`, text, { flag: 'wx' });
} finally {
  await browser.close();
  await world.demo.close();
}
