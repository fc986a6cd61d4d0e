import type { Language, MedicalRecord, Scope } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import { statement } from '../../../db/database';
import { complaints } from '../../../db/tables';
import type { NationalRecord } from '../../../gateways/ehealth';
import type { Context } from '../../../platform/context';
import { followsPrivacy, loadMarks, refreshRefusals, withoutPrivate } from '../../consent';
import { recordOwner } from '../../people';
import { presentComplaint } from '../complaints/complaint';
import { presentRecord } from './present-record';

const complaintOfVisit = statement((db) =>
  db
    .select()
    .from(complaints)
    .where(eq(complaints.visitId, sql.placeholder('visitId')))
    .prepare('record_complaint'),
);

/** Reads the whole record, and with it the outside refusals, without which nothing is shown. */
export async function fetchRecord(
  context: Context,
  personId: string,
  bookedFor?: string,
): Promise<{ personId: string; record: NationalRecord }> {
  const owner = await recordOwner(context, personId, bookedFor);
  const [record] = await Promise.all([
    context.ehealth.readRecord(owner),
    refreshRefusals(context, owner),
  ]);
  return { personId: owner.id, record };
}

interface Showing {
  personId: string;
  visitId?: string;
  record: NationalRecord;
  scope: Scope;
  language: Language;
}

/** What a scope shows, for the doctor's page and the patient's preview alike. It decides nothing. */
export async function composeRecord(
  { db, settings }: Pick<Context, 'db' | 'settings'>,
  { personId, visitId, record, scope, language }: Showing,
): Promise<MedicalRecord> {
  const visible = followsPrivacy(scope)
    ? withoutPrivate(record, await loadMarks(db, { personId, record, secret: settings.secret }))
    : record;
  const [complaint] = visitId ? await complaintOfVisit(db).execute({ visitId }) : [];
  return presentRecord(
    visible,
    complaint ? presentComplaint(complaint, language) : null,
    scope.parts,
  );
}
