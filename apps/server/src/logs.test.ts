import { api } from '@portal/contract';
import { lastCode } from '@portal/sandbox/signed-in-client';
import { COMPLAINT, runMainJob } from '@portal/sandbox/testing/main-job';
import { useWorld } from '@portal/sandbox/testing/world';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { cards } from './db/tables';

const world = useWorld();

test('the logs of the main job, and of its failures, hold nothing personal or secret', async () => {
  const patient = await world.patient({
    withHistory: true,
    firstName: 'Zabel',
    lastName: 'Yesayan',
  });
  const doctor = await world.doctor({ firstName: 'Mkhitar', lastName: 'Heratsi' });
  const { visit, invoice, card } = await runMainJob(world, patient, doctor);
  const { phone, nationalId, birthDate } = patient;
  const params = { id: visit.id };
  expect(invoice.status).toBe('paid');
  expect((await doctor.send(api.getRecord, { params })).body.message).toBe('No access');
  await patient.call(api.listProviders, { query: { serviceType: 'consultation', q: 'Heratsi' } });

  // A failed call's error quotes its address or its query's values, so each kind is provoked.
  Object.assign(world.faults, { sms: 'down', ehealth: 'down', bank: 'down' });
  await patient.send(api.sendCode, { body: { phone } });
  await patient.send(api.identify, { body: { nationalId, birthDate } });
  await patient.call(api.cancelVisit, { params });
  await world.settle();
  await world.db.execute(sql`alter table users add constraint broken check (false) not valid`);
  const broken = await patient.send(api.updateMe, { body: { pushToken: 'push-token-1' } });
  expect(broken.status).toBe(500);

  const { bank, ehealth, sms, secret } = world.demo.portal.context.settings;
  const [saved] = await world.db.select().from(cards);
  const secrets = [
    ...[patient, doctor].flatMap((someone) => [
      someone.phone.slice(4),
      someone.nationalId,
      someone.birthDate,
      ...someone.name.split(' ').slice(-2),
      someone.accessToken!,
      someone.refreshToken!,
    ]),
    ...[patient.personId, COMPLAINT.text, 'enicillin', card.mask, saved!.token, 'push-token-1'],
    ...[bank.password, bank.bindingUserName, bank.bindingPassword, sms.password],
    ...[ehealth.clientSecret, secret],
  ];
  const logs = world.logLines.join('');
  for (const seen of ['/api/visits/:id/record', '"sms"', '"ehealth"', '"bank"', '"broken"']) {
    expect(logs).toContain(seen);
  }
  expect(secrets.filter((value) => logs.includes(value))).toEqual([]);
  for (const someone of [patient, doctor]) {
    expect(logs).not.toMatch(new RegExp(`\\b${lastCode(world.sms, someone.phone)}\\b`));
  }
});
