import { Outage } from '../errors';

/** What `check` learned about one thing. */
export interface Finding {
  subject: string;
  /** A sentence for the operator; null when the thing works. */
  problem: string | null;
}

/** What an outage's reason most likely means. The first that matches is given. */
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

/** `look` gives a problem, or nothing if all is well. An outage is put into words. */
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
