import { api, MINUTE_MS } from '@portal/contract';
import { useWorld, type TestPatient } from '@portal/sandbox/testing/world';
import { expect, test } from 'vitest';
import { notifyPerson, type Notice } from './notify';

const world = useWorld();

const reminder: Notice = {
  kind: 'reminder',
  key: 'visitNotices.dayBefore',
  params: { doctor: 'Dr {{x}} $t(errors.busy)', start: '2027-05-09T20:30:00.000Z' },
  targetRoute: '/bookings',
};

function notify({ personId }: { personId: string }, notice = reminder) {
  return world.demo.portal.context.transact((tx) => notifyPerson(tx, personId, notice));
}

const unread = async (patient: TestPatient) => (await patient.call(api.countUnread)).count;

test('a notice is worded when read, in Yerevan time, and its values stay text', async () => {
  const patient = await world.patient({ firstName: 'Ani', lastName: 'O’Neil' });
  await notify(patient);
  const read = async (language: string) =>
    (await patient.call(api.listNotifications, { headers: { 'accept-language': language } }))
      .items[0].body;
  expect(await read('en')).toBe(
    'Ani O’Neil has a visit with Dr {{x}} $t(errors.busy) on 10 May, 00:30.',
  );
  expect(await read('hy')).toContain('10 մայիսի');
});

test('pages hold each notice once, and reading lowers the count', async () => {
  const patient = await world.patient();
  for (let sent = 0; sent < 5; sent++) await notify(patient);
  const first = await patient.call(api.listNotifications, { query: { limit: 3 } });
  const second = await patient.call(api.listNotifications, {
    query: { limit: 3, cursor: first.next! },
  });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(5);
  expect(second.next).toBeNull();

  await patient.call(api.markRead, { params: first.items[0] });
  expect(await unread(patient)).toBe(4);
  await patient.call(api.markAllRead);
  expect(await unread(patient)).toBe(0);
});

test('a notice marked once is sent once', async () => {
  const patient = await world.patient();
  await notify(patient, { ...reminder, once: 'same' });
  await notify(patient, { ...reminder, once: 'same' });
  expect(await unread(patient)).toBe(1);
});

test('guardians hear of a ward, but an `other` nothing of consents', async () => {
  const [person, guardian, other] = [
    await world.patient(),
    await world.patient(),
    await world.patient(),
  ];
  await world.national.associate(guardian, person.personId, 'ward');
  await world.national.associate(other, person.personId, 'other');
  await world.advance(6 * MINUTE_MS);
  await Promise.all([guardian.call(api.getMe), other.call(api.getMe)]);
  await notify(person);
  await notify(person, { ...reminder, kind: 'consent' });
  expect([await unread(person), await unread(guardian), await unread(other)]).toEqual([2, 2, 1]);
});
