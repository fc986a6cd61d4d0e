import { ALL_PARTS, USUAL_SCOPE, type RecordPart } from '@portal/contract';
import { describe, expect, test } from 'vitest';
import { indexChoices, type ChoiceRows, type Choices, type EntryFacts } from './choices';
import { decide, type VisitFacts } from './decide';
import { presentAccess } from './present-access';

const NOW = new Date('2027-05-10T08:00:00Z');

/** The nth of some moments before now. Visits are booked at the fifth. */
const moment = (n: number) => new Date(Date.UTC(2027, 4, n));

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

function choices(doctor: EntryName, bookedAt: EntryName, worksAt: EntryName | 'same'): Choices {
  const named = [
    ['doctor', 'd', doctor],
    ['facility', 'old', bookedAt],
    ['facility', 'new', worksAt === 'same' ? 'absent' : worksAt],
    // Ids are unique only within their type, so these two must never count.
    ['facility', 'd', 'revoked'],
    ['doctor', 'old', 'endless'],
  ] as const;
  const stored = named.flatMap(([granteeType, granteeId, name]) => {
    const entry = entries[name];
    return entry ? [{ ...PLAIN_GRANT, granteeType, granteeId, ...entry }] : [];
  });
  return indexChoices({ entries: stored, sharings: [], refusals: [] });
}

const PLAIN_GRANT = {
  ...USUAL_SCOPE,
  state: 'granted',
  until: null,
  grantedAt: null,
  narrowedAt: null,
  closedSince: null,
  changedAt: moment(1),
} as const;

function postsAt(held: string[], doubtful: string[] = []): VisitFacts['doctor'] {
  return {
    id: 'd',
    heldFacilityIds: held,
    possibleFacilityIds: [...held, ...doubtful],
    formerFacilities: {},
  };
}

function visitOf(facts: Partial<VisitFacts> = {}): VisitFacts {
  const place = { id: 'v', createdAt: moment(5), facilityId: 'old', doctor: postsAt(['old']) };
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
    const posts = postsAt([worksAt === 'same' ? 'old' : 'new']);
    const visits = columns.map((column) => visitOf({ ...column, doctor: posts }));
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
  const at = (instant: string) =>
    presentAccess(decide(visitOf(), given, new Date(instant)), 'patient');
  expect(at('2027-05-10T19:59:59.999Z')).toMatchObject({ allowed: true, lastDay: '2027-05-10' });
  expect(at('2027-05-10T20:00:00.000Z')).toMatchObject({ allowed: false, reason, lastDay: null });
});

describe('parts, sharing, private entries and outside refusals', () => {
  const LETTERS: Record<string, RecordPart> = {
    A: 'allergies',
    D: 'diagnoses',
    V: 'recentVisits',
    C: 'complaint',
  };
  const scopeIn = (letters: string) => ({
    parts: ALL_PARTS.filter((part) => [...letters].some((letter) => LETTERS[letter] === part)),
    includePrivate: letters.includes('P'),
  });
  const GRANTEES = {
    doctor: { granteeType: 'doctor', granteeId: 'd' },
    clinic: { granteeType: 'facility', granteeId: 'old' },
    second: { granteeType: 'facility', granteeId: 'new' },
    all: { granteeType: 'everybody', granteeId: '' },
  } as const;

  /** Reads `act:who:parts@moment`, as in the table below. */
  function choicesIn(story: string): Choices {
    const rows: ChoiceRows = { entries: [], sharings: [], refusals: [] };
    for (const [id, event] of story.split(' ').filter(Boolean).entries()) {
      const [act, who = '', letters = '', at] = event.split(/[:@]/);
      const [scope, time, grantee] = [scopeIn(letters), moment(Number(at)), GRANTEES[who]];
      const entry: EntryFacts = { ...PLAIN_GRANT, ...grantee, ...scope };
      if (act === 'grant') rows.entries.push({ ...entry, grantedAt: time });
      if (act === 'narrow') rows.entries.push({ ...entry, grantedAt: moment(1), narrowedAt: time });
      if (act === 'revoke') rows.entries.push({ ...entry, state: 'revoked', narrowedAt: time });
      if (act === 'withdraw') rows.entries.push({ ...entry, state: 'withdrawn', narrowedAt: time });
      if (act === 'refuse') rows.refusals.push({ ...grantee, refusedAt: time });
      if (act === 'share' || act === 'limit') {
        const sharing = { id, doctorId: 'd', visitId: who, decidesAlone: act === 'share' };
        rows.sharings.push({ ...sharing, ...scope, chosenAt: time });
      }
    }
    return indexChoices(rows);
  }

  // The doctor has posts at `clinic`, where the visit `v` is, and at `second`. P is private entries.
  // The columns are what is seen: before the visit, after a no-show, and a day after its end.
  test.each([
    ['', 'ADVC', '', ''],
    ['grant:doctor:AD@1', 'AD', 'AD', 'AD'],
    ['grant:doctor:ADP@1', 'ADP', 'ADP', 'ADP'],
    ['grant:clinic:AV@1', 'AV', 'AV', 'AV'],
    ['grant:clinic:ADP@1', 'AD', 'AD', 'AD'],
    ['grant:clinic:AV@1 grant:doctor:D@2', 'D', 'D', 'D'],
    ['grant:second:A@1', 'ADVC', '', ''],
    ['revoke:second:@1', '', '', ''],
    ['revoke:second:@1 grant:clinic:ADVC@2', '', '', ''],
    ['withdraw:doctor:A@2', 'A', '', ''],
    ['grant:clinic:ADVC@1 withdraw:doctor:A@2', 'A', 'A', 'A'],
    ['withdraw:doctor:A@2 grant:clinic:AD@3', 'AD', 'AD', 'AD'],

    ['share:v:AC@6', 'AC', '', ''],
    ['share:v:@6', '', '', ''],
    ['share:v:AC@6 share:v:DP@7', 'DP', '', ''],
    ['grant:doctor:AD@1 share:v:DVP@6', 'DVP', 'D', 'D'],
    ['grant:doctor:DP@1 share:v:DVP@6', 'DVP', 'DP', 'DP'],
    ['grant:doctor:ADVC@1 share:v:@6', '', '', ''],
    ['revoke:doctor:@1 share:v:ADVC@6', 'ADVC', '', ''],
    ['revoke:clinic:@1 share:v:A@6', 'A', '', ''],
    ['share:v:AD@6 revoke:doctor:@7', '', '', ''],
    ['share:v:AD@6 revoke:clinic:@7', '', '', ''],
    ['share:v:AD@6 revoke:second:@7', '', '', ''],
    ['share:v:ADP@6 narrow:doctor:DV@7', 'D', 'D', 'D'],
    ['share:v:ADP@6 narrow:clinic:DV@7', 'D', 'D', 'D'],
    ['share:v:AD@6 grant:clinic:ADVC@7', 'AD', 'AD', 'AD'],
    ['revoke:doctor:@1 limit:v:AD@6', '', '', ''],
    ['limit:v:ADP@6', 'AD', '', ''],

    ['share:earlier:A@3', 'A', '', ''],
    ['share:earlier:A@2 share:another:ADP@3', 'AD', '', ''],
    ['revoke:doctor:@1 share:earlier:ADVC@3', '', '', ''],
    ['share:earlier:A@6', 'ADVC', '', ''],
    ['share:earlier:A@3 share:v:DV@6', 'DV', '', ''],

    ['refuse:doctor:@2', '', '', ''],
    ['refuse:second:@2', '', '', ''],
    ['refuse:all:@2', '', '', ''],
    ['grant:doctor:AD@1 refuse:clinic:@2', '', '', ''],
    ['refuse:all:@2 grant:doctor:AD@3', 'AD', 'AD', 'AD'],
    ['refuse:all:@2 narrow:doctor:AD@3', '', '', ''],
    ['refuse:clinic:@2 grant:clinic:ADVC@3', '', '', ''],
    ['refuse:doctor:@2 share:v:AC@6', 'AC', '', ''],
    ['share:v:AC@6 refuse:doctor:@7', '', '', ''],
  ])('%s', (story, ...expected) => {
    const states = [{}, { status: 'no_show' }, { status: 'completed', end: ends.lapsed }] as const;
    const decisions = states.map((state) =>
      decide(visitOf({ ...state, doctor: postsAt(['old', 'new']) }), choicesIn(story), NOW),
    );
    expect(decisions).toMatchObject(
      expected.map((letters) => ({ ...scopeIn(letters), allowed: letters !== '' })),
    );
  });

  test.each([
    ['holds no post', postsAt([]), 'grant:doctor:ADVC@1 share:v:ADVC@6', ''],
    ['holds only a post in doubt', postsAt([], ['old']), '', ''],
    ['may hold a post at a revoked clinic', postsAt(['old'], ['new']), 'revoke:second:@1', ''],
    ['has left a clinic that had some parts', postsAt(['new']), 'grant:clinic:A@1', 'A'],
  ])('a doctor who %s', (_case, doctor, story, letters) => {
    expect(decide(visitOf({ doctor }), choicesIn(story), NOW)).toMatchObject(scopeIn(letters));
  });

  test('a guardian is not told that private entries are included', () => {
    const decision = decide(visitOf(), choicesIn('grant:doctor:DP@1'), NOW);
    expect(presentAccess(decision, 'patient').includePrivate).toBe(true);
    expect(presentAccess(decision, 'guardian').includePrivate).toBe(false);
  });
});
