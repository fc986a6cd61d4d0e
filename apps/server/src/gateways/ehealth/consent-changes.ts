import type { Consent } from '@medplum/fhirtypes';
import { z } from 'zod';
import { changedSince, mapChanges, settledMark } from './changes';
import type { FhirClient } from './client';
import { instantOf } from './elements';
import { isOutsideRefusal } from './refusals';
import { reportIdOf } from './reporting/own-reports';
import type { Changes } from './types';

/** One of our own reports, as the national system now holds it. */
export interface StoredReport {
  reportId: string;
  /** When the entry had last changed, by this report. */
  changedAt: Date | null;
  permits: boolean;
}

/** A Consent was written to. */
export interface ConsentNews {
  personId: string;
  /** Null for a Consent that somebody else recorded, or turned into a refusal. */
  report: StoredReport | null;
}

const ReportId = z.guid();

function toNews(client: FhirClient, consent: Consent): ConsentNews | null {
  const personId = client.localIdIn(consent.patient, 'Patient');
  if (!personId) return null;
  const reportId = ReportId.safeParse(reportIdOf(consent)).data;
  if (!reportId || isOutsideRefusal(consent, [personId])) return { personId, report: null };
  const permits = consent.status === 'active' && consent.provision?.type === 'permit';
  return { personId, report: { reportId, changedAt: instantOf(consent.dateTime), permits } };
}

export function changedConsents(
  client: FhirClient,
  mark: string | null,
): AsyncIterable<Changes<ConsentNews>> {
  return mapChanges(changedSince(client, 'Consent', mark ?? settledMark(null)), (page) =>
    client.readEach(page, (consent) => toNews(client, consent)),
  );
}
