import { after, MINUTE_MS } from '@portal/contract';
import { sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { accessLog } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import type { Grantee } from './grantees';

/** Reads, or refusals, by one doctor this soon after the first are shown on its line. */
const ONE_LINE_MS = 10 * MINUTE_MS;

export type Logged = Pick<Grantee, 'type' | 'id' | 'name' | 'place'>;

type LogEvent = Pick<
  typeof accessLog.$inferInsert,
  'kind' | 'at' | 'actorPersonId' | 'guardianName' | 'visitId' | 'until'
> & { grantee: Logged };

function toRow(personId: string, { grantee, ...event }: LogEvent): typeof accessLog.$inferInsert {
  return {
    ...event,
    personId,
    granteeType: grantee.type,
    granteeId: grantee.id,
    granteeName: grantee.name,
    facilityName: grantee.type === 'doctor' ? grantee.place : null,
  };
}

function announce(tx: Tx, personId: string): void {
  tx.publish([`records:${personId}`], { kind: 'access-log', id: personId });
}

export async function logEvents(tx: Tx, personId: string, events: LogEvent[]): Promise<void> {
  if (events.length === 0) return;
  await tx.db.insert(accessLog).values(events.map((event) => toRow(personId, event)));
  announce(tx, personId);
}

const given = {
  personId: sql.placeholder('personId'),
  kind: sql.placeholder('kind'),
  at: sql.placeholder('at'),
  granteeType: sql.placeholder('granteeType'),
  granteeId: sql.placeholder('granteeId'),
  granteeName: sql.placeholder('granteeName'),
  facilityName: sql.placeholder('facilityName'),
  visitId: sql.placeholder('visitId'),
};

const takeTurn = statement((db) =>
  db
    .select({ turn: sql`1` })
    .from(sql`pg_advisory_xact_lock(hashtext(${given.personId}), hashtext(${given.granteeId}))`)
    .prepare('access_log_turn'),
);

const insertAttempt = statement((db) =>
  db
    .insert(accessLog)
    .values({
      ...given,
      repeatOf: sql`(
        select id from ${accessLog}
        where person_id = ${given.personId} and repeat_of is null and at > ${sql.placeholder('since')}
          and kind = ${given.kind} and grantee_id = ${given.granteeId}
        order by at desc limit 1)`,
    })
    .prepare('access_log_attempt'),
);

/** Every read and refusal gets its own row; a repeat points at the row that began its line. */
export async function logAttempt(tx: Tx, personId: string, event: LogEvent): Promise<void> {
  const row = toRow(personId, event);
  // Reads share the person's lock, so two at once would otherwise each begin a line.
  await takeTurn(tx.db).execute(row);
  await insertAttempt(tx.db).execute({ ...row, since: after(event.at, -ONE_LINE_MS) });
  announce(tx, personId);
}
