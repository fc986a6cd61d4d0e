import { api } from '@portal/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { showsDanger } from '@/components/patient/complaint/danger-signs';
import { refuse, renderApp, server, settle } from '@/testing/app';

const headache = { code: 'R51', name: 'Headache' };
const answers = {
  text: 'Headache in the mornings',
  durationDays: 5,
  severity: 7,
  icdCodes: ['R51'],
};
const saved = { ...answers, id: 'complaint', visitId: 'visit', terms: [headache] };

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function openChat(complaint: typeof saved | null = null) {
  server.on(api.readComplaint, { complaint });
  server.on(api.suggestTerms, { terms: [headache, { code: 'G43.9', name: 'Migraine' }] });
  server.on(api.saveComplaint, saved);
  await renderApp('/visits/visit/complaint');
}

test('check 10: the chat saves its three answers, and only the terms that were picked', async () => {
  await openChat();
  expect(screen.getByText(/Nobody reads this chat live/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('In your own words'), ` ${answers.text} `);
  await press('Next');
  await press('Headache', 'checkbox');
  fireEvent.changeText(screen.getByLabelText('Or the number of days'), '2 weeks');
  await press('Next');
  expect(screen.getByText(/Enter a whole number of days/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Or the number of days'), '5 days');
  await press('Next');
  await press('7 of 10');
  expect(screen.queryByRole('button', { name: 'Call 103' })).toBeNull();
  await press('Save to the visit');
  expect(server.calls(api.saveComplaint).map(({ body }) => body)).toEqual([answers]);
  expect(screen).toHavePathname('/visits/visit');
});

test('severity 9 offers the emergency call, and a failed save loses nothing', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openChat(saved);
  await press('Change the answer: 7 of 10');
  await press('9 of 10');
  await press('Call 103');
  expect(openURL).toHaveBeenCalledWith('tel:103');

  server.on(api.saveComplaint, () => refuse('busy'));
  await press('Save to the visit');
  expect(screen.getByText(/The service is busy/)).toBeOnTheScreen();
  expect(screen.getByText(answers.text)).toBeOnTheScreen();
});

test('typed text is not dropped without a question', async () => {
  await openChat();
  fireEvent.changeText(screen.getByLabelText('In your own words'), 'Cough');
  await press('Skip');
  await press('Keep answering');
  expect(screen.getByDisplayValue('Cough')).toBeOnTheScreen();
  await press('Skip');
  await press('Leave');
  expect(screen).toHavePathname('/visits/visit');
  expect(server.calls(api.saveComplaint)).toEqual([]);
});

test.each([
  'Sharp pain in my CHEST',
  'I can’t breathe',
  'his face is drooping',
  'the cut won’t stop bleeding',
  'I want to kill myself',
  'կրծքավանդակս ցավում է',
  'չեմ կարողանում շնչել',
  'հևոց ունեմ',
  'ինսուլտի նշաններ',
  'ուժեղ արյունահոսություն',
  'չեմ ուզում ապրել',
  'давит в груди',
  'тяжело дышать',
  'перекосило лицо',
  'кровь не останавливается',
  'не хочу жить',
])('"%s" is a danger sign', (text) => {
  expect(showsDanger(text, 1)).toBe(true);
});

test.each([
  'headache and heartburn',
  'blood pressure varies a lot',
  'գլուխս ցավում է',
  'болит горло',
])('"%s" is not', (text) => {
  expect(showsDanger(text, 8)).toBe(false);
});
