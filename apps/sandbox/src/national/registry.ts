import type {
  ContactPoint,
  Patient,
  Practitioner,
  PractitionerRole,
  RelatedPerson,
  Resource,
  Slot,
} from '@medplum/fhirtypes';
import { after, fullName, MINUTE_MS, type Facility } from '@portal/contract';
import { EXTENSION, GUARDIAN_ROLES, SYSTEM } from '@portal/server/gateways/ehealth/codes';
import { concept } from '@portal/server/gateways/ehealth/reporting/resources';
import { randomInt, randomUUID } from 'node:crypto';
import { SERVICES, SPECIALTY_CODES } from './catalogue';
import { covidTest, medicalHistory } from './history';
import { NATIONAL_ID_SYSTEM, type Identity, type Invent } from './identities';
import type { Store } from './store';
import type { NationalSystem, NewPost, NewSlot, SandboxPatient } from './types';

export type Registry = Omit<
  NationalSystem,
  'settings' | 'api' | 'pages' | 'keepDemoStocked' | 'demoPeople' | 'desk' | 'search'
>;

const DEFAULT_PRICE = 5000;
const DEFAULT_SERVICE = { lab: SERVICES.bloodCount, instrumental: SERVICES.ultrasound };

function telecom(phone: string | null, use: ContactPoint['use']): ContactPoint[] | undefined {
  return phone ? [{ system: 'phone', use, value: phone }] : undefined;
}

function identifier(nationalId: string): Patient['identifier'] {
  return [{ system: NATIONAL_ID_SYSTEM, value: nationalId }];
}

function demographics(
  { nationalId, firstName, lastName, sex, birthDate }: Identity,
  prefix?: string[],
): Pick<Patient, 'active' | 'identifier' | 'name' | 'gender' | 'birthDate'> {
  return {
    active: true,
    identifier: identifier(nationalId),
    name: [{ use: 'official', prefix, given: [firstName], family: lastName }],
    gender: sex,
    birthDate,
  };
}

function priced(value: number): Slot['extension'] {
  return [{ url: EXTENSION.price, valueMoney: { value, currency: 'AMD' } }];
}

function toSlot({ id, doctorId, start, minutes = 30, ...offer }: NewSlot): Slot {
  const { serviceType = 'consultation' } = offer;
  const isNamed = serviceType === 'lab' || serviceType === 'instrumental';
  const service = offer.service ?? (isNamed ? DEFAULT_SERVICE[serviceType] : undefined);
  return {
    resourceType: 'Slot',
    id,
    extension: priced(offer.price ?? (serviceType === 'primary' ? 0 : DEFAULT_PRICE)),
    serviceCategory: [concept(SYSTEM.serviceType, serviceType)],
    serviceType: service && [concept(SYSTEM.snomed, service.code, service.name)],
    schedule: { reference: `Schedule/${offer.scheduleId ?? doctorId}` },
    status: 'free',
    start: start.toISOString(),
    end: after(start, minutes * MINUTE_MS).toISOString(),
  };
}

function toRole(id: string, doctorId: string, post: NewPost): PractitionerRole {
  const { facilityId, specialty = 'Cardiology', start, end } = post;
  const code = SPECIALTY_CODES[specialty];
  return {
    resourceType: 'PractitionerRole',
    id,
    practitioner: { reference: `Practitioner/${doctorId}` },
    organization: { reference: `Organization/${facilityId}` },
    specialty: [code ? concept(SYSTEM.snomed, code, specialty) : { text: specialty }],
    period: (start ?? end) && { start: start?.toISOString(), end: end?.toISOString() },
  };
}

function associationId(guardian: SandboxPatient, personId: string): string {
  return `${guardian.nationalId}-${personId}`;
}

/** Writes the national system's records. A doctor's role and schedule share the doctor's id. */
export function createRegistry(store: Store, invent: Invent): Registry {
  async function change<Changed extends Resource>(
    type: Changed['resourceType'],
    id: string,
    changes: (current: Changed) => Partial<Changed>,
  ): Promise<void> {
    const current = await store.readResource<Changed>(type, id);
    await store.createResource({ ...current, ...changes(current) });
  }

  async function addFacility(known: Partial<Facility> = {}): Promise<Facility> {
    const id = known.id ?? randomUUID();
    const { name = `Clinic No. ${randomInt(1000, 10_000)}`, city = 'Yerevan' } = known;
    const { address = '1 Sample Street' } = known;
    await store.createResource({
      resourceType: 'Organization',
      id,
      name,
      address: [{ line: [address], city, country: 'AM' }],
    });
    return { id, name, city, address };
  }

  return {
    addFacility,

    async addDoctor({ id = randomUUID(), specialty, ...known } = {}) {
      const facilityId = known.facilityId ?? (await addFacility()).id;
      const identity = invent(known);
      const { phone, nationalId, birthDate } = identity;
      const practitioner = { reference: `Practitioner/${id}` };
      await store.createResource({
        resourceType: 'Practitioner',
        id,
        ...demographics(identity, ['Dr']),
        telecom: telecom(phone, 'work'),
      });
      await store.createResource(toRole(id, id, { facilityId, specialty }));
      await store.createResource({ resourceType: 'Schedule', id, actor: [practitioner] });
      const name = `Dr ${fullName(identity)}`;
      return { phone, nationalId, birthDate, doctorId: id, facilityId, name, roundTheClock: false };
    },

    async addPost(doctorId, post) {
      const { id } = await store.createResource(toRole(randomUUID(), doctorId, post));
      const actor = [{ reference: `PractitionerRole/${id}` }];
      await store.createResource({ resourceType: 'Schedule', id, actor });
      return id;
    },

    async addPatient({ id = randomUUID(), phoneOnFile = true, physicianId, ...known } = {}) {
      const identity = invent(known);
      const { phone, nationalId, birthDate } = identity;
      await store.createResource({
        resourceType: 'Patient',
        id,
        ...demographics(identity),
        telecom: telecom(phoneOnFile ? phone : null, 'mobile'),
        address: [{ use: 'home', line: ['12 Sample Street'], city: 'Yerevan', country: 'AM' }],
        generalPractitioner: physicianId ? [{ reference: `Practitioner/${physicianId}` }] : [],
      });
      const history = known.withHistory ? medicalHistory(id, identity) : [];
      for (const resource of history) await store.createResource(resource);
      const name = fullName(identity);
      return { phone, nationalId, birthDate, personId: id, name, unclaimed: !phoneOnFile };
    },

    addSlot: async (slot) => (await store.createResource(toSlot(slot))).id,
    addCovidTest: async (personId, test = {}) =>
      (await store.createResource(covidTest(personId, test))).id,

    async put(resource) {
      await store.createResource(resource);
    },

    remove: (type, id) => store.deleteResource(type, id),

    async associate(guardian, personId, relation) {
      await store.createResource({
        resourceType: 'RelatedPerson',
        id: associationId(guardian, personId),
        active: true,
        identifier: identifier(guardian.nationalId),
        patient: { reference: `Patient/${personId}` },
        relationship: [concept(SYSTEM.roleCode, GUARDIAN_ROLES[relation][0])],
      });
    },

    endAssociation: (guardian, personId) =>
      change<RelatedPerson>('RelatedPerson', associationId(guardian, personId), () => ({
        active: false,
      })),

    setPhone: (personId, phone) =>
      change<Patient>('Patient', personId, () => ({ telecom: telecom(phone, 'mobile') })),

    async updateDoctor(doctorId, { facilityId, ...own }) {
      if (Object.keys(own).length > 0)
        await change<Practitioner>('Practitioner', doctorId, () => own);
      if (!facilityId) return;
      const organization = { reference: `Organization/${facilityId}` };
      await change<PractitionerRole>('PractitionerRole', doctorId, () => ({ organization }));
    },

    updateSlot: (slotId, { withdrawn, start, price }) =>
      change<Slot>('Slot', slotId, (slot) => ({
        ...(withdrawn !== undefined && { status: withdrawn ? 'busy-unavailable' : 'free' }),
        ...(price !== undefined && { extension: priced(price) }),
        ...(start && {
          start: start.toISOString(),
          end: after(start, Date.parse(slot.end) - Date.parse(slot.start)).toISOString(),
        }),
      })),
  };
}
