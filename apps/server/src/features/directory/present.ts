import type {
  Language,
  Doctor,
  DoctorAtFacility,
  Facility,
  Service,
  ServiceType,
  Slot,
} from '@portal/contract';
import type { SlotRow } from '../../db/tables';

export function presentDoctor(row: Doctor): Doctor {
  const { id, name, specialty, specialtyCode, facilityId } = row;
  return { id, name, specialty, specialtyCode, facilityId };
}

export function presentFacility({ id, name, city, address }: Facility): Facility {
  return { id, name, city, address };
}

export function presentDoctorAt(doctor: Doctor, facility: Facility): DoctorAtFacility {
  return { ...presentDoctor(doctor), facility: presentFacility(facility) };
}

export function presentService(code: string | null, name: string | null): Service | null {
  return code ? { code, name: name ?? code } : null;
}

/** What tells one free slot of a provider's service from another. */
export type FreeSlot = Pick<Slot, 'id' | 'start' | 'end' | 'price'>;

export function presentFreeSlot(row: FreeSlot, providerId: string, serviceType: ServiceType): Slot {
  return {
    id: row.id,
    providerId,
    start: row.start,
    end: row.end,
    serviceType,
    price: row.price,
    free: true,
  };
}

export function presentSlot(row: SlotRow): Slot {
  const times = { start: row.start.toISOString(), end: row.end.toISOString() };
  return {
    ...presentFreeSlot({ ...row, ...times }, row.providerId, row.serviceType),
    free: !row.taken && row.status === 'free' && row.facilityId !== null,
  };
}

const LANGUAGE_CODE = /^[a-z]{2,3}$/;

/** Intl takes microseconds for each name, so the few that occur are kept. */
const languageNames = new Map<string, string>();

function nameOfLanguage(code: string, reader: Language): string {
  if (!LANGUAGE_CODE.test(code)) return code;
  const key = `${code} ${reader}`;
  const name =
    languageNames.get(key) ?? new Intl.DisplayNames(reader, { type: 'language' }).of(code) ?? code;
  languageNames.set(key, name);
  return name;
}

/** Named here, because the phone's JavaScript engine knows no names of languages. */
export function presentLanguages(recorded: string[], reader: Language): string[] {
  return recorded.map((code) => nameOfLanguage(code, reader));
}
