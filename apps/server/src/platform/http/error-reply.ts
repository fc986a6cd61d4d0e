import { describeIssue, errorStatus, MINUTE_MS, SECOND_MS, type ApiError } from '@portal/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { rootCause } from '../../db/root-cause';
import { Outage, Refusal } from '../errors';
import { languageOf, translatorFor } from '../language';

/**
 * Error codes worth a retry: the database is unreachable, restarting or out of connections, or
 * ended a deadlock.
 */
const TRANSIENT_ERROR = /^(ECONN|EPIPE|08|53|57|40)/;

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof Outage) return new Refusal(`${error.system}_unavailable`);
  if (hasZodFastifySchemaValidationErrors(error)) {
    if (error.validationContext === 'params') return new Refusal('not_found');
    return new Refusal('invalid_input', { field: error.validation[0]?.instancePath.split('/')[1] });
  }
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode === 429) return new Refusal('rate_limited');
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid_input');
  return new Refusal(TRANSIENT_ERROR.test(rootCause(error).code ?? '') ? 'busy' : 'internal');
}

/** The one place where an error becomes a reply. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, details } = toRefusal(error);
  const status = errorStatus[code];
  if (status >= 500) request.log[code === 'internal' ? 'error' : 'warn']({ err: error }, code);

  const t = translatorFor(languageOf(request));
  const problem = details.field && (details.problem ?? error.validation?.[0]?.message);
  const waitMs = Math.max(SECOND_MS, (details.retryAt?.getTime() ?? 0) - Date.now());
  if (details.retryAt) void reply.header('retry-after', Math.ceil(waitMs / SECOND_MS));
  const body: ApiError = {
    code,
    message: problem
      ? describeIssue({ message: problem }, t)
      : t(`errors.${code}`, {
          lockedUntil: details.lockedUntil,
          minutes: Math.ceil(waitMs / MINUTE_MS),
        }),
    field: details.field,
    lockedUntil: details.lockedUntil?.toISOString(),
    retryAt: details.retryAt?.toISOString(),
    mismatch: details.mismatch,
  };
  void reply.code(status).header('cache-control', 'no-store').send(body);
}
