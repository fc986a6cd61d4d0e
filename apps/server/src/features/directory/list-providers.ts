import {
  after,
  CANCEL_NOTICE_MS,
  NationalRef,
  textInput,
  type api,
  type DoctorAtFacility,
  type Language,
  type Page,
  type ParsedRequestOf,
  type Provider,
  type ServiceType,
  type Slot,
} from '@portal/contract';
import { and, eq, like, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { statement, type Db } from '../../db/database';
import { canPractise } from '../../db/posts';
import { offerings } from '../../db/tables';
import { CursorInstant, keyset, pageLimit, readPage } from '../../platform/http/paging';
import { doctorIsFree, earliestSlots, foundAsJson, foundSlots, freeInOffering } from './free-slots';
import { presentFreeSlot, presentLanguages, presentService, type FreeSlot } from './present';
import { lastResortOf, ranksOf, type Rank } from './search/ranks';
import { longestPattern } from './search/search-text';

const FIRST_SLOTS = 3;
/** The last part is the rank. */
const Cursor = z.tuple([CursorInstant, NationalRef, textInput(200), NationalRef, z.int().min(0)]);
const START_OF_RANK = { key0: '-infinity', key1: '', key2: '', key3: '' };

const freeAfter = (moment: string): SQL => freeInOffering(sql.placeholder(moment), doctorIsFree);

/** A second lookup is needed only where none of the first slots can still be cancelled. */
const times = sql<Row['times']>`(select json_build_object('first', ${foundAsJson}, 'later',
    case when max(found.start) <= ${sql.placeholder('cancellableAfter')}
      then ${earliestSlots(freeAfter('cancellableAfter'), 1)} end)
  from ${foundSlots(freeAfter('now'), FIRST_SLOTS)})`;

const practisingDoctor = sql<Row['doctor']>`(select to_json(found) from (
  select doctors.id, doctors.name, languages, offerings.specialty,
    offerings.specialty_code as "specialtyCode", offerings.facility_id as "facilityId",
    (select json_build_object('id', id, 'name', name, 'city', city, 'address', address)
      from facilities where facilities.id = offerings.facility_id) as facility
  from doctors where doctors.id = offerings.provider_id
    and ${canPractise(sql`doctors.id`, sql.placeholder('now'))}) found)`;

const inNoEarlierRank = sql`(
  select bool_or(coalesce(rank.specialty = specialty_key, true) and search_text like all (patterns))
  from json_to_recordset(${sql.placeholder('earlier')}) as rank (specialty text, patterns text[])
) is not true`;

interface Row {
  firstFreeAt: Date | null;
  providerId: string;
  serviceCode: string;
  facilityId: string;
  serviceName: string | null;
  doctor: (DoctorAtFacility & { languages: string[] }) | null;
  times: { first: FreeSlot[]; later: FreeSlot[] | null };
}

type RankedRow = Row & { rank: number };
type Values = Record<string, unknown>;

interface Prepared {
  execute(values: Values): Promise<Row[]>;
}

/** Walks the offerings in order. Subqueries, unlike joins, run only for the rows of the page. */
function prepare(db: Db, name: string, ...filters: SQL[]): Prepared {
  const { firstFreeAt, providerId, serviceCode, facilityId, serviceName } = offerings;
  const key = { firstFreeAt, providerId, serviceCode, facilityId };
  const { beyondCursor, order } = keyset('asc', ...Object.values(key));
  return db
    .select({ ...key, serviceName, doctor: practisingDoctor, times })
    .from(offerings)
    .where(
      and(
        eq(offerings.serviceType, sql.placeholder('serviceType')),
        sql`${firstFreeAt} is not null`,
        beyondCursor,
        ...filters,
        inNoEarlierRank,
      ),
    )
    .orderBy(...order)
    .limit(pageLimit)
    .prepare(name);
}

const ofSpecialty = eq(offerings.specialtyKey, sql.placeholder('specialty'));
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

function readRank(db: Db, { specialty, patterns }: Rank, values: Values): Promise<Row[]> {
  const longest = longestPattern(patterns);
  const finder = statements(db)[longest ? 'search' : 'browse'][specialty ? 'specialty' : 'all'];
  return finder.execute({ ...values, specialty, patterns, longest });
}

/** Reads rank after rank until the page is full, so that each can be read in an index's order. */
async function readRanks(db: Db, ranks: Rank[], values: Values): Promise<RankedRow[]> {
  const rows: RankedRow[] = [];
  for (const [place, rank] of ranks.entries()) {
    const limit = Number(values.limit) - rows.length;
    if (place < Number(values.key4) || limit === 0) continue;
    const from = place === values.key4 ? {} : START_OF_RANK;
    const earlier = JSON.stringify(ranks.slice(0, place));
    const found = await readRank(db, rank, { ...values, ...from, earlier, limit });
    rows.push(...found.map((row) => ({ rank: place, ...row })));
  }
  return rows;
}

export async function listProviders(
  db: Db,
  { query, language }: ParsedRequestOf<typeof api.listProviders> & { language: Language },
): Promise<Page<Provider>> {
  const { serviceType } = query;
  const now = new Date();
  const cancellableAfter = after(now, CANCEL_NOTICE_MS);
  const ranks = await ranksOf(db, query);

  async function read(page: Values): Promise<RankedRow[]> {
    const values = { ...page, serviceType, now, cancellableAfter };
    const rows = await readRanks(db, ranks, values);
    const continuesRanks = query.cursor && Number(page.key4) < ranks.length;
    if (rows.length > 0 || continuesRanks) return rows;
    const lastResort = await lastResortOf(db, query);
    return readRanks(db, [...ranks, ...lastResort], { ...values, key4: ranks.length });
  }

  const { items, next } = await readPage(query, {
    key: Cursor,
    first: [...Object.values(START_OF_RANK), 0],
    read,
    keyOf: (row) => [row.firstFreeAt, row.providerId, row.serviceCode, row.facilityId, row.rank],
    present: (row) => row,
  });
  // The offerings' order is some seconds old; within the page, the slots just read decide.
  const firstStart = (row: Row): number => Date.parse(row.times.first[0]?.start ?? '');
  return {
    items: items
      .filter((row) => row.times.first.length > 0)
      .sort((one, other) => one.rank - other.rank || firstStart(one) - firstStart(other))
      .flatMap((row) => presentProvider(row, serviceType, cancellableAfter, language) ?? []),
    next,
  };
}

/** Null for a doctor who stopped practising, or was booked out, since the last refresh. */
function presentProvider(
  row: Row,
  serviceType: ServiceType,
  cancellableAfter: Date,
  language: Language,
): Provider | null {
  const { doctor } = row;
  const { first, later } = row.times;
  if (!doctor || !first[0]) return null;
  const cancellable = (later ?? first).find(({ start }) => new Date(start) > cancellableAfter);
  const present = (slot: FreeSlot): Slot => presentFreeSlot(slot, doctor.id, serviceType);
  return {
    serviceType,
    ...doctor,
    languages: presentLanguages(doctor.languages, language),
    service: presentService(row.serviceCode, row.serviceName),
    price: first[0].price,
    slots: first.map(present),
    firstCancellable: cancellable ? present(cancellable) : null,
  };
}
