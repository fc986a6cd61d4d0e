import { Outage } from '../errors';

/** What `check` learned about one thing. */
export interface Finding {
  subject: string;
  /** A sentence for the operator; null when the thing works. */
  problem: string | null;
}

/**
 * Patterns in an outage's reason, each with its likely cause in the operator's words. The first
 * match wins.
 */
export type Causes = [reason: RegExp, sentence: string][];

const NETWORK_CAUSES: Causes = [
  [/ENOTFOUND|EAI_AGAIN/, 'The host’s name is not known'],
  [/ECONNREFUSED/, 'Nothing listens at that host and port'],
  [
    /CERTIFICATE_REQUIRED|ALERT/,
    'The server broke off TLS, perhaps for want of a client certificate',
  ],
  [/CERT|SIGNATURE/, 'The server’s certificate is not trusted; see NODE_EXTRA_CA_CERTS'],
  [/timed out|TIMEOUT|UNREACH/, 'The server does not answer; a firewall may be in the way'],
  [/status 429/, 'The quota of calls is used up'],
  [/status (404|30\d)|not JSON|not a Bundle/, 'The address seems to have a wrong path'],
];

export function explain(reason: string, causes: Causes = []): string {
  const cause = [...causes, ...NETWORK_CAUSES].find(([pattern]) => pattern.test(reason));
  return `${cause?.[1] ?? 'The answer cannot be used'}: ${reason}.`;
}

/**
 * Runs one check. `look` returns a problem, or nothing if all is well; an Outage that it throws is
 * explained.
 */
export async function probe(
  subject: string,
  look: () => Promise<string | void>,
  causes: Causes = [],
): Promise<Finding> {
  try {
    return { subject, problem: (await look()) ?? null };
  } catch (error) {
    if (!(error instanceof Outage)) throw error;
    return { subject, problem: explain(error.reason, causes) };
  }
}
