import type { Bundle, BundleEntry, Consent, Invoice, Resource } from '@medplum/fhirtypes';
import { z } from 'zod';
import { Outage, Rejection } from '../../../platform/errors';
import { parseReply, type OutsideReply } from '../../http';
import { token, type FhirClient } from '../client';
import { REPORT_SYSTEM, reportIdentifier, type Report } from './own-reports';
import type { ReportKey } from './types';

/** The resource is malformed, or breaks the server's rules. */
const REJECTED = [400, 422];
/** These count only with an OperationOutcome, since a proxy in trouble sends them too. */
const REJECTED_BY_SERVER = [403, 405, 412, 413];
/** Somebody else wrote first. */
const OUTDATED = [409, 412];

const Outcome = z.object({
  resourceType: z.literal('OperationOutcome'),
  issue: z.array(z.object({ code: z.string().regex(/^[a-z-]{1,30}$/) })).min(1),
});

const TransactionReply = z.object({
  entry: z.array(
    z.object({
      response: z.object({ status: z.string(), location: z.string().optional() }),
      resource: z.object({ id: z.string().optional() }).optional(),
    }),
  ),
});

function issueCodeOf(text: string): string | undefined {
  try {
    return Outcome.parse(JSON.parse(text)).issue[0]?.code;
  } catch {
    return undefined;
  }
}

function requireAccepted({ status, text }: OutsideReply): void {
  if (status === 200 || status === 201) return;
  const issue = issueCodeOf(text);
  if (REJECTED.includes(status) || (issue && REJECTED_BY_SERVER.includes(status))) {
    throw new Rejection('ehealth', issue ? `${status}:${issue}` : String(status));
  }
  throw new Outage('ehealth', `status ${status}`);
}

function addressOfReport({ resourceType }: Report, reportId: string): string {
  return `${resourceType}?${new URLSearchParams({ identifier: token(REPORT_SYSTEM, reportId) })}`;
}

/** A conditional update on our identifier. What release 0.1.0 delivered is updated at its old id. */
export async function putReport(
  client: FhirClient,
  report: Consent | Invoice,
  { reportId, reportedId }: ReportKey,
): Promise<void> {
  const delivered = reportedId ? await client.read(report.resourceType, reportedId) : null;
  const reply = await client.transport.send({
    method: 'PUT',
    address: delivered
      ? `${report.resourceType}/${delivered.id}`
      : addressOfReport(report, reportId),
    resource: { ...report, id: delivered?.id, identifier: [reportIdentifier(reportId)] },
  });
  requireAccepted(reply);
}

export function firstReportEntry(report: Report, reportId: string): BundleEntry {
  return { resource: report, request: { method: 'PUT', url: addressOfReport(report, reportId) } };
}

/** Applies only while the resource is at the version that was read. */
export function updateEntry(resource: Resource & { id: string }): BundleEntry {
  const version = resource.meta?.versionId;
  if (!version) throw new Rejection('ehealth', 'unversioned');
  const url = `${resource.resourceType}/${resource.id}`;
  return { resource, request: { method: 'PUT', url, ifMatch: `W/"${version}"` } };
}

/** Gives the id of each entry's resource, or null if one had changed and so nothing was stored. */
export async function writeTogether(
  client: FhirClient,
  entry: BundleEntry[],
): Promise<(string | undefined)[] | null> {
  const resource: Bundle = { resourceType: 'Bundle', type: 'transaction', entry };
  const reply = await client.transport.send({ method: 'POST', address: '', resource });
  if (OUTDATED.includes(reply.status)) return null;
  requireAccepted(reply);
  const results = TransactionReply.safeParse(parseReply('ehealth', reply.text)).data?.entry;
  if (results?.length !== entry.length) throw new Outage('ehealth', 'the reply is not a Bundle');
  // Medplum runs a transaction as a batch unless the project has `transaction-bundles`.
  if (results.some(({ response }) => !response.status.startsWith('2'))) {
    throw new Outage('ehealth', 'a transaction was applied in part');
  }
  return results.map(
    ({ resource, response }) =>
      resource?.id ??
      response.location
        ?.replace(/\/_history\/.*/, '')
        .split('/')
        .at(-1),
  );
}
