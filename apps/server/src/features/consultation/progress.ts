import { MINUTE_MS, type Attempt } from '@portal/contract';
import { statement } from '../../db/database';
import { placeholdersOf } from '../../db/placeholders';
import { consultations, type ConsultationRow, type VisitRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { expectedStart, type VisitView } from '../visits';

/** Beyond this many, only an attempt that can change the outcome is added. */
const LISTED_ATTEMPTS = 20;

export function progressOf({ visit, consultation }: VisitView): ConsultationRow {
  return (
    consultation ?? {
      visitId: visit.id,
      attempts: [],
      patientEnteredAt: null,
      patientPresentUntil: null,
      doctorPresentUntil: null,
      connectedAt: null,
    }
  );
}

const upsertProgress = statement((db) => {
  const progress = placeholdersOf(consultations);
  return db
    .insert(consultations)
    .values(progress)
    .onConflictDoUpdate({ target: consultations.visitId, set: progress })
    .prepare('save_consultation');
});

/** The caller holds the lock of the visit's person. */
export async function saveProgress(tx: Tx, progress: ConsultationRow): Promise<void> {
  await upsertProgress(tx.db).execute(progress);
}

/**
 * The attempts after one more act of the doctor's, or the same list if it adds nothing. A doctor who
 * `continues` in the call makes a new attempt only by being there as the start or the delay passes.
 */
export function withAttempt(
  attempts: Attempt[],
  visit: VisitRow,
  { kind, now, continues }: { kind: Attempt['kind']; now: Date; continues?: boolean },
): Attempt[] {
  const latest = attempts.findLast((attempt) => attempt.kind === kind);
  const latestMs = latest ? Date.parse(latest.at) : -Infinity;
  const changesOutcome =
    !latest ||
    [visit.start, expectedStart(visit)].some((at) => latestMs < at.getTime() && at <= now);
  const isWorthListing =
    !continues && now.getTime() - latestMs >= MINUTE_MS && attempts.length < LISTED_ATTEMPTS;
  if (!changesOutcome && !isWorthListing) return attempts;
  return [...attempts, { kind, at: now.toISOString() }];
}
