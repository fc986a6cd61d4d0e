import { api, EMPTY_SCOPE, USUAL_SCOPE, type Consent, type ServedRecord } from '@portal/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Modal } from '@/components/ui';
import { cacheStorage } from '@/lib/cache-storage';
import { STORED_NAME } from '@/store/persistence';
import { live, refuse, renderApp, server, setOnline, settle, TIMEOUT } from '@/testing/app';
import { anahit, davit, doctorMe, guardianMe, NOW, patientMe } from '@/testing/people';
import { capture } from '@/testing/screen-capture';
import { consultation } from '@/testing/visits';

const VISIT = { id: 'visit-1', start: '2027-01-07T11:00:00.000Z', doctorName: 'Aram Petrosyan' };

const implicit: Consent = {
  id: `${anahit.id}~doctor~doctor-aram`,
  personId: anahit.id,
  granteeType: 'doctor',
  granteeId: 'doctor-aram',
  granted: true,
  until: null,
  version: 0,
  name: 'Aram Petrosyan',
  specialty: 'Cardiology',
  specialtyCode: null,
  place: 'Heart Centre',
  access: true,
  reason: 'visit',
  lastDay: '2027-01-08',
  ...USUAL_SCOPE,
  entry: null,
  refusedElsewhereAt: null,
  implicit: true,
  changedAt: null,
  awaitsVisit: false,
  facilityName: null,
  exceptions: [],
  visits: [
    {
      ...VISIT,
      ...USUAL_SCOPE,
      end: '2027-01-07T11:30:00.000Z',
      allowed: true,
      allowedOnDay: true,
      hasSharing: false,
    },
  ],
  earlierVisits: [],
  onRevoke: { visits: [VISIT], doctors: [] },
};

const revoked: Consent = {
  ...implicit,
  granted: false,
  access: false,
  ...EMPTY_SCOPE,
  entry: { ...USUAL_SCOPE, live: false },
  implicit: false,
  reason: 'revoked',
  changedAt: NOW,
  version: 1,
};

const granted: Consent = {
  ...implicit,
  implicit: false,
  reason: 'granted',
  lastDay: null,
  entry: { ...USUAL_SCOPE, live: true },
  version: 2,
};

const record: ServedRecord = {
  diagnoses: [
    {
      name: 'Hypertension',
      code: 'I10',
      since: '2021-03',
      onsetAge: null,
      onsetText: null,
      recordedOn: null,
      suspected: false,
    },
  ],
  noKnownAllergies: [],
  withheld: [],
  unavailable: [],
  allergies: [],
  recentVisits: [],
  complaint: null,
  validForMs: 60_000,
};
const DIAGNOSIS = 'Hypertension, since 2021';

const list = (...items: Consent[]) => ({
  items,
  next: null,
  requests: [],
  everybodyRefusedAt: null,
});
const sent = () => server.calls(api.updateConsent).map(({ body }) => body);

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

describe('the patient', () => {
  async function openConsents(entry: Consent) {
    server.on(api.listConsents, list(entry));
    await renderApp('/consents');
  }

  test('check 9: a revocation names its visit, and shows only once the server has answered', async () => {
    await openConsents(implicit);
    expect(screen.getByText('Because of the visit on 7 January. Ends on 8 January.')).toBeVisible();
    await press('Revoke: Aram Petrosyan');
    expect(screen.getByText(/15:00.* · Aram Petrosyan/)).toBeVisible();
    expect(screen.getByText('Revoking does not cancel any visit.')).toBeVisible();

    server.on(api.updateConsent, refuse('busy'));
    await press('Revoke access');
    expect(screen.getByText(/The service is busy/)).toBeVisible();
    expect(screen.queryByText('Revoked')).toBeNull();

    server.on(api.updateConsent, revoked);
    server.on(api.listConsents, TIMEOUT);
    await press('Revoke access');
    expect(screen.getByText('Access was revoked on 6 January 2027.')).toBeVisible();
    expect(sent()).toEqual([{ granted: false }, { granted: false }]);
  });

  test.each([
    ['revoke', implicit, 'Revoke: Aram Petrosyan'],
    ['grant', revoked, 'Grant access…: Aram Petrosyan'],
  ])('the %s sheet names the child', async (_sheet, entry, button) => {
    server.on(api.listConsents, list({ ...entry, personId: davit.id }));
    await renderApp(`/consents?personId=${davit.id}`, { me: guardianMe });
    await press(button);
    const sheet = within(screen.UNSAFE_getByType(Modal));
    expect(sheet.getByText('For Davit Sargsyan')).toBeOnTheScreen();
  });

  test('a child’s doctors are not called the guardian’s own', async () => {
    server.on(api.searchGrantees, { items: [{ ...implicit, personId: davit.id, own: true }] });
    await renderApp(`/consents/grant?personId=${davit.id}`, { me: guardianMe });
    expect(screen.getByText(/^The patient’s doctors and clinics$/i)).toBeOnTheScreen();
  });

  test('granting again says that it grants and asks; presets count from the server’s day', async () => {
    server.on(api.getMe, { ...patientMe, now: '2027-01-30T20:30:00.000Z' });
    await openConsents(revoked);
    await press('Grant access…: Aram Petrosyan');
    expect(screen.getByText('This gives Aram Petrosyan access to the record.')).toBeVisible();
    expect(sent()).toEqual([]);
    await press('In 1 month', 'radio');
    await press('Allow');
    expect(sent()).toEqual([{ granted: true, until: '2027-02-28', version: 1, ...USUAL_SCOPE }]);
  });

  test('a grant whose reply is lost closes its sheet, and "Saved." never changes its words', async () => {
    await openConsents(revoked);
    await press('Grant access…: Aram Petrosyan');
    await press('No end date', 'radio');
    server.on(api.updateConsent, TIMEOUT);
    server.on(api.listConsents, list(granted));
    await press('Allow');
    await settle(30_000);
    expect(screen.getByText('Saved. Aram Petrosyan has access.')).toBeVisible();
    expect(screen.queryByText('Access ends')).toBeNull();

    server.on(
      api.listConsents,
      list({ ...granted, access: false, reason: 'expired', until: '2027-01-05' }),
    );
    await live.emit({ kind: 'consent', id: anahit.id });
    expect(screen.queryByText(/^Saved/)).toBeNull();
  });

  test('a grant says that it replaces a visit’s sharing, unless it only narrows', async () => {
    await openConsents({ ...granted, visits: [{ ...implicit.visits[0]!, hasSharing: true }] });
    await press('Choose parts: Aram Petrosyan');
    expect(screen.getByText(/replaces what was chosen for the visit on 7 January/)).toBeVisible();
    fireEvent.press(screen.getByRole('switch', { name: /^Allergies/ }));
    expect(screen.queryByText(/replaces what was chosen/)).toBeNull();
    expect(screen.getByText(/may prescribe something harmful/)).toBeVisible();
    await press('Save');
    expect(sent()).toMatchObject([
      { parts: ['diagnoses', 'recentVisits', 'complaint'], until: null },
    ]);
  });

  test('a typed date is checked, and survives a look at the preview', async () => {
    server.on(api.previewRecord, record);
    await openConsents(implicit);
    await press('Set end date: Aram Petrosyan');
    await press('Pick a date', 'radio');
    fireEvent.changeText(screen.getByLabelText('Last day of access'), 'soon');
    await press('Save');
    expect(screen.getByText('Enter day, month and year, such as 06.02.2027.')).toBeVisible();
    fireEvent.changeText(screen.getByLabelText('Last day of access'), '30.6.27');
    await press('Save');
    expect(screen.getByText('Write the year with four digits.')).toBeVisible();

    fireEvent.changeText(screen.getByLabelText('Last day of access'), '30/6/2027');
    fireEvent.press(screen.getAllByText('See what they see').at(-1)!);
    await settle();
    expect(screen.getByText(DIAGNOSIS)).toBeVisible();
    fireEvent.press(screen.getByText('Back'));
    await press('Allow');
    expect(sent()).toMatchObject([{ granted: true, until: '2027-06-30', version: 0 }]);
  });

  test('a grant does not pass over a revocation made while its sheet was open', async () => {
    await openConsents(implicit);
    await press('Set end date: Aram Petrosyan');
    server.on(api.listConsents, list(revoked));
    await live.emit({ kind: 'consent', id: anahit.id });
    server.on(api.updateConsent, refuse('consent_stale'));
    await press('Allow');
    expect(screen.getByText('Now: Access was revoked on 6 January 2027.')).toBeVisible();
    await press('Allow');
    expect(sent()).toMatchObject([{ version: 0 }, { version: 1 }]);
  });

  test('a report about a line of Activity keeps its text when the sheet is closed', async () => {
    const { name, granteeType, granteeId } = implicit;
    const who = { actorName: name, granteeName: name, granteeType, granteeId, facilityName: null };
    const read = { id: 'line-1', kind: 'read', at: NOW, lastAt: NOW, count: 1, until: null };
    const line = { ...read, ...who, ...USUAL_SCOPE, byCaller: false };
    server.on(api.listAccessLog, { items: [line], next: null });
    server.on(api.readConsent, implicit);
    await renderApp('/consents/activity');
    await press(/^I don’t recognise this/);
    await press('Only report it');
    fireEvent.changeText(screen.getByLabelText('What went wrong?'), 'I never met him.');
    await press('Close');
    await press(/^I don’t recognise this/);
    await press('Only report it');
    expect(screen.getByDisplayValue('I never met him.')).toBeOnTheScreen();
  });

  test('with large text, only the private entries are called private', async () => {
    const entry = { kind: 'diagnosis', date: '2021', facility: null, suspected: false };
    const common = { ...entry, resolved: false, linkedVisits: 0, fixedBy: null };
    const items = [
      { ...common, id: 'shown', name: 'Hypertension', private: false },
      { ...common, id: 'hidden', name: 'Depression', private: true },
    ];
    server.on(api.listPrivateEntries, { items });
    // Jest's window has text at 200%.
    await renderApp('/consents/private');
    expect(screen.queryByText(/^Private$/i)).toBeNull();
    expect(screen.getByText('Since 2021')).toBeVisible();
    expect(screen.getByText('Private · Since 2021')).toBeVisible();
  });

  test('offline, the list stays and no change can be made', async () => {
    await openConsents(implicit);
    await setOnline(false);
    for (const name of ['Revoke: Aram Petrosyan', 'Set end date: Aram Petrosyan', 'Grant access']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  test('a failed load is not shown as nobody having access', async () => {
    server.on(api.listConsents, refuse('internal'));
    await renderApp('/consents');
    expect(screen.getByText(/Something went wrong/)).toBeVisible();
    expect(screen.queryByText('Nobody can see the record')).toBeNull();
  });
});

describe('the doctor', () => {
  const checkSays = (open: boolean, revision = String(open)) =>
    server.on(api.checkRecord, { open, revision });

  async function openVisit(reply: unknown = record, visit = consultation) {
    server.on(api.readVisit, visit);
    if (!server.has(api.checkRecord)) checkSays(true);
    server.on(api.getRecord, reply);
    server.on(api.getAccessRequest, { state: 'available' });
    await renderApp(`/doctor/visits/${VISIT.id}`, { me: doctorMe });
    await settle();
  }
  const changed = () => live.emit({ kind: 'record', id: VISIT.id });

  test('check 9: Revoking consent hides the record from the doctor', async () => {
    await openVisit(refuse('no_access'));
    expect(screen.getByText('No access')).toBeVisible();
    server.on(api.requestAccess, { state: 'asked' });
    server.on(api.getAccessRequest, { state: 'asked' });
    await press('Ask for access');
    expect(screen.getByText(/You have asked for access/)).toBeVisible();

    server.on(api.getRecord, record);
    await changed();
    expect(screen.getByText(DIAGNOSIS)).toBeVisible();
  });

  test('the record is shown, kept out of screenshots, and not stored', async () => {
    await openVisit();
    await settle(5000);
    expect(screen.getByText(DIAGNOSIS)).toBeVisible();
    expect(screen.getAllByText('None recorded')).toHaveLength(2);
    expect(capture.isBlocked).toBe(true);
    const inClear = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const stored = `${await cacheStorage.getItem(STORED_NAME)} ${JSON.stringify(inClear)}`;
    expect(stored).toContain(doctorMe.id);
    for (const secret of [DIAGNOSIS, consultation.patient.name, consultation.personId]) {
      expect(stored).not.toContain(secret);
    }
  });

  test('screenshots stay blocked until the last open record has closed', async () => {
    await openVisit();
    for (const [move, isBlocked] of [
      [() => router.push('/doctor/visits/visit-2'), true],
      [() => router.back(), true],
      [() => router.replace('/doctor'), false],
    ] as const) {
      act(move);
      await settle();
      expect(capture.isBlocked).toBe(isBlocked);
    }
  });

  test.each([
    ['a change', changed],
    ['its expiry', () => settle(record.validForMs)],
    ['going offline', () => setOnline(false)],
  ])('%s blanks the record without waiting for the server', async (_name, happen) => {
    await openVisit();
    expect(screen.getByText(DIAGNOSIS)).toBeVisible();
    server.on(api.getRecord, TIMEOUT);
    await happen();
    expect(screen.queryByText(DIAGNOSIS)).toBeNull();
  });

  test('without a socket it stays, is checked every few seconds, and is not read again', async () => {
    await openVisit();
    await live.drop();
    await settle(10_000);
    expect(screen.getByText(DIAGNOSIS)).toBeVisible();
    checkSays(false);
    await settle(3000);
    expect(screen.getByText('No access')).toBeVisible();
    expect(server.calls(api.getRecord)).toHaveLength(1);
  });

  test('a check that fails drops the record', async () => {
    await openVisit();
    server.on(api.checkRecord, refuse('busy'));
    await live.drop();
    await settle(3000);
    expect(screen.queryByText(DIAGNOSIS)).toBeNull();
  });

  test('after a no-show the page does not ask for a closed record', async () => {
    checkSays(false);
    await openVisit(record, { ...consultation, status: 'no_show' });
    expect(screen.getByText('A missed visit gives no access to the record.')).toBeVisible();
    expect(server.calls(api.getRecord)).toEqual([]);
  });

  test('a part that is not shared is never "none", and can be asked for', async () => {
    await openVisit({ ...record, allergies: null, withheld: ['allergies'] });
    expect(screen.getByText('Not shared')).toBeVisible();
    expect(screen.getAllByText('None recorded')).toHaveLength(1);
    await press('Ask for the parts that are not shared');
    expect(server.calls(api.requestAccess)).toHaveLength(1);
  });

  test('a reply that a revocation overtook is dropped', async () => {
    await openVisit(() => new Promise((resolve) => setTimeout(resolve, 3000, record)));
    server.on(api.getRecord, refuse('no_access'));
    await changed();
    await settle(4000);
    expect(screen.getByText('No access')).toBeVisible();
    expect(screen.queryByText(DIAGNOSIS)).toBeNull();
  });

  test('another patient’s change causes no read', async () => {
    await openVisit();
    await live.emit({ kind: 'record', id: 'visit-2' });
    expect(server.calls(api.getRecord)).toHaveLength(1);
  });

  test('an outage is an error, not an empty record or a refusal', async () => {
    await openVisit(refuse('ehealth_unavailable'));
    expect(screen.getByText(/national health system is not answering/)).toBeVisible();
    expect(screen.queryByText(/No access|None recorded/)).toBeNull();
  });
});
