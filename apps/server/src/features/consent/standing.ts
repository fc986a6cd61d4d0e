import { after } from '@portal/contract';
import type { Db } from '../../db/database';
import type { ConsentRow } from '../../db/tables';
import { found } from '../../platform/errors';
import { granteeKey, indexChoices, type ChoiceRows, type Choices } from './choices';
import { facilitiesBearingOn } from './decide';
import { groupByKeys } from './group-by-keys';
import type { Grantee, GranteeRef } from './grantees';
import { readStandingRows, type Focus, type StandingRows, type VisitInPlay } from './standing-rows';

export type Entry = ConsentRow & { grantee: Grantee };

export type StandingVisit = VisitInPlay & { doctor: Grantee };

/** All that one patient's consents depend on, at one moment. */
export interface Standing {
  personId: string;
  now: Date;
  /**
   * The time to store with a choice made now. Choices override one another by their times, so it is
   * later than all stored ones even where another server's clock runs ahead.
   */
  choiceTime: Date;
  choices: Choices<Entry>;
  entries: Entry[];
  /** The doctors and facilities that outside refusals name. */
  refused: Grantee[];
  /** Coming and just finished visits, and enough older ones to tell what each doctor sees; oldest first. */
  visits: StandingVisit[];
  /** The visits whose page a doctor may have open. */
  opened: StandingRows['opened'];
  /** The grantee that was asked about. One that the directory does not know is not found. */
  grantee(ref: GranteeRef): Grantee;
  /** The visits on which a grantee's entry can bear. */
  visitsOf(grantee: GranteeRef): StandingVisit[];
  /** The ids of the doctors who have both an entry and a post at a facility. */
  doctorsAt(facilityId: string): string[];
}

export async function loadStanding(db: Db, personId: string, focus: Focus = {}): Promise<Standing> {
  const stored = await readStandingRows(db, personId, focus);
  // Taken after the read, which may have waited for the person's lock.
  const now = new Date();
  const grantees = new Map(stored.grantees.map((one) => [granteeKey(one.type, one.id), one]));
  const known = (type: string, id: string): Grantee | undefined =>
    grantees.get(granteeKey(type, id));
  const entries = stored.entries.flatMap((entry) => {
    const grantee = known(entry.granteeType, entry.granteeId);
    return grantee ? { grantee, ...entry } : [];
  });
  const visits = stored.visits
    .flatMap((visit) => {
      const doctor = known('doctor', visit.doctorId);
      return doctor ? { doctor, ...visit } : [];
    })
    .sort((one, other) => +one.start - +other.start);

  const choices = indexChoices({ entries, sharings: stored.sharings, refusals: stored.refusals });
  const visitsByGrantee = groupByKeys(visits, (visit) => [
    granteeKey('doctor', visit.doctor.id),
    ...facilitiesBearingOn(visit, choices).map((id) => granteeKey('facility', id)),
  ]);
  const entriesByPost = groupByKeys(entries, ({ grantee }) => grantee.possibleFacilityIds);
  return {
    personId,
    now,
    choiceTime: nextChoiceTime(stored, now),
    choices,
    entries,
    refused: stored.refusals.flatMap(
      ({ granteeType, granteeId }) => known(granteeType, granteeId) ?? [],
    ),
    visits,
    opened: stored.opened,
    grantee: ({ type, id }) => found(known(type, id)),
    visitsOf: ({ type, id }) => visitsByGrantee.get(granteeKey(type, id)) ?? [],
    doctorsAt: (facilityId) =>
      entriesByPost.get(facilityId)?.map(({ granteeId }) => granteeId) ?? [],
  };
}

function nextChoiceTime({ entries, sharings, refusals }: ChoiceRows, now: Date): Date {
  const stored = [
    ...entries.flatMap(({ grantedAt, narrowedAt }) => [grantedAt, narrowedAt]),
    ...sharings.map(({ chosenAt }) => chosenAt),
    ...refusals.map(({ refusedAt }) => refusedAt),
  ];
  return stored.reduce<Date>(
    (time, other) => (other && other >= time ? after(other, 1) : time),
    now,
  );
}
