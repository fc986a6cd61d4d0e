import type { ApiError, ErrorCode } from '@portal/contract';
import { i18n } from './i18n';

/** Why a call did not succeed, with a message ready to show. */
export interface Failure extends Omit<ApiError, 'code'> {
  code: ErrorCode | 'offline' | 'timeout';
}

/** The call got no answer, so it may or may not have been carried out. */
export function isUnanswered(code: Failure['code'] | undefined): code is 'offline' | 'timeout' {
  return code === 'offline' || code === 'timeout';
}

/** A failure that the app finds itself, with no reply from the server to word it. */
export function ownFailure(code: 'offline' | 'timeout' | 'unauthorized' | 'internal'): Failure {
  return { code, message: i18n.t(isUnanswered(code) ? `frame.${code}` : `errors.${code}`) };
}

function isFailure(error: unknown): error is Failure {
  if (typeof error !== 'object' || error === null) return false;
  // Errors, also serialized ones, have a name; their messages are not for users.
  return 'code' in error && 'message' in error && !('name' in error);
}

/** Reads a hook's `error`, or whatever a `catch` caught. */
export function failureOf(error: object): Failure;
export function failureOf(error: unknown): Failure | undefined;
export function failureOf(error: unknown): Failure | undefined {
  if (error === undefined || error === null) return undefined;
  return isFailure(error) ? error : ownFailure('internal');
}
