import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import type { JobHandlers } from './jobs/catalogue';
import type { OwedWork } from './jobs/owed-work';
import type { Schedule } from './jobs/schedules';
import type { Route } from './http/route';

export interface Gauge {
  name: string;
  help: string;
  /** With a label, `read` gives a figure for each of its values. */
  label?: string;
  read(context: Context): Promise<number | Record<string, number>>;
}

/** All that a feature adds to the server. */
export interface Feature {
  routes?: Route[];
  /** Public HTML pages, which are not part of the API's contract. */
  pages?: (app: FastifyInstance, context: Context) => void;
  jobs?: JobHandlers;
  owed?: OwedWork[];
  schedules?: Schedule[];
  /** Figures for the operator's metrics. */
  gauges?: Gauge[];
}

export function owedWorkOf(features: Feature[]): OwedWork[] {
  return features.flatMap(({ owed = [] }) => owed);
}
