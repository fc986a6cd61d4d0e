import {
  after,
  CANCEL_NOTICE_MS,
  DEFAULT_PAGE_SIZE,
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
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { statement, type Db } from '../../db/database';
import { offerings, slots } from '../../db/tables';
import { CursorInstant, readCursor, toPage } from '../../platform/paging';
import { freeInOffering } from './free-slots';
import { presentFreeSlot, presentService, type FreeSlot } from './present';
import { matchesSearch } from './search-text';

type Query = ParsedRequestOf<typeof api.listProviders>['query'];

const FIRST_SLOTS = 3;
const Cursor = z.tuple([CursorInstant, NationalRef, textInput(200)]);

function firstSlots(afterPlaceholder: string, count: number): SQL<FreeSlot[]> {
  return sql`(select coalesce(json_agg(first), '[]') from (
    select ${slots.id}, ${slots.start}, ${slots.end}, ${slots.price} from ${slots}
    where ${freeInOffering(sql.placeholder(afterPlaceholder))}
    order by ${slots.start}, ${slots.id} limit ${sql.raw(String(count))}) first)`;
}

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
  first: FreeSlot[];
  cancellable: FreeSlot[];
}

interface Prepared {
  execute(values: Record<string, unknown>): Promise<Row[]>;
}

/** Walks the offerings in order. Subqueries, unlike joins, run only for the rows of the page. */
function prepare(db: Db, name: string, limit: number, filter?: SQL): Prepared {
  const { firstFreeAt, providerId, serviceCode, serviceName } = offerings;
  return db
    .select({
      firstFreeAt,
      providerId,
      serviceCode,
      serviceName,
      doctor: activeDoctor,
      first: firstSlots('now', FIRST_SLOTS),
      cancellable: firstSlots('cancellableAfter', 1),
    })
    .from(offerings)
    .where(
      and(
        eq(offerings.serviceType, sql.placeholder('serviceType')),
        sql`${firstFreeAt} is not null and (${firstFreeAt}, ${providerId}, ${serviceCode}) >
          (${sql.placeholder('at')}, ${sql.placeholder('providerId')}, ${sql.placeholder('code')})`,
        filter,
      ),
    )
    .orderBy(firstFreeAt, providerId, serviceCode)
    .limit(limit + 1)
    .prepare(name);
}

const findUnfiltered = statement((db) => prepare(db, 'list_providers', DEFAULT_PAGE_SIZE));

function statementFor(db: Db, { q = '', specialty, limit }: Query): Prepared {
  const filter = and(
    matchesSearch(offerings.searchText, q),
    specialty ? eq(offerings.specialtyKey, specialty) : undefined,
  );
  // Unnamed, so planned each time: a rare word wants the trigram index, a common one the order.
  return filter || limit !== DEFAULT_PAGE_SIZE
    ? prepare(db, '', limit, filter)
    : findUnfiltered(db);
}

export async function listProviders(db: Db, query: Query): Promise<Page<Provider>> {
  const { serviceType, limit } = query;
  const [at, providerId, code] = readCursor(query.cursor, Cursor) ?? ['-infinity', '', ''];
  const now = new Date();
  const rows = await statementFor(db, query).execute({
    serviceType,
    at,
    providerId,
    code,
    now,
    cancellableAfter: after(now, CANCEL_NOTICE_MS),
  });

  const { items, next } = toPage(
    rows,
    limit,
    (row) => [row.firstFreeAt, row.providerId, row.serviceCode],
    (row) => presentProvider(row, serviceType),
  );
  // The offerings' order is some seconds old; within the page, the slots just read decide.
  const firstStart = (provider: Provider): number => Date.parse(provider.slots[0]?.start ?? '');
  const listed = items.filter((provider) => provider !== null);
  return { items: listed.sort((one, other) => firstStart(one) - firstStart(other)), next };
}

/** Null for a doctor who was deactivated, or booked out, since the last refresh. */
function presentProvider(row: Row, serviceType: ServiceType): Provider | null {
  const { doctor, first, cancellable } = row;
  if (!doctor || !first[0]) return null;
  const present = (slot: FreeSlot): Slot => presentFreeSlot(slot, doctor.id, serviceType);
  return {
    ...doctor,
    serviceType,
    service: presentService(row.serviceCode, row.serviceName),
    price: first[0].price,
    slots: first.map(present),
    firstCancellable: cancellable.map(present)[0] ?? null,
  };
}
