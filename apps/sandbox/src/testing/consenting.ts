import {
  addToDay,
  api,
  consentId,
  dayOf,
  MINUTE_MS,
  type ConsentChoice,
  type SharingChoice,
} from '@portal/contract';
import type { SignedInClient } from '../signed-in-client';
import type { TestDoctor, TestPatient, World } from './world';

type Grantee = { doctorId: string } | { facility: string };

export const inDays = (days: number) => addToDay(dayOf(Date.now()), days, 'day');

export function idOf(personId: string, grantee: Grantee) {
  return 'doctorId' in grantee
    ? consentId({ personId, granteeType: 'doctor', granteeId: grantee.doctorId })
    : consentId({ personId, granteeType: 'facility', granteeId: grantee.facility });
}

export function choose(
  by: TestPatient,
  grantee: Grantee,
  body: ConsentChoice,
  personId = by.personId,
) {
  return by.send(api.updateConsent, { params: { id: idOf(personId, grantee) }, body });
}

export async function entryFor(patient: TestPatient, grantee: Grantee) {
  const { items } = await patient.call(api.listConsents);
  return items.find(({ id }) => id === idOf(patient.personId, grantee));
}

export function readRecord(doctor: SignedInClient, visit: { id: string }) {
  return doctor.send(api.getRecord, { params: { id: visit.id } });
}

export async function bookFree(
  world: World,
  patient: TestPatient,
  { doctorId }: { doctorId: string },
  { start, ...body }: BookingOptions = {},
) {
  const slotId = await world.slot({ doctorId, start, price: 0 });
  return patient.call(api.bookVisit, { body: { slotId, ...body } });
}

interface BookingOptions {
  start?: Date;
  personId?: string;
  allowAccess?: boolean;
  sharing?: SharingChoice;
}

export async function doctorAtNewFacility(world: World): Promise<TestDoctor> {
  return world.doctor({ facilityId: (await world.national.addFacility()).id });
}

/** A patient with a history, and a free visit in two days with a doctor of a new facility. */
export async function patientWithVisit(world: World) {
  const patient = await world.patient({ withHistory: true });
  const doctor = await doctorAtNewFacility(world);
  const visit = await bookFree(world, patient, doctor);
  return { patient, doctor, visit, clinic: { facility: doctor.facilityId } };
}

/** Makes the patient somebody's ward. */
export async function addGuardian(world: World, patient: TestPatient) {
  const guardian = await world.patient();
  await world.national.associate(guardian, patient.personId, 'ward');
  await world.advance(6 * MINUTE_MS);
  await guardian.call(api.getMe);
  return guardian;
}

export const GRANT = { granted: true };
export const REVOKE = { granted: false };

export async function activity(patient: TestPatient, personId?: string) {
  return (await patient.call(api.listAccessLog, { query: { personId } })).items;
}

export async function kinds(patient: TestPatient) {
  return (await activity(patient)).map(({ kind }) => kind);
}

export async function notices(patient: TestPatient) {
  const { items } = await patient.call(api.listNotifications);
  return items.filter(({ kind }) => kind === 'consent');
}
