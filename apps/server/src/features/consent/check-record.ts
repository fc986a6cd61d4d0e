import type { api, ReplyOf } from '@portal/contract';
import { and, count, eq, exists, inArray, isNull, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { createHmac } from 'node:crypto';
import { statement } from '../../db/database';
import { accessLog, complaints } from '../../db/tables';
import type { Context, DoctorCaller } from '../../platform/context';
import { readDoctorsVisit } from './doctors-visit';
import { MAX_SHOWN_MS } from './opened-visits';
import { followsPrivacy, PRIVACY_KINDS } from './privacy';
import { decideForVisit } from './visit-access';

const read = alias(accessLog, 'earlier_read');

/** Counts only changes to what an open page of this visit showed, so that no other can be detected. */
const privacyChanges = statement((db) => {
  const readShortlyBefore = db
    .select({ id: read.id })
    .from(read)
    .where(
      and(
        eq(read.visitId, sql.placeholder('visitId')),
        sql`${read.kind} = 'read' and not ${read.includePrivate}`,
        lt(read.id, accessLog.id),
        sql`${read.at} >= ${accessLog.at} - ${MAX_SHOWN_MS}::int * interval '1 millisecond'`,
        sql`${read.parts} && ${accessLog.parts}`,
      ),
    );
  return db
    .select({ count: count() })
    .from(accessLog)
    .where(
      and(
        eq(accessLog.personId, sql.placeholder('personId')),
        isNull(accessLog.granteeId),
        isNull(accessLog.repeatOf),
        inArray(accessLog.kind, PRIVACY_KINDS),
        sql`${accessLog.parts} && ${sql.placeholder('parts')}::text[]`,
        exists(readShortlyBefore),
      ),
    )
    .prepare('privacy_changes');
});

const complaintOf = statement((db) =>
  db
    .select()
    .from(complaints)
    .where(eq(complaints.visitId, sql.placeholder('visitId')))
    .prepare('record_check_complaint'),
);

/** Lets an open page find out that it is out of date, with no read of the record and no log line. */
export async function checkRecord(
  { db, settings }: Context,
  { doctorId }: DoctorCaller,
  visitId: string,
): Promise<ReplyOf<typeof api.checkRecord>> {
  const { visit } = await readDoctorsVisit(db, doctorId, visitId);
  const decision = await decideForVisit(db, visit, new Date());
  const { parts, includePrivate } = decision;
  const [changes] = followsPrivacy(decision)
    ? await privacyChanges(db).execute({ visitId, personId: visit.personId, parts })
    : [];
  const complaint = parts.includes('complaint') ? await complaintOf(db).execute({ visitId }) : [];
  const state = ['record', visitId, parts, includePrivate, changes?.count, complaint];
  const revision = createHmac('sha256', settings.secret).update(JSON.stringify(state));
  return { open: decision.allowed, revision: revision.digest('base64url') };
}
