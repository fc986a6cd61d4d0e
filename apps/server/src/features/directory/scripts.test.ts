import { api, type Language } from '@portal/contract';
import { useWorld, type TestDoctor, type TestPatient } from '@portal/sandbox/testing/world';
import { beforeAll, expect, test } from 'vitest';
import { readRecord } from '@portal/sandbox/testing/consenting';

const world = useWorld();
const inLanguage = (language: Language) => ({ headers: { 'accept-language': language } });
const translation = (lang: string, content: string) => ({
  url: 'http://hl7.org/fhir/StructureDefinition/translation',
  extension: [
    { url: 'lang', valueCode: lang },
    { url: 'content', valueString: content },
  ],
});

let doctor: TestDoctor;
let patient: TestPatient;

beforeAll(async () => {
  [doctor, patient] = [await world.doctor(), await world.patient()];
  await world.national.put({
    resourceType: 'Organization',
    id: doctor.facilityId,
    name: 'Լոռու կլինիկա',
    _name: { extension: [translation('fr', 'Clinique du Lori'), translation('en', 'Lori Clinic')] },
    alias: ['Former Hospital', 'Клиника Лори'],
    address: [
      { use: 'work', line: ['Գետի փողոց 1'], city: 'Սպիտակ' },
      { use: 'billing', line: ['PO Box 7'], city: 'Yerevan' },
      { use: 'work', line: ['1 River Street'], city: 'Spitak' },
    ],
  } as never);
  await world.national.updateDoctor(doctor.doctorId, {
    name: [
      { use: 'maiden', text: 'Анна Старая' },
      { use: 'official', text: 'Աննա Նորյան' },
      { text: 'Anna Noryan' },
    ],
    communication: [{ coding: [{ system: 'urn:ietf:bcp:47', code: 'hy-AM' }] }, { text: 'Sign' }],
    qualification: [
      { code: { text: 'MD' } },
      { code: { text: 'Lapsed' }, period: { end: '2020' } },
    ],
  });
  await world.sync();
});

test.each([
  [
    'en',
    'Anna Noryan',
    { name: 'Lori Clinic', city: 'Spitak', address: '1 River Street' },
    'Armenian',
  ],
  ['hy', 'Աննա Նորյան', { name: 'Լոռու կլինիկա', city: 'Սպիտակ' }, 'հայերեն'],
  ['ru', 'Աննա Նորյան', { name: 'Клиника Лори', city: 'Սպիտակ' }, 'армянский'],
] as const)(
  'a doctor’s page in %s has each name in that script where it is recorded',
  async (language, name, facility, spoken) => {
    const request = { params: { id: doctor.doctorId }, ...inLanguage(language) };
    expect(await patient.call(api.readProvider, request)).toMatchObject({
      name,
      facility,
      languages: [spoken, 'Sign'],
      qualifications: ['MD'],
    });
  },
);

test('no reply to an English reader has the doctor’s or the clinic’s Armenian name', async () => {
  const slotId = await world.slot({ doctorId: doctor.doctorId, serviceType: 'lab' });
  const terms = await patient.call(api.readBookingTerms, { query: { slotId } });
  const visit = await patient.call(api.bookVisit, { body: { slotId } });
  const ofVisit = { params: { id: visit.id } };
  await patient.call(api.setConsent, {
    body: { granteeType: 'facility', granteeId: doctor.facilityId, granted: true },
  });
  await readRecord(doctor, visit);
  await world.slot({ doctorId: doctor.doctorId });
  await world.advanceTo(new Date(visit.reminders[0]!));
  const reader = await world.signIn(patient.phone);

  const replies = {
    terms,
    visit,
    providers: await reader.call(api.listProviders, { query: { q: 'noryan' } }),
    visits: await reader.call(api.listVisits, { query: {} }),
    calendar: await reader.call(api.readCalendarFile, ofVisit),
    invoices: await reader.call(api.listInvoices, { query: {} }),
    consents: await reader.call(api.listConsents),
    grantees: await reader.call(api.searchGrantees, { query: {} }),
    log: await reader.call(api.listAccessLog, { query: {} }),
    notices: await reader.call(api.listNotifications, { query: {} }),
    doctor: await (await world.signIn(doctor.phone)).call(api.getMe),
  };

  for (const [name, reply] of Object.entries(replies)) {
    expect.soft(JSON.stringify(reply), name).toContain('Anna Noryan');
    expect.soft(JSON.stringify(reply), name).not.toMatch(/Նորյան|Լոռու|Սպիտակ/);
  }
});
