import type { Page, PrivateEntry, RecordPart } from '@portal/contract';
import type { NationalRecord } from '../../gateways/ehealth';
import type { Context, PatientCaller } from '../../platform/context';
import { found, Refusal } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';
import { actFor, lockPerson, recordOwner } from '../people';
import { announceToDoctor } from './announce';
import { groupByKeys } from './group-by-keys';
import { openedVisits } from './opened-visits';
import { changedParts, entryId, followsPrivacy, privacyOf, type PrivacyMarks } from './privacy';
import {
  loadMarks,
  marksUnder,
  newMark,
  readStoredMarks,
  replaceMark,
  type MarkedRecord,
} from './privacy-marks';
import { decideForVisit } from './visit-access';
import { logQuietly } from './write-log';

/** Private entries are the patient's alone, so a guardian is refused. */
async function readOwnRecord(
  context: Context,
  caller: PatientCaller,
  askedFor: string | undefined,
): Promise<MarkedRecord> {
  const personId = await actFor(context, caller, askedFor, 'records');
  if (personId !== caller.personId) throw new Refusal('records_closed');
  const owner = await recordOwner(context, personId);
  const record = await context.ehealth.readRecord(owner);
  if (!record.diagnoses || !record.visits) throw new Refusal('ehealth_unavailable');
  return { personId: owner.id, record, secret: context.settings.secret };
}

function presentEntries(record: NationalRecord, marks: PrivacyMarks): PrivateEntry[] {
  const privacy = privacyOf(record, marks);
  const visits = record.visits ?? [];
  const links = groupByKeys(visits, ({ diagnosisIds }) => diagnosisIds);
  const diagnoses = (record.diagnoses ?? []).map((diagnosis): PrivateEntry => ({
    id: entryId('diagnosis', diagnosis.id),
    kind: 'diagnosis',
    name: diagnosis.name,
    date: diagnosis.since,
    facility: null,
    suspected: diagnosis.suspected,
    resolved: !diagnosis.current,
    linkedVisits: links.get(diagnosis.id)?.length ?? 0,
    private: privacy.ofDiagnosis(diagnosis),
    fixedBy: diagnosis.isAllergy ? 'allergy' : null,
  }));
  const past = visits.map((visit): PrivateEntry => ({
    id: entryId('visit', visit.id),
    kind: 'visit',
    name: visit.title,
    date: visit.date,
    facility: visit.facility,
    suspected: false,
    resolved: false,
    linkedVisits: 0,
    private: privacy.ofVisit(visit),
    fixedBy: privacy.throughDiagnosis(visit) ? 'diagnosis' : null,
  }));
  return [...diagnoses.sort((a, b) => Number(a.resolved) - Number(b.resolved)), ...past];
}

export async function listPrivateEntries(
  context: Context,
  caller: PatientCaller,
  askedFor: string | undefined,
): Promise<Page<PrivateEntry>> {
  const own = await readOwnRecord(context, caller, askedFor);
  return { items: presentEntries(own.record, await loadMarks(context.db, own)), next: null };
}

export async function setPrivateEntry(
  context: Context,
  caller: PatientCaller,
  change: { personId?: string; id: string; private: boolean },
): Promise<PrivateEntry> {
  const own = await readOwnRecord(context, caller, change.personId);
  const { personId, record } = own;
  const entryUnder = (marks: PrivacyMarks): PrivateEntry =>
    found(presentEntries(record, marks).find(({ id }) => id === change.id));
  if (entryUnder(new Map()).fixedBy === 'allergy' && change.private) {
    throw new Refusal('never_private');
  }

  return context.transact(async (tx) => {
    await lockPerson(tx, personId);
    const stored = await readStoredMarks(tx.db, personId);
    const others = stored.filter((mark) => mark.entryId !== change.id);
    // "Visible" is stored only where it is needed, so that a label added later still hides the entry.
    const unmarked = entryUnder(marksUnder(own, others));
    const needsMark = change.private || (unmarked.private && !unmarked.fixedBy);
    const mark = needsMark ? newMark(own, change.id, change.private) : null;
    await replaceMark(tx.db, own, change.id, mark);

    const before = marksUnder(own, stored);
    const after = marksUnder(own, mark ? [...others, mark] : others);
    const entry = entryUnder(after);
    if (entry.private !== entryUnder(before).private) {
      await recordChange(tx, caller, personId, entry.private, changedParts(record, before, after));
    }
    return entry;
  });
}

/**
 * Guardians hear nothing of it. A doctor hears only if their open page shows one of the changed
 * `parts`: an update after which the page looks the same would betray a private entry.
 */
async function recordChange(
  tx: Tx,
  { userId }: PatientCaller,
  personId: string,
  isPrivate: boolean,
  parts: RecordPart[],
): Promise<void> {
  const at = new Date();
  const kind = isPrivate ? 'made_private' : 'made_visible';
  await logQuietly(tx, personId, [{ kind, at, parts, actorPersonId: personId }]);
  tx.publish([`user:${userId}`], { kind: 'access-log', id: personId });
  tx.publish([`user:${userId}`], { kind: 'consent', id: personId });
  for (const visit of await openedVisits(tx, personId)) {
    const seen = await decideForVisit(tx.db, visit, at);
    if (followsPrivacy(seen) && parts.some((part) => seen.parts.includes(part))) {
      announceToDoctor(tx, visit);
    }
  }
}
