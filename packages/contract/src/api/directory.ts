import { z } from 'zod';
import { endpoint, pageOf, pageQuery } from '../endpoint';
import { DayInput, SearchInput, textInput } from '../input';
import {
  Day,
  DirectoryText,
  Doctor,
  Facility,
  NationalRef,
  Service,
  ServiceType,
  Slot,
} from '../model';

const MAX_KEY_LENGTH = 200;
const MAX_PRICE_AMD = 2 ** 31 - 1;

/** SNOMED CT codes of the specialties that suit any child: paediatrics, and then those that treat anything. */
export const PAEDIATRICS = '394537008';
export const FAMILY_MEDICINE = ['419772000', '394814009'];

/** The languages that a doctor speaks, named in the reader's. */
const languages = z.array(z.string());

export const DoctorAtFacility = Doctor.extend({ facility: Facility });
export type DoctorAtFacility = z.infer<typeof DoctorAtFacility>;

/** A doctor with one service at one facility. One who has several of either is listed for each. */
export const Provider = DoctorAtFacility.extend({
  serviceType: ServiceType,
  service: Service.nullable(),
  languages,
  /** The first slot's price. */
  price: z.int(),
  /** The first free slots; never none. */
  slots: z.array(Slot),
  /** The first free slot that is far enough ahead for its visit to be cancelled. */
  firstCancellable: Slot.nullable(),
});
export type Provider = z.infer<typeof Provider>;

export const ProviderCalendar = DoctorAtFacility.extend({
  service: Service.nullable(),
  /** Each facility at which the doctor has a free slot for this service. */
  facilities: z.array(Facility),
  languages,
  qualifications: z.array(DirectoryText),
  /** The coming days that have a free slot. */
  days: z.array(Day),
});
export type ProviderCalendar = z.infer<typeof ProviderCalendar>;

/** `key` is what the list of providers takes as `specialty`. */
export const Specialty = Doctor.pick({ specialty: true, specialtyCode: true }).extend({
  key: z.string(),
});
export type Specialty = z.infer<typeof Specialty>;

const nationalParams = z.object({ id: NationalRef });
const serviceType = ServiceType.default('consultation');

const slotFilter = {
  serviceCode: textInput(MAX_KEY_LENGTH).optional(),
  facilityId: NationalRef.optional(),
  /** A visit can be moved only to a slot at its own price. */
  price: z.coerce.number<number>().int().min(0).max(MAX_PRICE_AMD).optional(),
};

export const directoryApi = {
  listSlots: endpoint({
    method: 'GET',
    path: '/slots',
    audience: 'identified',
    summary: 'A provider’s free future slots, earliest first',
    query: z.object({
      providerId: NationalRef,
      serviceType,
      ...slotFilter,
      /** The first and the last day, both included. */
      from: DayInput.optional(),
      to: DayInput.optional(),
      ...pageQuery,
    }),
    reply: pageOf(Slot),
  }),
  listProviders: endpoint({
    method: 'GET',
    path: '/providers',
    audience: 'identified',
    summary:
      'Doctors who have a free slot, with their first times: the best match, then the earliest',
    query: z.object({
      serviceType,
      /** A doctor, specialty, clinic, town, test, body part or complaint, in any of the three languages. */
      q: SearchInput.optional(),
      specialty: textInput(MAX_KEY_LENGTH).optional(),
      /** Puts paediatricians first, and then family doctors. */
      forChild: z.union([z.boolean(), z.stringbool()]).default(false),
      ...pageQuery,
    }),
    reply: pageOf(Provider),
  }),
  readProvider: endpoint({
    method: 'GET',
    path: '/providers/:id',
    audience: 'identified',
    summary: 'A provider and the days on which it has free slots',
    params: nationalParams,
    query: z.object({ serviceType, ...slotFilter }),
    reply: ProviderCalendar,
  }),
  listSpecialties: endpoint({
    method: 'GET',
    path: '/specialties',
    audience: 'identified',
    summary: 'The specialties in which a service can be booked, in one page',
    query: z.object({ serviceType }),
    reply: pageOf(Specialty),
  }),
  readPhysician: endpoint({
    method: 'GET',
    path: '/persons/:id/physician',
    audience: 'patient',
    summary: 'The physician with whom a person is enrolled; null when there is none',
    params: nationalParams,
    reply: DoctorAtFacility.nullable(),
  }),
};
