import type { Bundle, BundleEntry } from '@medplum/fhirtypes';
import { MINUTE_MS } from '@portal/contract';
import { z } from 'zod';
import { batched } from '../../../db/batch';
import { Outage } from '../../../platform/errors';
import { parseReply, type OutsideReply } from '../../http';
import type { FhirRequest, Transport } from '../transport';

/** Medplum refuses a longer transaction that holds a conditional update. */
const MAX_TRANSACTION_ENTRIES = 8;
/** A server too slow to answer a Bundle in time may still answer each request in time. */
const SINGLY_AFTER_FAILURE_MS = MINUTE_MS;

const BundleReply = z.object({
  entry: z.array(
    z.looseObject({
      response: z.looseObject({ status: z.string(), outcome: z.unknown().optional() }),
      resource: z.unknown().optional(),
    }),
  ),
});
type Result = z.infer<typeof BundleReply>['entry'][number];

/** How requests of one kind become the entries of a Bundle, and get their replies out of its reply. */
interface Kind {
  type: 'batch' | 'transaction';
  entriesOf(request: FhirRequest): BundleEntry[];
  replyOf(results: Result[]): Pick<OutsideReply, 'status'> & { body: unknown };
}

const BATCH: Kind = {
  type: 'batch',
  entriesOf: ({ method, address, resource }) => [{ request: { method, url: address }, resource }],
  replyOf: ([result]) => ({
    status: Number.parseInt(String(result?.response.status)),
    body: result?.resource ?? result?.response.outcome,
  }),
};

const TRANSACTION: Kind = {
  type: 'transaction',
  entriesOf: ({ resource }) => (resource as Bundle).entry ?? [],
  replyOf: (entry) => ({ status: 200, body: { entry } }),
};

function groupTransactions(requests: readonly FhirRequest[]): FhirRequest[][] {
  const groups: FhirRequest[][] = [];
  for (const request of requests) {
    const last = groups.at(-1);
    const fits =
      last && [...last, request].flatMap(TRANSACTION.entriesOf).length <= MAX_TRANSACTION_ENTRIES;
    if (fits) last.push(request);
    else groups.push([request]);
  }
  return groups;
}

/**
 * Sends the requests made in one tick as one call: transactions as one transaction, and the others
 * as a batch. A request that does not succeed there is sent again alone, so that each refusal is
 * about its own request and comes with its headers. Only for requests that are safe to repeat.
 */
export function bundling(transport: Transport): Transport {
  let singlyUntil = 0;

  async function sendBundle(kind: Kind, entry: BundleEntry[]): Promise<Result[] | null> {
    try {
      const resource: Bundle = { resourceType: 'Bundle', type: kind.type, entry };
      const { status, text } = await transport.send({ method: 'POST', address: '', resource });
      if (status >= 400 && status < 500) return null;
      const results =
        status === 200 ? BundleReply.safeParse(parseReply('ehealth', text)).data?.entry : null;
      if (results?.length !== entry.length)
        throw new Outage('ehealth', `no Bundle (status ${status})`);
      return results;
    } catch (error) {
      singlyUntil = Date.now() + SINGLY_AFTER_FAILURE_MS;
      throw error;
    }
  }

  /** Null for each request that must be sent alone. */
  async function sendAll(
    kind: Kind,
    requests: readonly FhirRequest[],
  ): Promise<(OutsideReply | null)[]> {
    const entries = requests.map(kind.entriesOf);
    const results = requests.length > 1 ? await sendBundle(kind, entries.flat()) : null;
    return entries.map(({ length }) => {
      if (!results) return null;
      const { status, body } = kind.replyOf(results.splice(0, length));
      return status < 300 ? { status, headers: {}, text: JSON.stringify(body ?? null) } : null;
    });
  }

  const inBatch = batched((requests: readonly FhirRequest[]) => sendAll(BATCH, requests));
  const inTransaction = batched<FhirRequest, OutsideReply | null>(async (requests) => {
    const groups = groupTransactions(requests).map((group) =>
      sendAll(TRANSACTION, group).catch((error: Error) => group.map(() => error)),
    );
    return (await Promise.all(groups)).flat();
  });

  return {
    base: transport.base,
    async send(request) {
      // A link to a search's next page is absolute, which an entry's address may not be.
      const isAlone = Date.now() < singlyUntil || URL.canParse(request.address);
      const gather = request.address === '' ? inTransaction : inBatch;
      return (isAlone ? null : await gather(request)) ?? transport.send(request);
    },
  };
}
