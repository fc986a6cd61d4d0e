import type { ErrorCode, InputProblem } from '@portal/contract';

export interface RefusalDetails {
  field?: string;
  problem?: InputProblem;
  lockedUntil?: Date;
  retryAt?: Date;
  mismatch?: boolean;
}

/** The one error that reaches a client as itself. Thrown in a transaction, it rolls it back. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }
}

/** An outside system gave no usable answer. What was asked of it may or may not have happened. */
export class Outage extends Error {
  /** `reason` is logged, so it is a fixed phrase or a status, never part of a request or reply. */
  constructor(
    readonly system: 'ehealth' | 'bank' | 'sms',
    readonly reason: string,
  ) {
    super(`${system}: ${reason}`);
  }
}

/** Somebody else's object and a missing one get the same answer. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Refusal('not_found');
  return value;
}

/** The driver's own errors have no code, so they are given the SQLSTATE of a failed connection. */
const LOST_CONNECTION =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** The SQLSTATE or system code of an error, and the constraint that it broke, however it is wrapped. */
export function rootCause(error: unknown): { code?: string; constraint?: string } {
  if (!(error instanceof Error)) return {};
  if (error.cause instanceof Error) return rootCause(error.cause);
  const { code, constraint } = error as { code?: string; constraint?: string };
  return { code: code ?? (LOST_CONNECTION.test(error.message) ? '08006' : undefined), constraint };
}
