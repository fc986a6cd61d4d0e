import { SECOND_MS } from '@portal/contract';
import { eq } from 'drizzle-orm';
import { persons, users } from '../../db/tables';
import type { NationalPerson } from '../../gateways/ehealth';
import type { Context } from '../../platform/context';
import { found } from '../../platform/errors';
import { logFailure } from '../../platform/log';
import { saveCopy, saveDetails } from './save-copy';

/** How long a call that the copy can serve waits for a fresher one. */
const PATIENCE_MS = 1.5 * SECOND_MS;

/** How long a sign-in waits: most of the time that the app gives a call. */
const SIGN_IN_PATIENCE_MS = 8 * SECOND_MS;

/** What the national system said, or null when it gave no answer. */
type Refresh = Promise<NationalPerson | null>;

interface Traffic {
  running: Map<string, Refresh>;
  /** Refreshes that have outlasted the patience. While there is one, nobody waits for another. */
  overdue: Set<Refresh>;
}

const trafficByPortal = new WeakMap<Context, Traffic>();

function trafficOf(context: Context): Traffic {
  const traffic = trafficByPortal.get(context) ?? { running: new Map(), overdue: new Set() };
  trafficByPortal.set(context, traffic);
  return traffic;
}

async function readAndSave({ db, ehealth, transact }: Context, personId: string): Refresh {
  const askedAt = new Date();
  const [recorded, [row]] = await Promise.all([
    ehealth.readPerson(personId),
    db
      .select({ copy: persons, userId: users.id })
      .from(persons)
      .leftJoin(users, eq(users.personId, persons.id))
      .where(eq(persons.id, personId)),
  ]);
  const { copy, userId } = found(row);
  const person = { ...(recorded ?? { ...copy, active: false }), id: personId };
  if (!userId) {
    // Only an account needs phones and relatives, so nobody else's are copied.
    await saveDetails(db, copy, person, askedAt);
    return person;
  }
  const { active, nationalId } = person;
  const associations = active && nationalId ? await ehealth.readAssociations(nationalId) : [];
  await transact((tx) => saveCopy(tx, { person, associations, askedAt }, 'refresh'));
  return person;
}

/** Refreshes a person's copy. Calls about one person share a refresh. */
export function refreshCopy(context: Context, personId: string): Refresh {
  const { running, overdue } = trafficOf(context);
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
  return trafficOf(context).overdue.size > 0 ? null : waitFor(context, refresh, PATIENCE_MS);
}

/** A new device may be a new holder of the number, so a system that is merely slow is waited for. */
export function refreshCopyForSignIn(context: Context, personId: string): Refresh {
  return waitFor(context, refreshCopy(context, personId), SIGN_IN_PATIENCE_MS);
}

function waitFor(context: Context, refresh: Refresh, patienceMs: number): Refresh {
  const { overdue } = trafficOf(context);
  return new Promise((resolve) => {
    const timer = setTimeout(() => {
      overdue.add(refresh);
      resolve(null);
    }, patienceMs);
    void refresh.then(resolve).finally(() => clearTimeout(timer));
  });
}
