import {
  addToDay,
  after,
  api,
  dayOf,
  HOUR_MS,
  MINUTE_MS,
  screens,
  startOfDay,
} from '@portal/contract';
import { payOnPage } from '../bank/card-holder';
import type { Demo } from '../demo';
import type { NewPatient, NewSlot, SandboxDoctor, SandboxPatient } from '../national';
import { signInAndIdentify, type SignedInClient } from '../signed-in-client';

const CHILD_AGE = 8;

type WithLink<Someone> = Someone & { signInUrl: string };

/** The reply of `POST /sandbox/checks/:n`. Each list is in the order in which it was made. */
export interface CheckSetUp {
  patients: WithLink<SandboxPatient>[];
  /** Those who take part in the check are identified, and have a `signInUrl`. */
  doctors: (SandboxDoctor & { signInUrl?: string })[];
  children: SandboxPatient[];
  /** Slots that are still free, earliest first. */
  slots: { id: string; start: string }[];
  visitIds: string[];
  invoiceIds: string[];
}

export function signInUrl(origin: string, phone: string): string {
  return `${origin}${screens.signIn}?phone=${encodeURIComponent(phone)}`;
}

/** Puts people into the national system, and acts for them through the portal's own API. */
export class Scene {
  private readonly made: CheckSetUp = {
    patients: [],
    doctors: [],
    children: [],
    slots: [],
    visitIds: [],
    invoiceIds: [],
  };
  private readonly clients: SignedInClient[] = [];

  constructor(private readonly demo: Demo) {}

  private get national(): Demo['standIns']['national'] {
    return this.demo.standIns.national;
  }

  private async identify(someone: SandboxPatient | SandboxDoctor): Promise<SignedInClient> {
    const client = await signInAndIdentify(this.demo.doctorOrigin, this.demo.standIns.sms, someone);
    this.clients.push(client);
    return client;
  }

  private async addPatient(details?: NewPatient): Promise<SandboxPatient> {
    const patient = await this.national.addPatient(details);
    // A second patient takes the other address, so that one browser holds both sign-ins.
    const origin = this.made.patients.length ? this.demo.doctorOrigin : this.demo.patientOrigin;
    this.made.patients.push({ ...patient, signInUrl: signInUrl(origin, patient.phone) });
    return patient;
  }

  inMinutes(minutes: number): Date {
    return after(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS, minutes * MINUTE_MS);
  }

  inDays(days: number, hour = 12): Date {
    return after(startOfDay(addToDay(dayOf(Date.now()), days, 'day')), hour * HOUR_MS);
  }

  /** Someone whom the national system knows, and who has never signed in. */
  async stranger(): Promise<void> {
    await this.addPatient();
  }

  async patient(details: NewPatient, child?: SandboxPatient): Promise<SignedInClient> {
    const patient = await this.addPatient(details);
    if (child) await this.national.associate(patient, child.personId, 'child');
    return this.identify(patient);
  }

  async child(details: NewPatient): Promise<SandboxPatient> {
    const birthDate = addToDay(dayOf(Date.now()), -CHILD_AGE, 'year');
    const child = await this.national.addPatient({ birthDate, phoneOnFile: false, ...details });
    this.made.children.push(child);
    return child;
  }

  async doctor(specialty: string, { signsIn = false } = {}): Promise<SandboxDoctor> {
    const doctor = await this.national.addDoctor({ specialty });
    if (signsIn) await this.identify(doctor);
    const link = signsIn && { signInUrl: signInUrl(this.demo.doctorOrigin, doctor.phone) };
    this.made.doctors.push({ ...doctor, ...link });
    return doctor;
  }

  async offer(slot: NewSlot): Promise<void> {
    const id = await this.national.addSlot(slot);
    this.made.slots.push({ id, start: slot.start.toISOString() });
  }

  async book(client: SignedInClient, slot: NewSlot, child?: SandboxPatient): Promise<void> {
    const slotId = await this.national.addSlot(slot);
    await this.demo.jobs.sync();
    const visit = await client.call(api.bookVisit, { body: { slotId, personId: child?.personId } });
    this.made.visitIds.push(visit.id);
    if (visit.invoiceId) this.made.invoiceIds.push(visit.invoiceId);
  }

  async payLastInvoice(client: SignedInClient): Promise<void> {
    const params = { id: String(this.made.invoiceIds.at(-1)) };
    const { bankPageUrl } = await client.call(api.payInvoice, { params, body: { newCard: true } });
    await payOnPage(String(bankPageUrl));
  }

  async finish(): Promise<CheckSetUp> {
    for (const client of this.clients) await client.call(api.signOut);
    await this.demo.jobs.sync();
    return this.made;
  }
}
