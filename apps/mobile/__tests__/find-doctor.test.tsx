import { after, api, dayOf, HOUR_MS, PAEDIATRICS } from '@portal/contract';
import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp, server, settle } from '@/testing/app';
import { davit, guardianMe, NOW } from '@/testing/people';

const clinic = { id: 'gyumri', name: 'Gyumri Clinic', city: 'Gyumri', address: '3 Walnut Street' };
const centre = { id: 'heart', name: 'Heart Centre', city: 'Yerevan', address: '21 Fig Avenue' };

const slotIn = (hours: number, providerId: string) =>
  ({
    id: `${providerId}-${hours}`,
    providerId,
    start: after(NOW, hours * HOUR_MS).toISOString(),
    end: after(NOW, (hours + 0.5) * HOUR_MS).toISOString(),
    serviceType: 'consultation',
    price: 5000,
    free: true,
  }) as const;

const provider = (name: string, specialtyCode: string, hours: number) => ({
  id: name,
  name: `Dr ${name}`,
  specialty: '',
  specialtyCode,
  facilityId: clinic.id,
  facility: clinic,
  languages: ['Armenian', 'Russian'],
  serviceType: 'consultation' as const,
  service: null,
  price: 5000,
  slots: [slotIn(hours, name)],
  firstCancellable: null,
});

const cardiologist = provider('Petrosyan', '394579002', 1);
const paediatrician = provider('Voskanyan', PAEDIATRICS, 9);
const pageOf = <Item,>(items: Item[]) => ({ items, next: null });
const LIST = '/providers?serviceType=consultation';
const pill = (name: string) => screen.getByRole('radio', { name });

beforeEach(() => {
  server.on(api.listProviders, ({ query }) => {
    if (query.q) return pageOf(query.specialty ? [] : [cardiologist]);
    if (query.specialty) return pageOf([paediatrician]);
    return pageOf(query.forChild ? [paediatrician, cardiologist] : [cardiologist, paediatrician]);
  });
  const specialties = [cardiologist, paediatrician].map((it) => ({ ...it, key: it.specialtyCode }));
  server.on(api.listSpecialties, pageOf(specialties));
});

test('Home’s earliest time is a children’s doctor’s under a child’s profile', async () => {
  await renderApp('/', { me: guardianMe });
  expect(screen.getByText('Earliest today, 11:00')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: new RegExp(davit.firstName) }));
  await settle();
  expect(screen.getByText('Earliest today, 19:00')).toBeOnTheScreen();
});

test('a child’s list opens on paediatrics, and leaves it for a search that asks for another', async () => {
  await renderApp(`${LIST}&personId=${davit.id}`, { me: guardianMe });
  await settle();
  expect(pill('Paediatrics')).toBeChecked();
  expect(screen.getByText(/Armenian, Russian/)).toBeOnTheScreen();
  expect(screen.queryByText('Dr Petrosyan')).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Doctor, specialty or symptom'), 'cardiologist');
  await settle(1000);
  await settle();
  expect(pill('All')).toBeChecked();
  expect(screen.getByText('Dr Petrosyan')).toBeOnTheScreen();
});

test.each([
  [1, false],
  [24, true],
])('with the first time %i hours ahead, “nobody is free today” is %s', async (hours, isSaid) => {
  server.on(api.listProviders, pageOf([provider('Petrosyan', '394579002', hours)]));
  await renderApp(LIST);

  const said = screen.queryByText(/Nobody here is free today.*tomorrow, 10:00.*call 103/);
  expect(said !== null).toBe(isSaid);
  expect(screen.getByText('Ambulance: 103')).toBeOnTheScreen();
});

test('a doctor’s page gives the address, languages and qualification, one clinic at a time', async () => {
  const slot = slotIn(26, cardiologist.id);
  server.on(api.readProvider, ({ query }) => ({
    ...cardiologist,
    facility: query.facilityId === centre.id ? centre : clinic,
    facilities: [clinic, centre],
    qualifications: ['Doctor of Medicine'],
    days: [dayOf(slot.start)],
  }));
  server.on(api.listSlots, pageOf([slot]));
  const askedFor = () => server.calls(api.listSlots).map(({ query }) => query.facilityId);

  await renderApp('/providers/Petrosyan?serviceType=consultation');
  await settle();
  for (const line of [
    '3 Walnut Street, Gyumri',
    'Speaks Armenian, Russian',
    'Doctor of Medicine',
  ]) {
    expect(screen.getByText(line)).toBeOnTheScreen();
  }
  expect(askedFor()).toEqual([clinic.id]);

  fireEvent.press(pill('Heart Centre'));
  await settle();
  expect(screen.getByText('21 Fig Avenue, Yerevan')).toBeOnTheScreen();
  expect(askedFor()).toEqual([clinic.id, centre.id]);
});
