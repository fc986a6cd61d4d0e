import { after, api, DAY_MS, HOUR_MS, MINUTE_MS, texts } from '@portal/contract';
import { everyRow } from '@portal/sandbox/testing/every-row';
import { useWorld, type TestPatient } from '@portal/sandbox/testing/world';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { smsOutbox } from '../../db/tables';
import { SmsRefused } from '../../gateways/sms';
import { Outage } from '../../platform/errors';
import { accountSms } from './announce';
import { sendQueuedSms } from './send-sms';

const world = useWorld();
const key = 'accountNotices.claimRefusedSms';
const TEXT = texts.en.accountNotices.claimRefusedSms;

const context = () => world.demo.portal.context;
const message = (once?: string) => ({ key, once, expiresAt: after(Date.now(), HOUR_MS) }) as const;
const queue = ({ user }: TestPatient, once?: string) =>
  context().transact((tx) => accountSms.toUser(tx, user.id, message(once)));
const received = ({ phone }: TestPatient) =>
  world.sms.inbox(phone).flatMap(({ text }) => (/\d{6}/.test(text) ? [] : text));

test('a message goes out once, in the language that the account has by then', async () => {
  const patient = await world.patient();
  world.faults.sms = 'down';
  await queue(patient, 'same');
  await queue(patient, 'same');
  await patient.call(api.updateMe, { body: { language: 'hy' } });
  world.faults.sms = null;
  await world.advance(2 * MINUTE_MS);
  await queue(patient, 'same');
  await world.settle();

  expect(received(patient)).toEqual([texts.hy.accountNotices.claimRefusedSms]);
});

test.each(['down', 'lose_reply'] as const)('an outage (%s) delays a message', async (fault) => {
  const patient = await world.patient();
  world.faults.sms = fault;
  await queue(patient);
  await world.advance(3 * MINUTE_MS);
  world.faults.sms = null;
  await world.advance(2 * MINUTE_MS);

  expect(received(patient)).toEqual([TEXT]);
});

test('a refused message is sent again, and one whose reply was lost is not', async () => {
  const [refused, unanswered] = [await world.patient(), await world.patient()];
  const { send } = context().sms;
  const spy = vi.spyOn(context().sms, 'send').mockRejectedValueOnce(new SmsRefused(503));
  await queue(refused);
  await world.advance(MINUTE_MS);
  spy.mockImplementationOnce(async (...sms) => {
    world.faults.sms = 'lose_reply';
    await send(...sms).finally(() => (world.faults.sms = null));
  });
  await queue(unanswered);
  await world.advance(2 * MINUTE_MS);
  spy.mockRestore();

  expect([received(refused), received(unanswered)]).toEqual([[TEXT], [TEXT]]);
});

test('a message is dropped once it has expired, or is no longer true', async () => {
  const patient = await world.patient();
  world.faults.sms = 'down';
  await queue(patient);
  await world.advance(HOUR_MS);
  world.faults.sms = null;
  await world.advance(2 * MINUTE_MS);
  const [row] = await world.db
    .select()
    .from(smsOutbox)
    .where(eq(smsOutbox.userId, patient.user.id));
  const live = { ...row!, ...message(), once: null };

  await sendQueuedSms(context(), live, async () => false);
  expect(received(patient)).toEqual([]);
  await sendQueuedSms(context(), live, async () => true);
  expect(received(patient)).toEqual([TEXT]);
});

test('a number that has left the record is not texted, but in an outage the copy serves', async () => {
  const [moved, unchanged] = [await world.patient(), await world.patient()];
  await world.national.setPhone(moved.personId, null);
  await world.advance(6 * MINUTE_MS);
  await queue(moved);
  await world.settle();
  world.faults.ehealth = 'down';
  await queue(unchanged);
  await world.settle();

  expect([received(moved), received(unchanged)]).toEqual([[], [TEXT]]);
});

test('a message about a person reaches them and those who are still their guardians', async () => {
  const [ward, guardian, former] = [
    await world.patient(),
    await world.patient(),
    await world.patient(),
  ];
  for (const one of [guardian, former]) await world.national.associate(one, ward.personId, 'ward');
  await world.advance(6 * MINUTE_MS);
  for (const one of [guardian, former]) await one.call(api.getMe);
  await world.national.endAssociation(former, ward.personId);
  await world.advance(6 * MINUTE_MS);
  await context().transact((tx) => accountSms.toPerson(tx, ward.personId, message()));
  await world.settle();

  expect([ward, guardian, former].map(received)).toEqual([[TEXT], [TEXT], []]);
});

test('a guardian with an old copy is texted while the national system hangs', async () => {
  const [ward, guardian] = [await world.patient(), await world.patient()];
  await world.national.associate(guardian, ward.personId, 'ward');
  await world.advance(6 * MINUTE_MS);
  await guardian.call(api.getMe);
  await world.advance(2 * DAY_MS);
  let giveUp;
  const hanging = new Promise<never>((_resolve, reject) => (giveUp = reject));
  const readPerson = vi.spyOn(context().ehealth, 'readPerson').mockReturnValue(hanging);
  onTestFinished(() => {
    readPerson.mockRestore();
    giveUp(new Outage('ehealth', 'no answer'));
  });
  await context().transact((tx) => accountSms.toPerson(tx, ward.personId, message()));

  await expect.poll(() => received(guardian), { timeout: 15_000 }).toEqual([TEXT]);
});

test('a deletion request stops messages, and the erasure removes them', async () => {
  const patient = await world.patient();
  await patient.call(api.requestDeletion);
  const lasting = { key, expiresAt: after(Date.now(), 1000 * HOUR_MS) } as const;
  await context().transact((tx) => accountSms.toUser(tx, patient.user.id, lasting));
  await world.advance(15 * 24 * HOUR_MS);

  expect(received(patient)).toEqual([]);
  expect(await everyRow(world)).not.toContain(patient.user.id);
});

test('no text message names a doctor, a specialty, a clinic or a dependant', () => {
  const values = Object.values(texts)
    .flatMap((language) => Object.values(language).flatMap((group) => Object.entries(group)))
    .filter(([name]) => name.endsWith('Sms'))
    .flatMap(([, text]) => [...String(text).matchAll(/{{(\w+)/g)].map(([, value]) => value));

  expect(values).toContain('code');
  expect(
    values.filter((name) => /doctor|specialt|facility|clinic|patient|name/i.test(name!)),
  ).toEqual([]);
});
