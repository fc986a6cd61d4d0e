import type { Doctor, Facility } from '@portal/contract';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { doctors, facilities } from '../../db/tables';
import { presentDoctor, presentFacility } from './present';
import { matchesSearch } from './search-text';

interface DirectoryMatches {
  doctors: { doctor: Doctor; facility: Facility }[];
  facilities: Facility[];
}

/** Up to `limit` active doctors and as many facilities, by name, that match every word of `search`. */
export async function searchDirectory(
  db: Db,
  search: string,
  limit: number,
): Promise<DirectoryMatches> {
  const doctorAndPlace = sql`${doctors.searchText} || ${facilities.searchText}`;
  const [doctorRows, facilityRows] = await Promise.all([
    db
      .select({ doctor: doctors, facility: facilities })
      .from(doctors)
      .innerJoin(facilities, eq(facilities.id, doctors.facilityId))
      .where(and(eq(doctors.active, true), matchesSearch(doctorAndPlace, search)))
      .orderBy(doctors.name, doctors.id)
      .limit(limit),
    db
      .select()
      .from(facilities)
      .where(and(ne(facilities.name, ''), matchesSearch(facilities.searchText, search)))
      .orderBy(facilities.name, facilities.id)
      .limit(limit),
  ]);
  return {
    doctors: doctorRows.map(({ doctor, facility }) => ({
      doctor: presentDoctor(doctor),
      facility: presentFacility(facility),
    })),
    facilities: facilityRows.map(presentFacility),
  };
}
