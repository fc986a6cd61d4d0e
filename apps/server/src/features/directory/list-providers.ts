import {
  after,
  CANCEL_NOTICE_MS,
  NationalRef,
  textInput,
  type api,
  type Page,
  type ParsedRequestOf,
  type Provider,
} from '@portal/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { statement, type Db } from '../../db/database';
import { doctors, facilities, offerings, slots } from '../../db/tables';
import { CursorInstant, readCursor, toPage } from '../../platform/paging';
import { freeInOffering } from './free-slots';
import { presentDoctorAt, presentFreeSlot, presentService, type FreeSlot } from './present';
import { matchesSearch } from './search-text';

const FIRST_SLOTS = 3;
const Cursor = z.tuple([CursorInstant, NationalRef, textInput(200)]);

function firstSlots(afterPlaceholder: string, count: number): SQL<FreeSlot[]> {
  return sql`(select coalesce(json_agg(first), '[]') from (
    select ${slots.id}, ${slots.start}, ${slots.end}, ${slots.price} from ${slots}
    where ${freeInOffering(sql.placeholder(afterPlaceholder))}
    order by ${slots.start}, ${slots.id} limit ${sql.raw(String(count))}) first)`;
}

interface Row {
  offering: Pick<typeof offerings.$inferSelect, 'firstFreeAt' | 'serviceCode' | 'serviceName'>;
  doctor: Parameters<typeof presentDoctorAt>[0];
  facility: Parameters<typeof presentDoctorAt>[1];
  first: FreeSlot[];
  cancellable: FreeSlot[];
}

interface Prepared {
  execute(values: Record<string, unknown>): Promise<Row[]>;
}

/** Walks the offerings in order, and looks up slots for those of one page only. */
function prepare(db: Db, name: string, filter?: SQL): Prepared {
  const { firstFreeAt, providerId, serviceCode, serviceName } = offerings;
  const { id, name: doctorName, specialty, specialtyCode, facilityId } = doctors;
  return db
    .select({
      offering: { firstFreeAt, serviceCode, serviceName },
      doctor: { id, name: doctorName, specialty, specialtyCode, facilityId },
      facility: {
        id: facilities.id,
        name: facilities.name,
        city: facilities.city,
        address: facilities.address,
      },
      first: firstSlots('now', FIRST_SLOTS),
      cancellable: firstSlots('cancellableAfter', 1),
    })
    .from(offerings)
    .innerJoin(doctors, and(eq(doctors.id, providerId), sql`${doctors.active}`))
    .innerJoin(facilities, eq(facilities.id, facilityId))
    .where(
      and(
        eq(offerings.serviceType, sql.placeholder('serviceType')),
        sql`${firstFreeAt} is not null and (${firstFreeAt}, ${providerId}, ${serviceCode}) >
          (${sql.placeholder('at')}, ${sql.placeholder('providerId')}, ${sql.placeholder('code')})`,
        filter,
      ),
    )
    .orderBy(firstFreeAt, providerId, serviceCode)
    .limit(sql.placeholder('limit'))
    .prepare(name);
}

const ofSpecialty = eq(offerings.specialtyKey, sql.placeholder('specialty'));
const findAll = statement((db) => prepare(db, 'list_providers'));
const findOfSpecialty = statement((db) => prepare(db, 'list_providers_of_specialty', ofSpecialty));

function statementFor(db: Db, search = '', specialty = ''): Prepared {
  const matches = matchesSearch(offerings.searchText, search);
  // Unnamed, so planned each time: a rare word wants the trigram index, a common one the order.
  if (matches) return prepare(db, '', and(matches, specialty ? ofSpecialty : undefined));
  return (specialty ? findOfSpecialty : findAll)(db);
}

export async function listProviders(
  db: Db,
  query: ParsedRequestOf<typeof api.listProviders>['query'],
): Promise<Page<Provider>> {
  const { serviceType, q, specialty, limit } = query;
  const [at, providerId, code] = readCursor(query.cursor, Cursor) ?? ['-infinity', '', ''];
  const now = new Date();
  const rows = await statementFor(db, q, specialty).execute({
    serviceType,
    specialty,
    at,
    providerId,
    code,
    now,
    cancellableAfter: after(now, CANCEL_NOTICE_MS),
    limit: limit + 1,
  });

  const { items, next } = toPage(
    rows,
    limit,
    ({ offering, doctor }) => [offering.firstFreeAt, doctor.id, offering.serviceCode],
    ({ offering, doctor, facility, first, cancellable }): Provider[] => {
      if (!first[0]) return [];
      return [
        {
          ...presentDoctorAt(doctor, facility),
          serviceType,
          service: presentService(offering.serviceCode, offering.serviceName),
          price: first[0].price,
          slots: first.map((slot) => presentFreeSlot(slot, doctor.id, serviceType)),
          firstCancellable: cancellable[0]
            ? presentFreeSlot(cancellable[0], doctor.id, serviceType)
            : null,
        },
      ];
    },
  );
  // The offerings' order is some seconds old; within the page, the slots just read decide.
  const firstStart = (provider: Provider): number => Date.parse(provider.slots[0]?.start ?? '');
  return { items: items.flat().sort((one, other) => firstStart(one) - firstStart(other)), next };
}
