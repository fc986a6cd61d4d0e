import {
  after,
  CANCEL_NOTICE_MS,
  NationalRef,
  textInput,
  type api,
  type DoctorAtFacility,
  type Page,
  type ParsedRequestOf,
  type Provider,
  type ServiceType,
  type Slot,
} from '@portal/contract';
import { and, eq, like, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { statement, type Db } from '../../db/database';
import { offerings } from '../../db/tables';
import { CursorInstant, keyset, pageLimit, readPage } from '../../platform/http/paging';
import { earliestSlots, freeInOffering } from './free-slots';
import { presentFreeSlot, presentService, type FreeSlot } from './present';
import { searchPatterns } from './search-text';

type Query = ParsedRequestOf<typeof api.listProviders>['query'];

const FIRST_SLOTS = 3;
const Cursor = z.tuple([CursorInstant, NationalRef, textInput(200)]);

const freeAfter = (moment: string): SQL => freeInOffering(sql.placeholder(moment));

/** A second lookup is needed only where none of the first slots can still be cancelled. */
const times = sql<Row['times']>`(select json_build_object('first', first, 'later',
    case when (first -> -1 ->> 'start')::timestamptz <= ${sql.placeholder('cancellableAfter')}
      then ${earliestSlots(freeAfter('cancellableAfter'), 1)} end)
  from (select ${earliestSlots(freeAfter('now'), FIRST_SLOTS)} as first offset 0) found)`;

const activeDoctor = sql<DoctorAtFacility | null>`(select to_json(found) from (
  select doctors.id, doctors.name, specialty, specialty_code as "specialtyCode",
    facility_id as "facilityId",
    (select json_build_object('id', id, 'name', name, 'city', city, 'address', address)
      from facilities where facilities.id = doctors.facility_id) as facility
  from doctors where doctors.id = offerings.provider_id and active) found)`;

interface Row {
  firstFreeAt: Date | null;
  providerId: string;
  serviceCode: string;
  serviceName: string | null;
  doctor: DoctorAtFacility | null;
  times: { first: FreeSlot[]; later: FreeSlot[] | null };
}

interface Prepared {
  execute(values: Record<string, unknown>): Promise<Row[]>;
}

/** Walks the offerings in order. Subqueries, unlike joins, run only for the rows of the page. */
function prepare(db: Db, name: string, ...filters: SQL[]): Prepared {
  const { firstFreeAt, providerId, serviceCode, serviceName } = offerings;
  const { beyondCursor, order } = keyset('asc', firstFreeAt, providerId, serviceCode);
  return db
    .select({
      firstFreeAt,
      providerId,
      serviceCode,
      serviceName,
      doctor: activeDoctor,
      times,
    })
    .from(offerings)
    .where(
      and(
        eq(offerings.serviceType, sql.placeholder('serviceType')),
        sql`${firstFreeAt} is not null`,
        beyondCursor,
        ...filters,
      ),
    )
    .orderBy(...order)
    .limit(pageLimit)
    .prepare(name);
}

const ofSpecialty = eq(offerings.specialtyKey, sql.placeholder('specialty'));
/** The trigram index serves `like`, and not `like all`. */
const withWords = sql`${like(offerings.searchText, sql.placeholder('longest'))}
  and ${offerings.searchText} like all (${sql.placeholder('patterns')})`;

const statements = statement((db) => ({
  browse: {
    all: prepare(db, 'list_providers'),
    specialty: prepare(db, 'list_providers_of_specialty', ofSpecialty),
  },
  search: {
    all: prepare(db, 'search_providers', withWords),
    specialty: prepare(db, 'search_providers_of_specialty', withWords, ofSpecialty),
  },
}));

export async function listProviders(db: Db, query: Query): Promise<Page<Provider>> {
  const { serviceType, specialty, q = '' } = query;
  const now = new Date();
  const cancellableAfter = after(now, CANCEL_NOTICE_MS);
  const patterns = searchPatterns(q).sort((one, other) => other.length - one.length);
  const finders = statements(db)[patterns.length > 0 ? 'search' : 'browse'];
  const finder = finders[specialty ? 'specialty' : 'all'];
  const filter = { serviceType, specialty, patterns, longest: patterns[0], now, cancellableAfter };

  const { items, next } = await readPage(query, {
    key: Cursor,
    first: ['-infinity', '', ''],
    read: (page) => finder.execute({ ...filter, ...page }),
    keyOf: (row) => [row.firstFreeAt, row.providerId, row.serviceCode],
    present: (row) => presentProvider(row, serviceType, cancellableAfter),
  });
  // The offerings' order is some seconds old; within the page, the slots just read decide.
  const firstStart = (provider: Provider): number => Date.parse(provider.slots[0]?.start ?? '');
  const listed = items.filter((provider) => provider !== null);
  return { items: listed.sort((one, other) => firstStart(one) - firstStart(other)), next };
}

/** Null for a doctor who was deactivated, or booked out, since the last refresh. */
function presentProvider(
  row: Row,
  serviceType: ServiceType,
  cancellableAfter: Date,
): Provider | null {
  const { doctor } = row;
  const { first, later } = row.times;
  if (!doctor || !first[0]) return null;
  const cancellable = (later ?? first).find(({ start }) => new Date(start) > cancellableAfter);
  const present = (slot: FreeSlot): Slot => presentFreeSlot(slot, doctor.id, serviceType);
  return {
    ...doctor,
    serviceType,
    service: presentService(row.serviceCode, row.serviceName),
    price: first[0].price,
    slots: first.map(present),
    firstCancellable: cancellable ? present(cancellable) : null,
  };
}
