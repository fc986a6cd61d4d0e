import { api, PAEDIATRICS, type RequestOf } from '@portal/contract';
import { useWorld, type TestPatient } from '@portal/sandbox/testing/world';
import { beforeAll, describe, expect, test } from 'vitest';
import { DEVELOPMENT, LATER_BATCHES, type Search } from './testing/searches';

const world = useWorld({ demoPeople: true });
let patient: TestPatient;
beforeAll(async () => {
  patient = await world.patient();
});

type Query = RequestOf<typeof api.listProviders>['query'];
const providers = async (query: Query) => (await patient.call(api.listProviders, { query })).items;
const surnames = async (query: Query) =>
  (await providers(query)).map(({ name }) => name.split(' ').at(-1));
const specialties = async (query: Query) => [
  ...new Set((await providers(query)).map(({ specialty }) => specialty)),
];

async function pageByPage(query: Query) {
  const paged = [];
  let cursor: string | undefined;
  do {
    const page = await patient.call(api.listProviders, { query: { ...query, cursor } });
    paged.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return paged;
}

/** The demo's whole list fits on a real page, so the page here is as long as a phone's screen. */
async function missesOf(searches: Search[]) {
  const misses = [];
  for (const [q, surname, serviceType] of searches) {
    const found = await surnames({ q, serviceType, limit: 3 });
    if (!found.includes(surname)) misses.push(`${q}: ${found.join(', ') || 'nobody'}`);
  }
  return misses;
}

test.each([DEVELOPMENT, ...LATER_BATCHES].map((searches) => ({ searches })))(
  'every search of batch %# finds its doctor',
  async ({ searches }) => expect(await missesOf(searches)).toEqual([]),
);

test.each([
  ['педиатр в Ереване', ['Mkrtchyan']],
  ['մանկաբույժ Գյումրիում', ['Voskanyan']],
  ['book Aram Petrosain please', ['Petrosyan']],
  ['Aram Torosyan', []],
  ['dentist in Gyumri', []],
  ['nobody at all', []],
  ['(a+)+$ [qwertyuiop', []],
])('%j finds these doctors and no other', async (q, expected) => {
  expect(await surnames({ q })).toEqual(expected);
});

test('a search that finds doctors only by a word of its sentence can be paged', async () => {
  const paged = await pageByPage({ q: 'кто принимает в Ванадзоре', limit: 2 });
  expect(paged.length).toBeGreaterThan(2);
  expect(paged).toEqual(await providers({ q: 'Vanadzor' }));
});

test.each([
  ['ENT', ['Otolaryngology']],
  ['urologist', ['Urology']],
  ['neurologist', ['Neurology']],
  ['fever', ['Family medicine']],
  ['rash', ['Dermatology', 'Family medicine']],
  ['детский кардиолог', ['Cardiology', 'Paediatrics']],
  ['Yerevan Heart Centre', ['Cardiology', 'Pulmonology']],
  ['dentist', []],
])('%j finds these specialties and no other', async (q, expected) => {
  expect(await specialties({ q })).toEqual(expected);
});

test('a doctor’s name, in any script, finds that doctor alone', async () => {
  for (const language of ['en', 'hy', 'ru']) {
    const headers = { 'accept-language': language };
    const { items } = await patient.call(api.listProviders, { query: {}, headers });
    for (const { id, name } of items) {
      for (const q of [name, name.split(' ').at(-1)]) {
        expect(
          (await providers({ q })).map((it) => it.id),
          q,
        ).toEqual([id]);
      }
    }
  }
});

describe('for a child', () => {
  test('paediatricians come first, then family doctors, and pages lose nobody', async () => {
    const all = await providers({ forChild: true });
    expect((await specialties({ forChild: true })).slice(0, 2)).toEqual([
      'Paediatrics',
      'Family medicine',
    ]);
    expect(all.length).toBe((await providers({})).length);

    for (const limit of [1, 2, 3]) {
      expect(await pageByPage({ forChild: true, limit })).toEqual(all);
    }
  });

  test('a complaint leads to paediatrics, and a specialist who is asked for does not', async () => {
    expect(await specialties({ q: 'rash', forChild: true })).toEqual([
      'Paediatrics',
      'Dermatology',
      'Family medicine',
    ]);
    expect(await specialties({ q: 'dermatologist', forChild: true })).toEqual(['Dermatology']);
    expect(await specialties({ q: 'fever', forChild: true, specialty: PAEDIATRICS })).toEqual([
      'Paediatrics',
    ]);
  });
});

describe('a name that the national system has in one script', () => {
  // prettier-ignore
  const SPELLINGS: [recorded: string, ...typed: string[]][] = [
    ['Հակոբյան', 'Акопян', 'Hakobyan', 'Akopian', 'Hagopian', 'Акоп'],
    ['Ոսկանյան', 'Voskanyan', 'Voskan', 'Восканян', 'Oskanian'],
    ['Ղազարյան', 'Казарян', 'Ghazaryan', 'Kazarian', 'Газарян'],
    ['Հովհաննիսյան', 'Оганесян', 'Ованнисян', 'Hovhannisyan', 'Hovanesian'],
    ['Sargsyan', 'Саркисян', 'Саргсян', 'Սարգսյան', 'Sarkissian'],
    ['Арутюнян', 'Harutyunyan', 'Հարությունյան', 'Haroutiounian'],
    ['Khachatryan', 'Хачатурян', 'Hachatryan', 'Խաչատրյան'],
    ['Գևորգյան', 'Геворкян', 'Gevorgyan', 'Kevorkian'],
    ['Poghosyan', 'Погосян', 'Boghossian', 'Poxosyan'],
    ['Алексанян', 'Alexanyan', 'Ալեքսանյան'],
    ['Աղաջանյան', 'Агаджанян', 'Aghajanyan', 'Agadzhanyan'],
    ['Ծատուրյան', 'Цатурян', 'Tsaturyan', 'Caturyan'],
    ['Shahinyan', 'Шагинян', 'Շահինյան'],
    ['Մանուկյան', 'Manoukian', 'Манукян'],
    ['Հազարյան', 'Հազարյան', 'Азарян'],
  ];
  const serviceType = 'primary';

  async function add(lastName: string, hoursAhead: number) {
    const { doctorId } = await world.national.addDoctor({ firstName: 'Zzz', lastName });
    const start = new Date(Date.now() + hoursAhead * 3_600_000);
    await world.national.addSlot({ doctorId, serviceType, start });
  }

  beforeAll(async () => {
    for (const [recorded] of SPELLINGS) await add(recorded, 5);
    await add('Акопян', 50);
    await world.sync();
  });

  test.each(SPELLINGS)('%s is found by its usual spellings', async (recorded, ...typed) => {
    for (const q of typed) expect(await surnames({ q, serviceType }), q).toContain(recorded);
  });

  test('is found by a near miss among those who can be given access too', async () => {
    const { items } = await patient.call(api.searchGrantees, { query: { q: 'Саркисян' } });
    expect(items.map(({ name }) => name)).toEqual(['Dr Zzz Sargsyan']);
  });

  test('a near miss stands below an exact one, even with an earlier time', async () => {
    expect(await surnames({ q: 'Zzz Акопян', serviceType })).toEqual(['Акопян', 'Հակոբյան']);
    expect(await surnames({ q: 'Zzz Hakobyan', serviceType })).toEqual(['Հակոբյան', 'Акопян']);
  });
});

test('a specialty that is recorded only in words is understood too', async () => {
  const { doctorId } = await world.national.addDoctor({ specialty: 'Ревматолог' });
  await world.slot({ doctorId });
  expect((await providers({ q: 'rheumatologist' })).map(({ id }) => id)).toEqual([doctorId]);
});
