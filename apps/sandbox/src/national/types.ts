import type { Practitioner, Resource } from '@medplum/fhirtypes';
import type { CovidTest, Facility, Relation, Service, ServiceType, Sex } from '@portal/contract';
import type { Settings } from '@portal/server/platform/config/settings';
import type { FastifyInstance } from 'fastify';
import type { ClinicDesk, FhirConnection } from './desk';

/** What someone types to sign in and identify. */
export interface Credentials {
  phone: string;
  nationalId: string;
  birthDate: string;
}

export interface SandboxPatient extends Credentials {
  personId: string;
  name: string;
  /** The record lists no phone, so any number can identify with these details. */
  unclaimed: boolean;
  /** What a demo person is good for showing. */
  about?: string;
}

export interface SandboxDoctor extends Credentials {
  doctorId: string;
  facilityId: string;
  name: string;
  roundTheClock: boolean;
}

/** Whatever is left out is invented. */
export interface NewPatient {
  id?: string;
  firstName?: string;
  lastName?: string;
  birthDate?: string;
  sex?: Sex;
  /** False leaves the record without a phone; the returned one is then only a spare number. */
  phoneOnFile?: boolean;
  physicianId?: string;
  /** Adds diagnoses, a penicillin allergy, past visits, COVID tests, doses and a certificate. */
  withHistory?: boolean;
}

export interface NewDoctor {
  id?: string;
  firstName?: string;
  lastName?: string;
  sex?: Sex;
  specialty?: string;
  facilityId?: string;
}

export interface NewPost {
  facilityId: string;
  specialty?: string;
  start?: Date;
  end?: Date;
}

export interface NewSlot {
  id?: string;
  doctorId: string;
  /** By default the doctor's own schedule, which names no post. */
  scheduleId?: string;
  start: Date;
  /** 30 by default. */
  minutes?: number;
  /** An online consultation by default. */
  serviceType?: ServiceType;
  service?: Service;
  /** 5,000 AMD by default, and free for primary care. */
  price?: number;
}

/** A negative PCR test taken now, by default. Giving an `id` again replaces that test. */
export type NewCovidTest = Partial<Omit<CovidTest, 'personId'>>;

/** Stands in for the national system. The portal sees a change to it after its next sync. */
export interface NationalSystem {
  settings(origin: string): Settings['ehealth'];
  /** The token endpoint and FHIR R4, to which the national system's faults apply. */
  api(app: FastifyInstance, isOverQuota: () => boolean): Promise<void>;
  /** `GET /sandbox/people` and `/sandbox/records`. */
  pages(app: FastifyInstance): Promise<void>;

  /** Adds the demo's people if they are missing, and tops its slots up to 14 days ahead. */
  keepDemoStocked(): Promise<void>;
  demoPeople(): { patients: SandboxPatient[]; doctors: SandboxDoctor[] };

  addFacility(facility?: Partial<Facility>): Promise<Facility>;
  addDoctor(doctor?: NewDoctor): Promise<SandboxDoctor>;
  /** A further PractitionerRole. Gives its id, which the Schedule that names it has too. */
  addPost(doctorId: string, post: NewPost): Promise<string>;
  addPatient(patient?: NewPatient): Promise<SandboxPatient>;
  /** Gives the slot's id. */
  addSlot(slot: NewSlot): Promise<string>;
  associate(guardian: SandboxPatient, personId: string, relation: Relation): Promise<void>;
  /** Gives the test's id. */
  addCovidTest(personId: string, test?: NewCovidTest): Promise<string>;
  /** Stores a resource as it is, however odd. */
  put(resource: Resource): Promise<void>;
  /** Afterwards a read answers 410, and no search finds it. */
  remove(type: Resource['resourceType'], id: string): Promise<void>;

  endAssociation(guardian: SandboxPatient, personId: string): Promise<void>;
  setPhone(personId: string, phone: string | null): Promise<void>;
  updateDoctor(
    doctorId: string,
    changes: Partial<Practitioner> & { facilityId?: string },
  ): Promise<void>;
  updateSlot(
    slotId: string,
    changes: { withdrawn?: boolean; start?: Date; price?: number },
  ): Promise<void>;

  desk: ClinicDesk;
  /** Reads what the system holds, as in `search('Consent?patient=Patient/p1')`. */
  search: FhirConnection['search'];
}
