import { after, api, DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/contract';
import { signInAndIdentify } from '@portal/sandbox/signed-in-client';
import { inDays } from '@portal/sandbox/testing/consenting';
import { movementsOf, payInvoice } from '@portal/sandbox/testing/paying';
import { storedNotices } from '@portal/sandbox/testing/stored-notices';
import { useWorld } from '@portal/sandbox/testing/world';
import { eq } from 'drizzle-orm';
import { afterEach, expect, test, vi } from 'vitest';
import { persons, visits } from '../../db/tables';
import { createEhealthGateway } from '../../gateways/ehealth';
import { Outage } from '../../platform/errors';
import { refreshCopy } from './refresh';

const world = useWorld();
afterEach(() => vi.restoreAllMocks());

const gateway = () => world.demo.portal.context.ehealth;

async function edit(personId: string, changes: object) {
  const [record] = await world.national.search(`Patient?_id=${personId}`);
  await world.national.put({ ...record, ...changes } as never);
}

async function family(birthDate = inDays(-3000)) {
  const record = await world.national.addPatient();
  const { personId: childId } = await world.national.addPatient({ birthDate: inDays(-3000) });
  await edit(childId, { birthDate });
  await world.national.associate(record, childId, 'child');
  const parent = Object.assign(await signInAndIdentify(world.origin, world.sms, record), record);
  const childIds = async () =>
    (await parent.call(api.getMe)).associations.map(({ person }) => person.id);
  return { parent, childId, childIds };
}

async function childWithPaidVisit() {
  const { parent, childId, childIds } = await family();
  const { doctorId } = await world.doctor();
  const slotId = await world.slot({ doctorId, start: after(Date.now(), 2 * DAY_MS) });
  const visit = await parent.call(api.bookVisit, { body: { slotId, personId: childId } });
  await payInvoice(world, parent, visit.invoice!.id);
  const outcome = async () => {
    const [row] = await world.db.select().from(visits).where(eq(visits.id, visit.id));
    return [row?.cancelReason, await movementsOf(world, visit.invoice!.id)];
  };
  const noticeKeys = async () => (await storedNotices(world, parent)).map(({ key }) => key);
  return { parent, childId, childIds, visit, outcome, noticeKeys };
}

test.each(['a mistyped address', 'a deleted record'])(
  '%s is an outage, and destroys nothing',
  async (cause) => {
    const { parent, childId, childIds, outcome, noticeKeys } = await childWithPaidVisit();
    const notices = await noticeKeys();
    if (cause === 'a deleted record') {
      await world.national.remove('Patient', parent.personId);
    } else {
      const { settings, log } = world.demo.portal.context;
      const baseUrl = `${settings.ehealth.baseUrl}typo/`;
      const { readPerson } = createEhealthGateway({ ...settings.ehealth, baseUrl }, log);
      vi.spyOn(gateway(), 'readPerson').mockImplementation(readPerson);
    }
    await world.advance(6 * MINUTE_MS);

    expect(await childIds()).toEqual([childId]);
    await world.settle();
    expect((await parent.call(api.listCards)).items).toHaveLength(1);
    expect(await noticeKeys()).toEqual(notices);
    expect(await outcome()).toEqual([null, [5000]]);
  },
);

test('a refresh that finds nothing new only marks the copy fresh, and a relative’s change is saved', async () => {
  const { parent, childId } = await family();
  const { context } = world.demo.portal;
  const transact = vi.fn(context.transact);
  const refresh = () => refreshCopy({ ...context, transact }, parent.personId);
  const before = new Date();
  await refresh();
  expect(transact).not.toHaveBeenCalled();
  const [copy] = await world.db.select().from(persons).where(eq(persons.id, parent.personId));
  expect(+copy!.refreshedAt).toBeGreaterThanOrEqual(+before);

  await edit(childId, { name: [{ given: ['Renamed'] }] });
  await refresh();
  await world.national.associate(parent, childId, 'other');
  expect((await parent.call(api.getMe)).associations).toMatchObject([
    { relation: 'child', person: { firstName: 'Renamed' } },
  ]);
  await refresh();
  expect((await parent.call(api.getMe)).associations).toMatchObject([{ relation: 'other' }]);
});

test('a relative who cannot be read stays while recorded, and the others are still read', async () => {
  const { parent, childId, childIds } = await family();
  const sibling = await world.national.addPatient({ birthDate: inDays(-100) });
  await world.national.associate(parent, sibling.personId, 'child');
  await world.national.remove('Patient', childId);
  await world.advance(6 * MINUTE_MS);
  expect(await childIds()).toEqual([childId, sibling.personId]);

  await world.national.endAssociation(parent, childId);
  await world.advance(6 * MINUTE_MS);
  expect(await childIds()).toEqual([sibling.personId]);
});

test('a phone that left the record ends its link although the relatives cannot be read', async () => {
  const { parent } = await family();
  await world.national.setPhone(parent.personId, '+37499330011');
  vi.spyOn(gateway(), 'readAssociations').mockRejectedValue(new Outage('ehealth', 'status 403'));
  await world.advance(6 * MINUTE_MS);
  expect((await world.signIn(parent.phone)).user.identified).toBe(false);
});

test.each([
  [5, true],
  [17, true],
  [18, false],
])(
  'a child whose record has only the year, %i years back, is with the parent: %s',
  async (years, stays) => {
    const { childId, childIds } = await family(String(Number(inDays(0).slice(0, 4)) - years));
    expect(await childIds()).toEqual(stays ? [childId] : []);
  },
);

test.each([{ deceasedDateTime: '2020' }, { deceasedBoolean: true }, { active: false }])(
  'after %j a child’s paid visit is cancelled and refunded, with nobody in the app',
  async (change) => {
    const { childId, childIds, outcome, noticeKeys } = await childWithPaidVisit();
    await edit(childId, change);
    await world.sync();
    expect(await outcome()).toEqual(['record_closed', [5000, -5000]]);
    expect(await noticeKeys()).toContain('visitNotices.cancelledRecordClosed');
    expect(await childIds()).toEqual([]);
  },
);

test('a death that the feed missed is found before the reminder', async () => {
  const { childId, visit, outcome, noticeKeys } = await childWithPaidVisit();
  vi.spyOn(gateway(), 'changedPeople').mockImplementation(async function* () {});
  await edit(childId, { deceasedBoolean: true });
  await world.advanceTo(after(visit.start, -DAY_MS));
  expect(await outcome()).toEqual(['record_closed', [5000, -5000]]);
  expect(await noticeKeys()).not.toContain('visitNotices.dayBefore');
});

test('a reminder does not wait for a record that is never answered', async () => {
  const { visit, noticeKeys } = await childWithPaidVisit();
  await world.advanceTo(after(visit.start, -HOUR_MS - 2 * MINUTE_MS));
  const { readPerson } = gateway();
  let answer = () => {};
  const held = new Promise<void>((resolve) => (answer = resolve));
  const asked = vi.spyOn(gateway(), 'readPerson');
  asked.mockImplementation((id) => held.then(() => readPerson(id)));
  try {
    vi.useFakeTimers({ toFake: ['Date'], now: after(visit.start, -HOUR_MS - MINUTE_MS) });
    await expect.poll(() => asked, { timeout: 10_000 }).toHaveBeenCalled();
    vi.setSystemTime(after(visit.start, -HOUR_MS));
    await expect.poll(noticeKeys, { timeout: 10_000 }).toContain('visitNotices.hourBefore');
  } finally {
    answer();
    vi.useRealTimers();
  }
});
