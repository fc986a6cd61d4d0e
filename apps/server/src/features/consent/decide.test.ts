import { describe, expect, test } from 'vitest';
import { decide, presentAccess, type EntryFacts, type VisitFacts } from './decide';

const NOW = new Date('2027-05-10T08:00:00Z');

const entries = {
  absent: null,
  withdrawn: { state: 'withdrawn', until: null },
  endless: { state: 'granted', until: null },
  endsToday: { state: 'granted', until: '2027-05-10' },
  endsLater: { state: 'granted', until: '2027-06-30' },
  endedYesterday: { state: 'granted', until: '2027-05-09' },
  revoked: { state: 'revoked', until: null },
} as const;
type EntryName = keyof typeof entries;

const meaning = {
  absent: 'none',
  withdrawn: 'none',
  endless: 'live',
  endsToday: 'live',
  endsLater: 'live',
  endedYesterday: 'shut',
  revoked: 'shut',
} as const;

const ends = {
  coming: new Date('2027-05-12T10:00:00Z'),
  lastInstant: new Date('2027-05-09T08:00:00.001Z'),
  lapsed: new Date('2027-05-09T08:00:00Z'),
};

const columns = (['booked', 'completed', 'no_show', 'cancelled'] as const).flatMap((status) =>
  Object.values(ends).map((end) => ({ status, end })),
);

// Y is access. Each group is one status, with the visit coming, at its last instant, and lapsed.
//  doctor  booked at  works at now   booked completed no-show cancelled
const TABLE = `
    live    any        any            YYY    YYY       YYY     ---
    shut    any        any            ---    ---       ---     ---
    none    none       same           YY-    YY-       ---     ---
    none    live       same           YYY    YYY       YYY     ---
    none    shut       any            ---    ---       ---     ---
    none    none       none           YY-    YY-       ---     ---
    none    none       live           YY-    YY-       ---     ---
    none    none       shut           ---    ---       ---     ---
    none    live       none           YY-    YY-       ---     ---
    none    live       live           YY-    YY-       ---     ---
    none    live       shut           ---    ---       ---     ---`
  .trim()
  .split('\n')
  .map((line) => line.trim().split(/\s+/));

function choices(
  doctor: EntryName,
  bookedAt: EntryName,
  worksAt: EntryName | 'same',
): EntryFacts[] {
  const named = [
    ['doctor', 'd', doctor],
    ['facility', 'old', bookedAt],
    ['facility', 'new', worksAt === 'same' ? 'absent' : worksAt],
    // Ids are unique only within their type, so these two must never count.
    ['facility', 'd', 'revoked'],
    ['doctor', 'old', 'endless'],
  ] as const;
  return named.flatMap(([granteeType, granteeId, name]) => {
    const entry = entries[name];
    return entry ? [{ granteeType, granteeId, ...entry }] : [];
  });
}

function visitOf(facts: Partial<VisitFacts> = {}): VisitFacts {
  const place = { doctorId: 'd', facilityId: 'old', doctorFacilityId: 'old' };
  return { status: 'booked', end: ends.coming, ...place, ...facts };
}

const names = Object.keys(entries) as EntryName[];
const rows = names.flatMap((doctor) =>
  names.flatMap((bookedAt) =>
    [...names, 'same' as const].map((worksAt) => ({ doctor, bookedAt, worksAt })),
  ),
);

describe('every doctor entry, facility entry, end date and visit state', () => {
  test.each(rows)('doctor $doctor, booked at $bookedAt, works at $worksAt', (row) => {
    const { doctor, bookedAt, worksAt } = row;
    const key = [
      meaning[doctor],
      meaning[bookedAt],
      worksAt === 'same' ? 'same' : meaning[worksAt],
    ];
    const matching = TABLE.filter((line) => key.every((it, at) => [it, 'any'].includes(line[at]!)));
    expect(matching).toHaveLength(1);

    const given = choices(doctor, bookedAt, worksAt);
    const doctorFacilityId = worksAt === 'same' ? 'old' : 'new';
    const visits = columns.map((column) => visitOf({ ...column, doctorFacilityId }));
    const marks = visits.map((visit) => (decide(visit, given, NOW).allowed ? 'Y' : '-'));
    expect(marks.join('')).toBe(matching[0]!.slice(3).join(''));

    // An open page blanks at `endsAt`, so it must be exactly where access stops.
    for (const visit of visits) {
      const { allowed, endsAt } = decide(visit, given, NOW);
      if (!allowed) continue;
      const lastInstant = new Date((endsAt ?? new Date('2100-01-01')).getTime() - 1);
      expect(decide(visit, given, lastInstant).allowed).toBe(true);
      if (endsAt) expect(decide(visit, given, endsAt).allowed).toBe(false);
    }
  });
});

test.each([
  ['doctor', choices('endsToday', 'absent', 'same'), 'expired'],
  ['facility', choices('absent', 'endsToday', 'same'), 'facility_expired'],
])('the end date of a %s includes its whole day in Yerevan', (_type, given, reason) => {
  const at = (instant: string) => presentAccess(decide(visitOf(), given, new Date(instant)));
  expect(at('2027-05-10T19:59:59.999Z')).toMatchObject({ allowed: true, lastDay: '2027-05-10' });
  expect(at('2027-05-10T20:00:00.000Z')).toEqual({ allowed: false, reason, lastDay: null });
});
