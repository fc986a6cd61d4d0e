import { literal, type FhirClient } from '../client';
import { instantOf } from '../elements';
import { isOutsideRefusal } from '../refusals';
import type { ConsentReport } from '../types';
import { reportIdOf } from './own-reports';
import { toConsent } from './resources';
import type { ReportKey } from './types';
import { putReport } from './writes';

/** Whether a clinic has turned our last report into a denial, and the patient has not granted since. */
async function isRefusedSince(
  client: FhirClient,
  { personId, reportId, reportedId, state, grantedAt }: ConsentReport & ReportKey,
): Promise<boolean> {
  const patient = `Patient/${literal(personId)}`;
  const active = await client.search('Consent', { patient, status: 'active' });
  const stored = active.find((one) => reportIdOf(one) === reportId || one.id === reportedId);
  if (!stored || !isOutsideRefusal(stored, [personId])) return false;
  const refusedAt = instantOf(stored.meta?.lastUpdated);
  return !(state === 'granted' && grantedAt && refusedAt && grantedAt > refusedAt);
}

/** An entry is also reported when the patient has changed nothing, which must not lift a refusal. */
export async function reportConsent(
  client: FhirClient,
  consent: ConsentReport & ReportKey,
): Promise<void> {
  if (consent.state !== 'revoked' && (await isRefusedSince(client, consent))) return;
  await putReport(client, toConsent(consent), consent);
}
