import { MINUTE_MS, SECOND_MS } from '@portal/contract';
import { personRefreshes } from '../../db/tables';
import type { NationalPerson } from '../../gateways/ehealth';
import type { Context } from '../../platform/context';
import type { OwedWork } from '../../platform/jobs/owed-work';
import { logFailure } from '../../platform/log';
import { saveCopy, saveDetails } from './save-copy';
import { confirmUnchanged, isSameHolder, readStoredCopy } from './stored-copy';

/** How long a request waits for a refresh before it uses the stored copy. */
const PATIENCE_MS = 1.5 * SECOND_MS;

/** How long a sign-in waits: most of the time that the app gives a call. */
const SIGN_IN_PATIENCE_MS = 8 * SECOND_MS;

/** What the national system said, which after a merge is the survivor; null if any read failed. */
type Refresh = Promise<NationalPerson | null>;

interface Refreshes {
  running: Map<string, Refresh>;
  /**
   * Refreshes that somebody gave up waiting for. While there is one the system is slow, so requests
   * do not wait at all.
   */
  overdue: Set<Refresh>;
}

const refreshesByContext = new WeakMap<Context, Refreshes>();

function refreshesOf(context: Context): Refreshes {
  const refreshes = refreshesByContext.get(context) ?? { running: new Map(), overdue: new Set() };
  refreshesByContext.set(context, refreshes);
  return refreshes;
}

async function readAndSave(context: Context, personId: string): Promise<NationalPerson> {
  const { db, ehealth, transact } = context;
  const askedAt = new Date();
  const person = await ehealth.readPerson(personId);
  const stored = await readStoredCopy(db, person);
  // Saved first, so that no trouble with the relatives keeps a removed phone or a closed record open.
  if (!stored || !isSameHolder(stored, person)) {
    await transact((tx) => saveDetails(context, tx, { person, askedAt }, { hasAccount: !!stored }));
  }
  if (!stored) return person;
  const { active, nationalId } = person;
  const associations = active && nationalId ? await ehealth.readAssociations(nationalId) : [];
  const reading = { person, associations, askedAt };
  if (!(await confirmUnchanged(db, stored, reading))) {
    await transact((tx) => saveCopy(context, tx, reading, 'refresh'));
  }
  return person;
}

export const owedRefreshes: OwedWork<typeof personRefreshes> = {
  name: 'people.refresh',
  lane: 'ehealth',
  table: personRefreshes,
  columns: {
    key: personRefreshes.id,
    dueAt: personRefreshes.dueAt,
    lease: personRefreshes.dueLease,
    failures: personRefreshes.dueFailures,
  },
  leaseMs: 2 * MINUTE_MS,
  async run(context, { personId }) {
    try {
      await readAndSave(context, personId);
    } catch (error) {
      // No retry can read a record that was deleted, as a replaced one may be.
      if (!(await context.ehealth.isPersonDeleted(personId))) throw error;
    }
  },
};

/** Refreshes a person's copy. Concurrent calls for one person share a single refresh. */
export function refreshCopy(context: Context, personId: string): Refresh {
  const { running, overdue } = refreshesOf(context);
  const joined = running.get(personId);
  if (joined) return joined;
  const refresh: Refresh = readAndSave(context, personId)
    .catch((err: unknown) => {
      logFailure(context.log, err, 'refreshing a copy failed');
      return null;
    })
    .finally(() => {
      running.delete(personId);
      overdue.delete(refresh);
    });
  running.set(personId, refresh);
  return refresh;
}

/** Like `refreshCopy`, but leaves a slow refresh to finish in the background. */
export async function refreshCopyIfQuick(context: Context, personId: string): Refresh {
  const refresh = refreshCopy(context, personId);
  return refreshesOf(context).overdue.size > 0 ? null : waitFor(context, refresh, PATIENCE_MS);
}

/** A new device may be a new holder of the number, so a system that is merely slow is waited for. */
export function refreshCopyForSignIn(context: Context, personId: string): Refresh {
  return waitFor(context, refreshCopy(context, personId), SIGN_IN_PATIENCE_MS);
}

function waitFor(context: Context, refresh: Refresh, patienceMs: number): Refresh {
  const { overdue } = refreshesOf(context);
  return new Promise((resolve) => {
    const timer = setTimeout(() => {
      overdue.add(refresh);
      resolve(null);
    }, patienceMs);
    void refresh.then(resolve).finally(() => clearTimeout(timer));
  });
}
