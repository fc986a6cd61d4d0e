import type { Doctor, Facility, Slot } from '@portal/contract';
import type { SlotRow } from '../../db/tables';

export function presentDoctor(row: Doctor): Doctor {
  const { id, name, specialty, specialtyCode, facilityId } = row;
  return { id, name, specialty, specialtyCode, facilityId };
}

export function presentFacility({ id, name, city, address }: Facility): Facility {
  return { id, name, city, address };
}

export function presentSlot(row: Omit<SlotRow, 'everTaken' | 'serviceCode' | 'serviceName'>): Slot {
  return {
    id: row.id,
    providerId: row.providerId,
    start: row.start.toISOString(),
    end: row.end.toISOString(),
    serviceType: row.serviceType,
    price: row.price,
    free: !row.taken && !row.withdrawn,
  };
}
