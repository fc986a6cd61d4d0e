import { api, type OwnProblem } from '@portal/contract';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { live, refuse, renderApp, restartApp, server, setOnline, settle } from '@/testing/app';
import { NOW } from '@/testing/people';
import { consultation } from '@/testing/visits';

const contacts = { supportPhone: '+37410000000', privacyUrl: null, emergencyNumber: '103' };
const problem = { id: 'problem-1', sentAt: NOW, closedAt: null, refunded: false };

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle(1000);
}

const field = () => screen.getByLabelText('What went wrong?');

test('the support number can be called before sign-in', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  server.on(api.readHelp, contacts);
  await renderApp('/sign-in', { me: null });
  await press('Help');
  expect(screen.queryByText('Privacy notice')).toBeNull();
  await press(/Call support/);
  expect(openURL).toHaveBeenCalledWith('tel:+37410000000');
});

test('a patient has the support number without a connection', async () => {
  server.on(api.readHelp, contacts);
  await renderApp('/profile');
  await setOnline(false);
  await restartApp('/profile');
  await press('Help');
  expect(screen.getByText('+374 10 000000')).toBeOnTheScreen();
});

test('a problem’s text outlives a closed sheet, a lost connection and a failed send', async () => {
  let own: OwnProblem = { problem: null, canSend: true };
  server.on(api.readVisit, { ...consultation, status: 'completed' });
  server.on(api.readVisitProblem, () => own);
  server.on(api.sendVisitProblem, refuse('internal'));
  await renderApp('/visits/visit-1');
  await press('Report a problem');
  await press('Send to support');
  expect(screen.getByText('This cannot be empty.')).toBeOnTheScreen();
  fireEvent.changeText(field(), 'a'.repeat(1200));
  expect(screen.getByText(/1200 characters/)).toBeOnTheScreen();

  fireEvent.changeText(field(), 'Nobody called.');
  await press('Close');
  await press('Report a problem');
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Send to support' })).toBeDisabled();
  await setOnline(true);
  await press('Send to support');
  expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();

  server.on(api.sendVisitProblem, () => (own = { problem, canSend: false }).problem);
  await press('Send to support');
  expect(server.calls(api.sendVisitProblem).at(-1)?.body).toEqual({ text: 'Nobody called.' });
  await press('Done');
  own = { problem: { ...problem, closedAt: NOW, refunded: true }, canSend: false };
  await live.emit({ kind: 'notification', id: 'notice' });
  expect(screen.getByText('Support has closed your report with a refund')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Report a problem' })).toBeNull();
});
