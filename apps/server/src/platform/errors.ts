import type { ErrorCode, InputProblem } from '@portal/contract';

export interface RefusalDetails {
  field?: string;
  problem?: InputProblem;
  lockedUntil?: Date;
  retryAt?: Date;
  mismatch?: boolean;
}

/**
 * The only error whose code reaches the client. Throwing it in a transaction rolls the transaction
 * back.
 */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }
}

/**
 * A merge gave the person another id while a request was being handled. The route then runs the
 * request again.
 */
export class PersonMerged extends Refusal {
  constructor() {
    super('busy');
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

/** An outside system understood a write and refused it, so sending it again would change nothing. */
export class Rejection extends Error {
  /** `code` is logged and stored, so it is a status or a fixed code, never part of a reply. */
  constructor(
    readonly system: Outage['system'],
    readonly code: string,
  ) {
    super(`${system}: rejected with ${code}`);
  }
}

/** Somebody else's object and a missing one get the same answer. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Refusal('not_found');
  return value;
}
