import { USUAL_SCOPE, type ConsentChoice } from '@portal/contract';
import { isLive } from './decide';
import { sameGrantee, type Grantee } from './grantees';
import type { Entry, Standing } from './standing';

export interface Plan {
  entry: Entry;
  /** False when the entry already said this. */
  differs: boolean;
  /** The grants of a revoked facility's doctors, as they become. */
  withdrawn: Entry[];
  outcome: Standing;
}

/** The stored entry, withdrawn or not. */
export function entryOf({ entries }: Standing, grantee: Grantee): Entry | undefined {
  return entries.find((entry) => sameGrantee(entry.grantee, grantee));
}

/** What a choice does. Both the confirmation and the change itself come from here. */
export function planChange(standing: Standing, grantee: Grantee, choice: ConsentChoice): Plan {
  const { personId, now, entries } = standing;
  const before = entryOf(standing, grantee);
  const keptUntil = before && isLive(before, now) ? before.until : null;
  const chosenUntil = choice.until === undefined ? keptUntil : choice.until;
  const state = choice.granted ? 'granted' : 'revoked';
  const until = choice.granted ? chosenUntil : null;
  const differs = before?.state !== state || before.until !== until;

  const entry: Entry = {
    personId,
    granteeType: grantee.type,
    granteeId: grantee.id,
    grantee,
    state,
    until,
    ...USUAL_SCOPE,
    grantedAt: choice.granted ? now : null,
    narrowedAt: null,
    expiryLogged: false,
    version: (before?.version ?? 0) + 1,
    changedAt: differs ? now : before.changedAt,
  };
  const withdraws = grantee.type === 'facility' && !choice.granted;
  const withdrawn = (withdraws ? entries : [])
    .filter((other) => other.granteeType === 'doctor' && other.grantee.facilityId === grantee.id)
    .filter((other) => isLive(other, now))
    .map((other): Entry => ({
      ...other,
      state: 'withdrawn',
      until: null,
      version: other.version + 1,
      changedAt: now,
    }));

  const written = [entry, ...withdrawn];
  const kept = entries.filter(
    (old) => !written.some((own) => sameGrantee(own.grantee, old.grantee)),
  );
  return { entry, differs, withdrawn, outcome: { ...standing, entries: [...kept, ...written] } };
}
