import { screen } from 'expo-router/testing-library';
import { live, renderApp } from '@/testing/app';
import { doctorMe, unidentifiedMe } from '@/testing/people';

test('patient', async () => {
  await renderApp('/bookings');
  expect(screen).toHavePathname('/bookings');
  expect(live.isOpen()).toBe(true);
});
test('doctor', async () => {
  await renderApp('/bookings', { me: doctorMe });
  expect(screen).toHavePathname('/doctor');
});
test('unidentified', async () => {
  await renderApp('/bookings', { me: unidentifiedMe });
  expect(screen).toHavePathname('/identification');
});
test('nobody', async () => {
  await renderApp('/bookings', { me: null });
  expect(screen).toHavePathname('/intro');
});
