import type { api, CovidTest, Page } from '@portal/contract';
import { z } from 'zod';
import type { Context } from '../../../platform/context';
import { readCursor, toPage } from '../../../platform/paging';
import type { Call } from '../../../platform/route';
import { actFor } from '../../people/acting';

/** The national system has no cursor to pass on, and one person's tests are few: all are read. */
export async function listCovidTests(
  context: Context,
  { caller, query }: Call<typeof api.listCovidTests>,
): Promise<Page<CovidTest>> {
  const personId = await actFor(context, caller, query.personId, 'records');
  const lastSent = readCursor(query.cursor, z.string());
  const rows = (await context.ehealth.readCovidTests(personId))
    .map((test) => ({ test, key: `${test.takenAt ?? ''} ${test.id}` }))
    .filter(({ key }) => lastSent === null || key < lastSent)
    .sort((a, b) => (a.key < b.key ? 1 : -1));
  return toPage(
    rows,
    query.limit,
    ({ key }) => key,
    ({ test }) => test,
  );
}
