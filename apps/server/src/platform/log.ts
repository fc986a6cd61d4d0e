import { destination as openDestination, pino, type DestinationStream, type Logger } from 'pino';
import { rootCause } from '../db/root-cause';
import { Outage, Refusal, Rejection } from './errors';

/**
 * An error's message can quote a query's values or a reply, so only its type, code and stack are
 * logged.
 */
function describeError(error: unknown): object {
  if (error instanceof Outage)
    return { type: 'Outage', system: error.system, reason: error.reason };
  if (error instanceof Rejection)
    return { type: 'Rejection', system: error.system, code: error.code };
  if (error instanceof Refusal) return { type: 'Refusal', code: error.code };
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack ?? '';
  const messageAt = stack.indexOf(error.message);
  const frames = messageAt < 0 ? '' : stack.slice(messageAt + error.message.length);
  return { type: error.constructor.name, ...rootCause(error), frames: frames.match(/at .+/g) };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: describeError, req: () => undefined, res: () => undefined },
      hooks: {
        // Fastify also uses an error's message as the line's text, so that is replaced.
        logMethod([details, ...rest], write) {
          const error: unknown = details instanceof Error ? details : Object(details).err;
          const quotesError =
            error instanceof Error && [undefined, error.message].includes(rest[0]);
          if (quotesError) write.call(this, details, 'failed');
          else write.call(this, details, ...rest);
        },
      },
    },
    destination,
  );
}

/** Trouble with an outside system is expected, and only a warning. */
export function logFailure(log: Logger, err: unknown, message: string, about: object = {}): void {
  log[err instanceof Outage || err instanceof Rejection ? 'warn' : 'error'](
    { err, ...about },
    message,
  );
}

/** Standard output, written some lines at a time, since a write costs as much as a small query. */
export function bufferedOutput(): DestinationStream {
  const output = openDestination({ sync: true, minLength: 4096, periodicFlush: 100 });
  process.once('exit', () => output.flushSync());
  return output;
}
