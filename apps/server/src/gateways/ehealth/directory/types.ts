import type { Facility, Service, ServiceType } from '@portal/contract';
import type { Standing, Translations } from '../../../db/tables';
import type { Changes } from '../types';

export type { Standing, Translations };

export interface NationalFacility extends Facility {
  translations: Translations;
}

export interface NationalPost {
  id: string;
  facilityId: string;
  specialty: string;
  specialtyCode: string | null;
  /** It is `active` only while its doctor is too. The period does not bear on it. */
  standing: Standing;
  startsAt: Date | null;
  endsAt: Date | null;
  /** The doctor's own work numbers and those of this post, in E.164. */
  phones: string[];
}

export interface DoctorDetails {
  name: string;
  /** Each is an ISO 639 code, or the record's words where it gives none. */
  languages: string[];
  qualifications: string[];
  translations: Translations;
}

/** What was learnt of a doctor. A known post that is in neither list is in doubt. */
export interface DoctorReading {
  id: string;
  /** Null when the Practitioner could not be read. */
  details: DoctorDetails | null;
  posts: NationalPost[];
  /** Known posts that are certainly over, although they cannot be read. */
  closedPostIds: string[];
}

/** A doctor as found by national ID. `active` and `phones` go by the posts held now. */
export interface NationalDoctor extends DoctorReading {
  name: string;
  active: boolean;
  phones: string[];
}

export interface NationalSchedule {
  id: string;
  standing: Standing;
  /** The post that it names as its actor. */
  postId: string | null;
  /** The doctor whom it names; a post goes first. */
  doctorId: string | null;
}

export type Availability = 'free' | 'busy' | 'unclear' | 'withdrawn';

export interface NationalSlot {
  id: string;
  status: Availability;
  /** Null for a slot that cannot be read, or is not set aside for the portal. */
  offer: {
    scheduleId: string;
    serviceType: ServiceType;
    service: Service | null;
    start: Date;
    end: Date;
    price: number;
  } | null;
}

/** A feed gives everything when `mark` is null, and may repeat items. None shows a deletion. */
type Feed<Item> = (mark: string | null) => AsyncIterable<Changes<Item>>;

/** The national system's clinics, doctors and their time. */
export interface DirectoryGateway {
  changedFacilities: Feed<NationalFacility>;
  changedDoctorIds: Feed<string>;
  changedPosts: Feed<{ id: string; doctorId: string | null }>;
  changedSchedules: Feed<NationalSchedule>;
  changedSlots: Feed<NationalSlot>;

  /** Each of these three answers for every id, also for one that the system no longer shows. */
  readDoctors(wanted: { id: string; knownPostIds: string[] }[]): Promise<DoctorReading[]>;
  readSchedules(ids: string[]): Promise<NationalSchedule[]>;
  readSlots(ids: string[]): Promise<NationalSlot[]>;
}
