import type { api, ReplyOf } from '@portal/contract';
import { and, count, eq, gt, inArray, isNull, min, sql } from 'drizzle-orm';
import { createHmac } from 'node:crypto';
import { statement } from '../../db/database';
import { accessLog, complaints } from '../../db/tables';
import type { Context, DoctorCaller } from '../../platform/context';
import { readDoctorsVisit } from './doctors-visit';
import { followsPrivacy, PRIVACY_KINDS } from './privacy';
import { decideForVisit } from './visit-access';

/** Changes made before the doctor's first read are left out, so that they cannot be detected. */
const privacyChanges = statement((db) => {
  const firstRead = db
    .select({ id: min(accessLog.id) })
    .from(accessLog)
    .where(and(eq(accessLog.visitId, sql.placeholder('visitId')), sql`kind = 'read'`));
  return db
    .select({ count: count() })
    .from(accessLog)
    .where(
      and(
        eq(accessLog.personId, sql.placeholder('personId')),
        isNull(accessLog.granteeId),
        isNull(accessLog.repeatOf),
        inArray(accessLog.kind, PRIVACY_KINDS),
        gt(accessLog.id, firstRead),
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
  const [changes] = followsPrivacy(decision)
    ? await privacyChanges(db).execute({ visitId, personId: visit.personId })
    : [];
  const { parts, includePrivate } = decision;
  const complaint = parts.includes('complaint') ? await complaintOf(db).execute({ visitId }) : [];
  const state = ['record', visitId, parts, includePrivate, changes?.count, complaint];
  const revision = createHmac('sha256', settings.secret).update(JSON.stringify(state));
  return { open: decision.allowed, revision: revision.digest('base64url') };
}
