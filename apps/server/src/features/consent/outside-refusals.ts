import { SECOND_MS } from '@portal/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { outsideRefusals, type OutsideRefusalRow } from '../../db/tables';
import type { NationalRefusal, RecordOwner } from '../../gateways/ehealth';
import type { Context } from '../../platform/context';
import { PersonMerged } from '../../platform/errors';
import { logFailure } from '../../platform/log';
import type { Tx } from '../../platform/transaction';
import { waitAtMost } from '../../platform/wait';
import { lockPerson, recordOwner } from '../people';
import { announceChange } from './announce';
import { granteeKey, indexChoices } from './choices';
import { earliest } from './moments';
import { loadStanding } from './standing';
import { logEvents } from './write-log';

/** How long a patient's screen waits before it shows the refusals as they were last read. */
const PATIENCE_MS = 1.5 * SECOND_MS;

const storedOf = statement((db) =>
  db
    .select()
    .from(outsideRefusals)
    .where(eq(outsideRefusals.personId, sql.placeholder('personId')))
    .prepare('outside_refusals_of_person'),
);

interface Reading {
  personId: string;
  askedAt: Date;
  refusals: NationalRefusal[];
}

type Named = Pick<OutsideRefusalRow, 'source' | 'granteeType' | 'granteeId'>;

function identityOf({ source, granteeType, granteeId }: Named): string {
  return `${source}~${granteeKey(granteeType, granteeId)}`;
}

function compare(
  stored: OutsideRefusalRow[],
  { refusals, askedAt }: Reading,
): { added: NationalRefusal[]; lifted: OutsideRefusalRow[] } {
  const known = new Set(stored.map(identityOf));
  const standing = new Map(refusals.map((refusal) => [identityOf(refusal), refusal]));
  return {
    added: [...standing.values()].filter((refusal) => !known.has(identityOf(refusal))),
    // A slow reply must not remove a refusal that a later one has found.
    lifted: stored.filter((row) => !standing.has(identityOf(row)) && row.firstSeenAt < askedAt),
  };
}

/** Brings the stored copy of a person's outside refusals up to date. Throws in an outage. */
export async function refreshRefusals(context: Context, owner: RecordOwner): Promise<void> {
  const [personId, askedAt] = [owner.id, new Date()];
  const reading = { personId, askedAt, refusals: await context.ehealth.readRefusals(owner) };
  const { added, lifted } = compare(await storedOf(context.db).execute({ personId }), reading);
  if (added.length + lifted.length > 0) await context.transact((tx) => saveReading(tx, reading));
}

/** The same, but an outage leaves the stored copy as it is. */
async function tryRefreshRefusals(context: Context, personId: string): Promise<void> {
  try {
    await refreshRefusals(context, await recordOwner(context, personId));
  } catch (err) {
    if (err instanceof PersonMerged) throw err;
    logFailure(context.log, err, 'reading outside refusals failed');
  }
}

/** For the patient's own screens, which must work in an outage: revoking needs the list. */
export async function refreshRefusalsIfQuick(context: Context, personId: string): Promise<void> {
  await waitAtMost(PATIENCE_MS, tryRefreshRefusals(context, personId));
}

async function saveReading(tx: Tx, reading: Reading): Promise<void> {
  const { personId } = reading;
  await lockPerson(tx, personId);
  const stored = await storedOf(tx.db).execute({ personId });
  const { added, lifted } = compare(stored, reading);
  const { refusedSince } = indexChoices({ entries: [], sharings: [], refusals: stored });
  const now = new Date();
  const rows = added.map(({ updatedAt, madeAt, ...named }) => ({
    ...named,
    personId,
    // A date in the future would outrank every grant that the patient makes until then.
    refusedAt: updatedAt && updatedAt < now ? updatedAt : now,
    // An edited or replaced Consent goes on covering the doctors who have left a facility since.
    closedSince: earliest([madeAt, refusedSince(named.granteeType, named.granteeId)]),
    firstSeenAt: now,
  }));
  const identity = sql`concat_ws('~', source, grantee_type, grantee_id)`;
  await tx.db
    .delete(outsideRefusals)
    .where(and(eq(outsideRefusals.personId, personId), inArray(identity, lifted.map(identityOf))));
  if (rows.length > 0) await tx.db.insert(outsideRefusals).values(rows);

  const standing = await loadStanding(tx.db, personId);
  const events = rows.flatMap(({ granteeType, granteeId, refusedAt }) => {
    const grantee = standing.refused.find(
      ({ type, id }) => type === granteeType && id === granteeId,
    );
    const isKnown = grantee !== undefined || granteeType === 'everybody';
    return isKnown ? [{ kind: 'refused_elsewhere', at: refusedAt, grantee } as const] : [];
  });
  await logEvents(tx, personId, events);
  const touched = [...rows, ...lifted].flatMap(({ granteeType: type, granteeId: id }) =>
    type === 'everybody' ? standing.visits.map(({ doctor }) => doctor) : [{ type, id }],
  );
  announceChange(tx, standing, touched);
}
