import type { Context } from './context';

/**
 * The payload of each job, by name. The feature that handles a job adds it here by module
 * augmentation, so that an earlier feature can enqueue it without importing a later one.
 * Payloads hold ids only.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface JobPayloads {}

export type JobName = keyof JobPayloads;

export interface JobOptions {
  /** At once when left out. */
  at?: Date;
  /** Replaces the waiting job of the same name and key. */
  key?: string;
  /** Jobs given the same value never run at the same time. */
  serialBy?: string;
}

/**
 * A handler must be safe to run twice and must check that its work is still due. One that throws is
 * run again, at most a minute later and without limit.
 */
export type JobHandlers = {
  [Name in JobName]?: (context: Context, payload: JobPayloads[Name]) => Promise<void>;
};

/** A sync or sweep. It runs at start and then once in each period, on one server at a time. */
export interface RecurringJob {
  name: string;
  everyMs: number;
  run(context: Context): Promise<void>;
}
