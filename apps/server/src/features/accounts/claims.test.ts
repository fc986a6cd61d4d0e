import { addToDay, after, api, DAY_MS, dayOf, MINUTE_MS, texts } from '@portal/contract';
import type { ApiClient } from '@portal/sandbox/api-client';
import type { Credentials, SandboxPatient } from '@portal/sandbox/national/types';
import { signInAndIdentify } from '@portal/sandbox/signed-in-client';
import { storedNotices } from '@portal/sandbox/testing/stored-notices';
import { useWorld, type TestPatient } from '@portal/sandbox/testing/world';
import { describe, expect, test } from 'vitest';

const world = useWorld();

let serial = 0;
const newPhone = () => `+3749966${String(serial++).padStart(4, '0')}`;
const claim = (client: ApiClient, { nationalId, birthDate }: Credentials) =>
  client.send(api.identify, { body: { nationalId, birthDate } });
const enter = async <Someone extends Credentials>(someone: Someone) =>
  Object.assign(await signInAndIdentify(world.origin, world.sms, someone), someone);

async function listPhones({ personId }: SandboxPatient, ...phones: string[]) {
  const [record] = await world.national.search(`Patient?_id=${personId}`);
  const telecom = phones.map((value) => ({ system: 'phone', use: 'mobile', value }));
  await world.national.put({ ...record, telecom } as never);
}

async function expectToldOnce(holder: TestPatient) {
  await world.settle();
  expect(await storedNotices(world, holder)).toMatchObject([
    { key: 'accountNotices.claimRefused' },
  ]);
  const received = world.sms.inbox(holder.phone).map(({ text }) => text);
  expect(received.filter((text) => !/\d{6}/.test(text))).toEqual([
    texts.en.accountNotices.claimRefusedSms,
  ]);
}

describe('two numbers on one record', () => {
  test('the second is refused while the holder’s is listed, and gets in once it is not', async () => {
    const holder = await world.patient();
    const other = await world.signIn(newPhone());
    await listPhones(holder, holder.phone, other.user.phone);

    for (const { status, body } of [await claim(other, holder), await claim(other, holder)]) {
      expect([status, body.code]).toEqual([409, 'already_linked']);
      expect(body.message).toMatch(/clinic or support can remove/);
    }
    expect((await holder.call(api.getMe)).identified).toBe(true);
    await expectToldOnce(holder);

    await listPhones(holder, other.user.phone);
    expect((await claim(other, holder)).status).toBe(200);
  });
});

describe('a parent’s number on a grown child’s record', () => {
  async function family(birthDate?: string) {
    const parent = await world.national.addPatient();
    const child = await world.national.addPatient({ birthDate });
    await world.national.associate(parent, child.personId, 'child');
    await listPhones(child, child.phone, parent.phone);
    return { parent: await enter(parent), child };
  }

  test('the parent is refused, keeps their own account, and the child is told', async () => {
    const { parent, child: record } = await family();
    const child = await enter(record);
    expect((await claim(parent, child)).body.code).toBe('already_linked');

    expect((await parent.call(api.getMe)).personId).toBe(parent.personId);
    expect((await child.call(api.getMe)).personId).toBe(child.personId);
    await expectToldOnce(child);
  });

  test('also before the child has an account, and after the entry has ended', async () => {
    const { parent, child } = await family();
    expect((await claim(parent, child)).status).toBe(409);
    await world.national.endAssociation(parent, child.personId);
    expect((await claim(await world.signIn(parent.phone), child)).status).toBe(409);
  });

  test('also when the entry was deleted at the 18th birthday', async () => {
    const { parent, child } = await family(addToDay(dayOf(after(Date.now(), DAY_MS)), -18, 'year'));
    const [entry] = await world.national.search(`RelatedPerson?patient=Patient/${child.personId}`);
    await world.national.remove('RelatedPerson', entry!.id!);
    await world.advance(2 * DAY_MS);
    expect((await claim(parent, child)).status).toBe(409);
  });

  test('also from a doctor’s work phone', async () => {
    const [doctor, child] = [await world.national.addDoctor(), await world.national.addPatient()];
    await world.national.associate({ ...child, ...doctor }, child.personId, 'child');
    await listPhones(child, doctor.phone);
    expect((await claim(await enter(doctor), child)).status).toBe(409);
  });

  test('the child can take the number over once it has left the parent’s record', async () => {
    const { parent, child } = await family();
    await listPhones(parent, newPhone());
    await world.advance(6 * MINUTE_MS);
    expect((await claim(await world.signIn(parent.phone), child)).status).toBe(200);
  });
});

describe('the number that a doctor is given', () => {
  async function consultation() {
    const [patient, doctor] = [await world.patient(), await world.doctor()];
    const start = after(Date.now(), 2 * DAY_MS);
    const slotId = await world.slot({ doctorId: doctor.doctorId, start, price: 0 });
    const params = await patient.call(api.bookVisit, { body: { slotId } });
    const numberAtStart = async () => (await doctor.send(api.readCallNumber, { params })).body;
    return { patient, start, numberAtStart };
  }

  test('it is not one that has left the record', async () => {
    const { patient, start, numberAtStart } = await consultation();
    await world.advanceTo(after(start, -10 * MINUTE_MS));
    await listPhones(patient, newPhone());
    await world.advanceTo(start);
    expect(await numberAtStart()).toMatchObject({ contact: null });
  });

  test('in an outage the copy serves', async () => {
    const { patient, start, numberAtStart } = await consultation();
    await world.advanceTo(start);
    world.faults.ehealth = 'down';
    expect(await numberAtStart()).toMatchObject({ contact: { phone: patient.phone } });
  });
});
