import { Outage } from '../../../platform/errors';
import { literal, type FhirClient, type Stored } from '../client';
import { instantOf } from '../elements';
import { isOutsideRefusal } from '../refusals';
import type { ConsentReport } from '../types';
import { reportIdentifier, reportIdOf } from './own-reports';
import { toConsent } from './resources';
import type { ReportKey } from './types';
import { putReport, updateEntry, writeTogether } from './writes';

async function findActiveReport(
  client: FhirClient,
  { personId, reportId, reportedId }: ConsentReport & ReportKey,
): Promise<Stored<'Consent'> | undefined> {
  const patient = `Patient/${literal(personId)}`;
  const active = await client.search('Consent', { patient, status: 'active' });
  return active.find((one) => reportIdOf(one) === reportId || one.id === reportedId);
}

/** Whether a clinic has turned our last report into a denial, and the patient has not granted since. */
function isRefusedSince(
  stored: Stored<'Consent'>,
  { personId, state, grantedAt }: ConsentReport,
): boolean {
  if (!isOutsideRefusal(stored, [personId])) return false;
  const refusedAt = instantOf(stored.meta?.lastUpdated);
  return !(state === 'granted' && grantedAt && refusedAt && grantedAt > refusedAt);
}

/** An entry is also reported when the patient has changed nothing, which must not lift a refusal. */
export async function reportConsent(
  client: FhirClient,
  consent: ConsentReport & ReportKey,
): Promise<void> {
  const report = toConsent(consent);
  const stored = consent.state === 'revoked' ? undefined : await findActiveReport(client, consent);
  if (!stored) return putReport(client, report, consent);
  if (isRefusedSince(stored, consent)) return;

  const { id, meta } = stored;
  const update = updateEntry({
    ...report,
    id,
    meta,
    identifier: [reportIdentifier(consent.reportId)],
  });
  const ids = await writeTogether(client, [update]);
  if (!ids) throw new Outage('ehealth', 'a consent changed while it was being reported');
}
