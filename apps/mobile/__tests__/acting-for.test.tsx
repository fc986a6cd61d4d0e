import { api } from '@portal/contract';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Modal } from '@/components/ui';
import { renderApp, server, settle } from '@/testing/app';
import { anahit, davit, guardianMe } from '@/testing/people';
import { consultation } from '@/testing/visits';

const childsVisit = { ...consultation, personId: davit.id };
const consentsAskedFor = () => server.calls(api.listConsents).at(-1).query.personId;

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function open(href) {
  act(() => router.push(href));
  await settle();
}

test('screens opened from a child’s visit act for the child, and the tabs keep their profile', async () => {
  server.on(api.readVisit, childsVisit);
  await renderApp('/', { me: guardianMe });
  await open('/visits/visit-1');
  expect(screen.getByText('For Davit Sargsyan')).toBeOnTheScreen();
  await open('/consents');
  expect(consentsAskedFor()).toBe(davit.id);
  expect(screen.getByText('For Davit Sargsyan')).toBeOnTheScreen();
  expect(screen).toHaveSearchParams({ personId: davit.id });

  await press('Back');
  await press('Back');
  expect(screen.getByRole('radio', { name: 'Me' })).toBeChecked();
  await open('/consents');
  expect(consentsAskedFor()).toBe(anahit.id);
  expect(screen.queryByText('For Davit Sargsyan')).toBeNull();
});

test('the parent’s own visit acts for the parent under the child’s profile', async () => {
  server.on(api.readVisit, consultation);
  await renderApp('/', { me: guardianMe });
  await press(/Davit/, 'radio');
  await open('/visits/visit-1');
  await open('/consents');
  expect(consentsAskedFor()).toBe(anahit.id);
  expect(screen.queryByText('For Davit Sargsyan')).toBeNull();
});

test('the sheet that cancels a child’s visit names the child once', async () => {
  const patient = { ...consultation.patient, name: 'Davit Sargsyan' };
  server.on(api.readVisit, { ...childsVisit, patient });
  await renderApp('/visits/visit-1', { me: guardianMe });
  await press('Cancel visit');
  expect(within(screen.UNSAFE_getByType(Modal)).getAllByText(/Davit Sargsyan/)).toHaveLength(1);
});

test('an address that names a stranger acts for nobody', async () => {
  await renderApp('/consents?personId=person-stranger', { me: guardianMe });
  expect(screen.getByText('You cannot act for this person now')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Grant/ })).toBeNull();
});
