/**
 * The `pg` driver's errors for a lost connection have no code, so they are recognised by their
 * message.
 */
const LOST_CONNECTION =
  /^(Connection terminated|Client has encountered a connection error|Client was closed|timeout exceeded when trying to connect)/;

/** The SQLSTATE or system code of an error, and the constraint that it broke, however it is wrapped. */
export function rootCause(error: unknown): { code?: string; constraint?: string } {
  if (!(error instanceof Error)) return {};
  if (error.cause instanceof Error) return rootCause(error.cause);
  const { code, constraint } = error as { code?: string; constraint?: string };
  return { code: code ?? (LOST_CONNECTION.test(error.message) ? '08006' : undefined), constraint };
}
