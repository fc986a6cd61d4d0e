import pg from 'pg';
import { rootCause } from './root-cause';

/** The SQLSTATE of every statement that follows a failed one in its transaction. */
const IN_FAILED_TRANSACTION = '25P02';

/**
 * A connection that sends all statements started in one tick as one packet, without waiting for
 * the answers in between. PostgreSQL runs them in that order. A round trip costs the server more
 * than most statements do.
 */
export class PipelinedClient extends pg.Client {
  constructor(config?: pg.ClientConfig) {
    super({ ...config, pipeline: true });
  }

  override query(...call: unknown[]): never {
    const { stream } = this.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    return Reflect.apply(super.query, this, call) as never;
  }
}

/**
 * `Promise.all` for steps of one transaction, whose first statements then share a round trip. It
 * lets all steps end before it fails, so that none goes on after the rollback, and it throws the
 * earliest step's error, of which the others may be mere effects. A step that only ran into
 * another's failed statement is passed over, or a deadlock would not be known as worth a retry.
 */
export async function together<const Steps extends readonly unknown[]>(
  steps: Steps,
): Promise<{ [Place in keyof Steps]: Awaited<Steps[Place]> }> {
  const results = await Promise.allSettled(steps);
  const failures = results.filter((result) => result.status === 'rejected');
  const failure =
    failures.find(({ reason }) => rootCause(reason).code !== IN_FAILED_TRANSACTION) ?? failures[0];
  if (failure) throw failure.reason;
  return results.map((result) => result.status === 'fulfilled' && result.value) as never;
}
