import { api } from '@portal/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { refuse, renderApp, restartApp, server, settle } from '@/testing/app';
import { davit, guardianMe } from '@/testing/people';
import { consultation } from '@/testing/visits';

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

test('a new chat says that the visit is booked, unless it is blocked', async () => {
  server.on(api.readVisit, consultation);
  await openChat();
  expect(screen.getByText('The visit is booked')).toBeOnTheScreen();
  server.on(api.readVisit, { ...consultation, blocked: true });
  await restartApp('/visits/visit/complaint');
  expect(screen.queryByText('The visit is booked')).toBeNull();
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
  ['Headache in the evenings', ['R51']],
  ['A rash on both arms', []],
])('rewritten as "%s", a complaint keeps only the terms that still fit', async (text, icdCodes) => {
  await openChat(saved);
  server.on(api.suggestTerms, ({ body }) => ({
    terms: [/rash/.test(body.text) ? { code: 'R21', name: 'Rash' } : headache],
  }));
  await press(`Change the answer: ${answers.text}`);
  fireEvent.changeText(screen.getByLabelText('In your own words'), text);
  await press('Next');
  await press('Save to the visit');
  expect(server.calls(api.saveComplaint)).toMatchObject([{ body: { text, icdCodes } }]);
});

test('the emergency line is there before anything is typed, with a child’s signs for a child', async () => {
  await openChat();
  expect(screen.getByText(/^Chest pain, trouble breathing/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ambulance: 103' })).toBeOnTheScreen();

  server.on(api.getMe, guardianMe);
  server.on(api.readVisit, { ...consultation, personId: davit.id });
  await restartApp('/visits/visit/complaint');
  expect(screen.getByText(/^Is the child hard to wake/)).toBeOnTheScreen();
});

test('a guardian who may not see records is led to the visit, not to an error', async () => {
  server.on(api.readComplaint, refuse('records_closed'));
  server.on(api.readVisit, { ...consultation, personId: davit.id, canDescribeComplaint: false });
  const me = { ...guardianMe, associations: [{ relation: 'other' as const, person: davit }] };
  await renderApp('/visits/visit/complaint', { me });
  expect(screen).toHavePathname('/visits/visit');
  expect(screen.queryByText('This could not be loaded')).toBeNull();
});
