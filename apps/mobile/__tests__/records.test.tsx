import { api, type Certificate, type CovidTest } from '@portal/contract';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import QRCode from 'react-native-qrcode-svg';
import { Provider } from 'react-redux';
import { shareDocument } from '@/lib/share-document';
import { account } from '@/store/account';
import { refuse, renderApp, restartApp, server, setOnline, settle } from '@/testing/app';
import { anahit, davit, patientMe } from '@/testing/people';

jest.mock('@/lib/share-document', () => ({
  shareDocument: jest.fn(),
  forgetSharedFiles: jest.fn(),
}));

const certificate: Certificate = {
  personId: anahit.id,
  doses: [{ number: 3, date: '2021-10', vaccine: 'Spikevax', lot: 'A<1>', subpotent: false }],
  certId: 'URN:UVCI:01:AM:TEST',
  qrPayload: 'HC1:6BF  %20+ ',
  demo: false,
};
const test1: CovidTest = {
  id: 'test-1',
  personId: anahit.id,
  takenAt: '2023-11-13T20:30:00.000Z',
  type: 'pcr',
  result: 'inconclusive',
  lab: 'Masis',
};

beforeEach(() => server.on(api.getCertificate, certificate));

test('check 11: Cached certificate works offline', async () => {
  await renderApp('/profile');
  await setOnline(false);
  await restartApp('/records');
  const { value, quietZone } = screen.UNSAFE_getByType(QRCode).props;
  expect(value).toBe(certificate.qrPayload);
  expect(quietZone).toBeGreaterThan(0);
  expect(screen.getAllByText(/^Updated/)).not.toHaveLength(0);
});

test('an inconclusive test is shown as such, on its day in Yerevan', async () => {
  server.on(api.listCovidTests, { items: [test1], next: null });
  await renderApp('/records');
  expect(screen.getByText('Inconclusive')).toBeTruthy();
  expect(screen.getByText('14 November 2023 · Masis')).toBeTruthy();
  expect(screen.queryByText('Negative')).toBeNull();
});

test('doses without a certificate get no QR code and nothing to share', async () => {
  server.on(api.getCertificate, { ...certificate, certId: null, qrPayload: null });
  await renderApp('/records');
  expect(screen.getByText('10.2021 · Lot A<1>')).toBeTruthy();
  expect(screen.UNSAFE_queryByType(QRCode)).toBeNull();
  expect(screen.queryByText('Share as PDF')).toBeNull();
  expect(screen.getByText('No COVID tests found.')).toBeTruthy();
});

test('a failed load of the tests is not an empty list, and leaves the certificate', async () => {
  server.on(api.listCovidTests, refuse('ehealth_unavailable'));
  await renderApp('/records');
  expect(screen.queryByText('No COVID tests found.')).toBeNull();
  expect(screen.getByText('Could not be read')).toBeTruthy();
  expect(screen.getByText('Share as PDF')).toBeTruthy();
});

test('doses that could not be read are not "none", and can be tried again', async () => {
  server.on(api.getCertificate, refuse('ehealth_unavailable'));
  await renderApp('/records');
  expect(screen.getByText('Could not be read')).toBeTruthy();
  expect(screen.getByText(/^This does not mean that there are none\./)).toBeTruthy();
  expect(screen.queryByText('No vaccination certificate')).toBeNull();

  server.on(api.getCertificate, certificate);
  fireEvent.press(screen.getByText('Retry'));
  await settle();
  expect(screen.getByText('Share as PDF')).toBeTruthy();
});

test('the shared document keeps text as text, and a failure to share is shown', async () => {
  jest.mocked(shareDocument).mockRejectedValueOnce(new Error('no space'));
  await renderApp('/records');
  fireEvent.press(screen.getByText('Share as PDF'));
  await settle();
  expect(jest.mocked(shareDocument).mock.calls[0]![0].render()).toContain('A&lt;1&gt;');
  expect(screen.getByText(/could not be made/)).toBeTruthy();
});

test('a dose has its recorded number or none, on screen and in the PDF', async () => {
  const half = { number: null, date: '2022', vaccine: 'Sputnik V', lot: null, subpotent: true };
  server.on(api.getCertificate, { ...certificate, doses: [...certificate.doses, half] });
  await renderApp('/records');
  expect(screen.getByText('Dose 3 · Spikevax')).toBeTruthy();
  expect(screen.getByText('Dose · Sputnik V')).toBeTruthy();
  expect(screen.getByText('2022 · Not a full dose')).toBeTruthy();
  fireEvent.press(screen.getByText('Share as PDF'));
  await settle();
  const printed = jest.mocked(shareDocument).mock.lastCall![0].render();
  expect(printed.match(/Dose \d/g)).toEqual(['Dose 3']);
});

test('someone who may only book is told why the records are closed', async () => {
  const associations = [{ relation: 'other' as const, person: davit }];
  await renderApp('/records', { me: { ...patientMe, associations } });
  const store = screen.UNSAFE_getByType(Provider).props.store;
  act(() => void store.dispatch(account.actions.profileOpened(davit.id)));
  await settle();
  expect(screen.getByText('These records are closed to you')).toBeTruthy();
  expect(server.calls(api.getCertificate).map(({ query }) => query.personId)).not.toContain(
    davit.id,
  );
});
