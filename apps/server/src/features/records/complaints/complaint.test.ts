import { api } from '@portal/contract';
import { useWorld } from '@portal/sandbox/testing/world';
import { expect, test } from 'vitest';

const world = useWorld();
const answers = {
  text: 'Headache in the mornings',
  durationDays: 5,
  severity: 7,
  icdCodes: ['R51'],
};

async function bookedVisit() {
  const [patient, doctor] = [await world.patient(), await world.doctor()];
  const slotId = await world.slot({ doctorId: doctor.doctorId, price: 0 });
  const { id } = await patient.call(api.bookVisit, { body: { slotId } });
  return { patient, doctor, params: { id } };
}

test('the doctor reads the latest answers, with terms in their own language', async () => {
  const { patient, doctor, params } = await bookedVisit();
  expect(await patient.call(api.readComplaint, { params })).toEqual({ complaint: null });
  const first = await patient.call(api.saveComplaint, {
    params,
    body: { ...answers, severity: 3 },
  });
  await patient.call(api.saveComplaint, { params, body: answers });

  const record = await doctor.call(api.getRecord, { params, headers: { 'accept-language': 'ru' } });
  expect(record.complaint).toEqual({
    ...answers,
    id: first.id,
    visitId: params.id,
    terms: [{ code: 'R51', name: 'Головная боль' }],
  });
});

test('text stays text, without what cannot be stored', async () => {
  const { patient, params } = await bookedVisit();
  const text = ` <b>"O'Neil"</b> {{x}} 100%\r\nգլուխ\u0000 😷\ud800 `;
  const saved = await patient.call(api.saveComplaint, { params, body: { ...answers, text } });
  expect(saved.text).toBe(`<b>"O'Neil"</b> {{x}} 100%\nգլուխ 😷`);
});

test.each([
  ['severity', { severity: 11 }],
  ['severity', { severity: 0 }],
  ['durationDays', { durationDays: -1 }],
  ['text', { text: '   ' }],
  ['text', { text: 'a'.repeat(2001) }],
  ['icdCodes', { icdCodes: ['headache'] }],
])('a bad %s is refused by name', async (field, change) => {
  const { patient, params } = await bookedVisit();
  const answer = await patient.send(api.saveComplaint, { params, body: { ...answers, ...change } });
  expect(answer).toMatchObject({ status: 400, body: { field } });
});

test('a cancelled visit keeps its complaint and takes no new one', async () => {
  const { patient, params } = await bookedVisit();
  await patient.call(api.saveComplaint, { params, body: answers });
  await patient.call(api.cancelVisit, { params });
  const answer = await patient.send(api.saveComplaint, {
    params,
    body: { ...answers, severity: 1 },
  });
  expect(answer.body.code).toBe('visit_closed');
  expect((await patient.call(api.readComplaint, { params })).complaint?.severity).toBe(7);
});

test('suggestions are named in the caller’s language, whatever the text’s', async () => {
  const patient = await world.patient();
  const request = { body: { text: 'кашель' }, headers: { 'accept-language': 'hy' } };
  expect(await patient.call(api.suggestTerms, request)).toEqual({
    terms: [{ code: 'R05', name: 'Հազ' }],
  });
});
