import type { ResourceType } from '@medplum/fhirtypes';
import { changedSince, mapChanges } from '../changes';
import type { FhirClient, Stored } from '../client';
import type { Changes } from '../types';
import { holderOf, readDoctors } from './doctors';
import { toFacility } from './facilities';
import { toSchedule, toSlot } from './slots';
import { findEach } from './standing';
import type { DirectoryGateway } from './types';

export { findPractitioner } from './doctors';

export function createDirectoryGateway(client: FhirClient): DirectoryGateway {
  function feedOf<Type extends ResourceType, Item>(
    type: Type,
    read: (resource: Stored<Type>) => Item | null,
  ): (mark: string | null) => AsyncIterable<Changes<Item>> {
    return (mark) =>
      mapChanges(changedSince(client, type, mark), (page) => client.readEach(page, read));
  }

  return {
    changedFacilities: feedOf('Organization', toFacility),
    changedDoctorIds: feedOf('Practitioner', ({ id }) => id),
    changedPosts: feedOf('PractitionerRole', (role) => ({
      id: role.id,
      doctorId: holderOf(client, role),
    })),
    changedSchedules: feedOf('Schedule', (schedule) => toSchedule(client, schedule.id, schedule)),
    changedSlots: feedOf('Slot', (slot) => toSlot(client, slot.id, slot)),

    readDoctors: (wanted) => readDoctors(client, wanted),
    readSchedules: async (ids) =>
      (await findEach(client, 'Schedule', ids)).map(([id, found]) => toSchedule(client, id, found)),
    readSlots: async (ids) =>
      (await findEach(client, 'Slot', ids)).map(([id, found]) => toSlot(client, id, found)),
  };
}
