import type { GranteeType } from '@portal/contract';
import type { ConsentRow, OutsideRefusalRow, VisitSharingRow } from '../../db/tables';
import { groupByKeys } from './group-by-keys';
import { earliest } from './moments';

export type EntryFacts = Pick<
  ConsentRow,
  | 'granteeType'
  | 'granteeId'
  | 'state'
  | 'until'
  | 'parts'
  | 'includePrivate'
  | 'grantedAt'
  | 'narrowedAt'
  | 'closedSince'
  | 'changedAt'
>;
export type SharingFacts = Omit<VisitSharingRow, 'personId'>;
export type RefusalFacts = Pick<
  OutsideRefusalRow,
  'granteeType' | 'granteeId' | 'refusedAt' | 'closedSince'
>;

/** All that a patient has chosen, here or elsewhere. Each lookup takes constant time. */
export interface Choices<Entry extends EntryFacts = EntryFacts> {
  /** The stored entry, even a withdrawn one. */
  entry(type: GranteeType, id: string): Entry | undefined;
  /** Newest first. */
  sharingsWith(doctorId: string): SharingFacts[];
  /** The latest outside refusal that names this grantee. */
  refusedAt(type: RefusalFacts['granteeType'], id: string): Date | undefined;
  /** Since when outside refusals have named this grantee without a break. */
  refusedSince(type: RefusalFacts['granteeType'], id: string): Date | null;
}

export interface ChoiceRows<Entry extends EntryFacts = EntryFacts> {
  entries: Entry[];
  sharings: SharingFacts[];
  refusals: RefusalFacts[];
}

export function granteeKey(type: string, id: string): string {
  return `${type}~${id}`;
}

function byGrantee<Row extends { granteeType: string; granteeId: string }>(
  rows: Row[],
): Map<string, Row> {
  return new Map(rows.map((row) => [granteeKey(row.granteeType, row.granteeId), row]));
}

function newestFirst(sharings: SharingFacts[]): SharingFacts[] {
  return sharings.toSorted((a, b) => +b.chosenAt - +a.chosenAt || b.id - a.id);
}

export function indexChoices<Entry extends EntryFacts>(rows: ChoiceRows<Entry>): Choices<Entry> {
  const entries = byGrantee(rows.entries);
  const refusals = groupByKeys(
    rows.refusals.toSorted((a, b) => +a.refusedAt - +b.refusedAt),
    ({ granteeType, granteeId }) => [granteeKey(granteeType, granteeId)],
  );
  const sharings = groupByKeys(newestFirst(rows.sharings), ({ doctorId }) => [doctorId]);
  return {
    entry: (type, id) => entries.get(granteeKey(type, id)),
    sharingsWith: (doctorId) => sharings.get(doctorId) ?? [],
    refusedAt: (type, id) => refusals.get(granteeKey(type, id))?.at(-1)?.refusedAt,
    refusedSince: (type, id) =>
      earliest(
        (refusals.get(granteeKey(type, id)) ?? []).flatMap((one) => [
          one.closedSince,
          one.refusedAt,
        ]),
      ),
  };
}

/** The same choices with some entries replaced, at a cost that does not grow with the rest. */
export function withEntries<Entry extends EntryFacts>(
  choices: Choices<Entry>,
  entries: Entry[],
): Choices<Entry> {
  const changed = byGrantee(entries);
  return {
    ...choices,
    entry: (type, id) => changed.get(granteeKey(type, id)) ?? choices.entry(type, id),
  };
}

/** The same choices with those for one doctor's visits replaced. */
export function withSharings<Entry extends EntryFacts>(
  choices: Choices<Entry>,
  doctorId: string,
  sharings: SharingFacts[],
): Choices<Entry> {
  const sorted = newestFirst(sharings);
  return {
    ...choices,
    sharingsWith: (id) => (id === doctorId ? sorted : choices.sharingsWith(id)),
  };
}

/** A withdrawn grant counts as no entry. */
export function findEntry<Entry extends EntryFacts>(
  choices: Choices<Entry>,
  type: GranteeType,
  id: string,
): Entry | undefined {
  const entry = choices.entry(type, id);
  return entry?.state === 'withdrawn' ? undefined : entry;
}
