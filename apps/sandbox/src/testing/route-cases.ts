import { after, api, DAY_MS, MINUTE_MS, type RequestOf } from '@portal/contract';
import { COMPLAINT, runMainJob } from './main-job';
import { storedNotices } from './stored-notices';
import type { World } from './world';

export type RouteName = keyof typeof api;

type Case<Name extends RouteName> = RequestOf<(typeof api)[Name]> & {
  /** `owner` names something of the owner's. `open` is about the caller, or about nobody. */
  about: 'owner' | 'open';
};

/** Someone with one of everything, their doctor, and a valid request for each route. */
export async function ownerWithCases(world: World) {
  const owner = await world.patient({ withHistory: true, lastName: 'Ownerian' });
  const doctor = await world.doctor();
  const { personId, phone, nationalId, birthDate } = owner;
  const { doctorId } = doctor;

  const formerGuardian = await world.patient();
  await world.national.associate(formerGuardian, personId, 'ward');
  await world.advance(6 * MINUTE_MS);
  const freeSlot = (days: number) =>
    world.slot({ doctorId, start: after(Date.now(), days * DAY_MS) });
  // The guardian makes this booking, so that having booked it is shown to give no right to it.
  const booked = await formerGuardian.call(api.bookVisit, {
    body: { slotId: await freeSlot(3), personId },
  });
  const { visit, consent, card } = await runMainJob(world, owner, doctor);
  await doctor.call(api.requestAccess, { params: { id: booked.id } });
  const [slotId, laterSlotId] = [await freeSlot(4), await freeSlot(5)];
  await world.national.endAssociation(formerGuardian, personId);
  await world.advance(6 * MINUTE_MS);
  const [notice] = await storedNotices(world, owner);

  const [logLine] = (await owner.call(api.listAccessLog, { query: {} })).items;

  await world.signIn(phone);
  const [otherDevice] = (await owner.call(api.listDevices)).items;
  const [entry] = (await owner.call(api.listPrivateEntries)).items;

  const open = { about: 'open' } as const;
  const ofPerson = { about: 'owner', query: { personId } } as const;
  const withId = (id: string) => ({ about: 'owner', params: { id } }) as const;
  const ofVisit = withId(booked.id);
  const serviceType = 'consultation';

  // Those that end something come last, so that the rest can be tried in order.
  const cases: { [Name in RouteName]: Case<Name> } = {
    sendCode: { ...open, body: { phone } },
    verifyCode: { ...open, body: { phone, code: '000000' } },
    refresh: { ...open, body: { refreshToken: 'unknown' } },
    signOut: { ...open, body: { refreshToken: 'unknown' } },
    getMe: open,
    updateMe: { ...open, body: { language: 'en' } },

    listNotifications: { ...open, query: {} },
    countUnread: open,
    markRead: withId(notice!.id),
    markAllRead: open,

    listSlots: { ...open, query: { providerId: doctorId, serviceType } },
    listProviders: { ...open, query: { serviceType } },
    readProvider: { ...open, params: { id: doctorId }, query: { serviceType } },
    listSpecialties: { ...open, query: { serviceType } },
    readPhysician: withId(personId),

    listCovidTests: ofPerson,
    getCertificate: ofPerson,
    suggestTerms: { ...open, body: { text: 'headache' } },
    saveComplaint: { ...ofVisit, body: COMPLAINT },
    readComplaint: withId(visit.id),

    listConsents: ofPerson,
    searchGrantees: ofPerson,
    listAccessLog: ofPerson,
    readConsent: withId(consent.id),
    listPrivateEntries: ofPerson,
    setPrivateEntry: { ...ofPerson, params: { id: entry!.id }, body: { private: true } },
    checkRecord: ofVisit,
    getAccessRequest: ofVisit,
    requestAccess: ofVisit,
    declineAccessRequest: ofVisit,
    shareVisit: { ...ofVisit, body: { parts: ['allergies'] } },
    updateConsent: { ...withId(consent.id), body: { granted: true } },
    setConsent: {
      about: 'owner',
      query: {},
      body: { personId, granteeType: 'doctor', granteeId: doctorId, granted: true },
    },
    getRecord: ofVisit,
    previewRecord: { about: 'owner', query: { visitId: visit.id } },

    readHelp: open,
    readVisitProblem: withId(visit.id),
    sendVisitProblem: { ...withId(visit.id), body: { text: 'Nobody called.' } },
    readAccessProblem: withId(logLine!.id),
    sendAccessProblem: { ...withId(logLine!.id), body: { text: 'I never saw this doctor.' } },

    listInvoices: ofPerson,
    getInvoice: withId(visit.invoiceId!),
    payInvoice: { ...withId(booked.invoiceId!), body: {} },
    listCards: { ...open, query: {} },
    setDefaultCard: withId(card.id),

    readBookingTerms: { about: 'owner', query: { slotId, moveVisitId: booked.id } },
    bookVisit: { about: 'owner', body: { slotId, personId } },
    listVisits: ofPerson,
    readVisit: ofVisit,
    readCallNumber: ofVisit,
    readCalendarFile: ofVisit,
    readDoctorDays: { ...open, query: {} },
    moveVisit: { ...ofVisit, body: { slotId: laterSlotId } },
    chooseCallTaker: { ...ofVisit, body: { personId } },
    announceDelay: { ...open, body: { minutes: 15 } },
    enterRoom: { ...ofVisit, body: {} },
    answerSeatRequest: { ...ofVisit, body: { agree: false } },
    leaveRoom: { ...ofVisit, query: {} },
    stopWaiting: ofVisit,
    completeVisit: ofVisit,
    markNoShow: ofVisit,

    cancelVisit: ofVisit,
    removeCard: withId(card.id),
    identify: { ...open, body: { nationalId, birthDate } },
    listDevices: { ...open, query: {} },
    signOutDevice: withId(otherDevice!.id),
    signOutOthers: open,
    withdrawDeletion: open,
    requestDeletion: open,
  };

  /** Whom a route is meant for. */
  function rightful(name: RouteName) {
    const { audience } = api[name];
    if (audience === 'public') return world.anonymous;
    return audience === 'doctor' ? doctor : owner;
  }
  const secrets = [
    personId,
    phone,
    nationalId,
    'Ownerian',
    visit.id,
    booked.id,
    card.id,
    notice!.id,
  ];
  return { formerGuardian, cases, rightful, secrets };
}
