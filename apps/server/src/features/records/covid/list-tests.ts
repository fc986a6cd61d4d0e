import type { api, CovidTest, Page } from '@portal/contract';
import { z } from 'zod';
import type { Context } from '../../../platform/context';
import { readPage } from '../../../platform/http/paging';
import type { Call } from '../../../platform/http/route';
import { actFor, recordOwner } from '../../people';

const AFTER_ALL = '~';
const keyOf = ({ takenAt, id }: CovidTest): string => `${takenAt ?? ''} ${id}`;

/** The national system has no cursor to pass on, and one person's tests are few: all are read. */
export async function listCovidTests(
  context: Context,
  { caller, query }: Call<typeof api.listCovidTests>,
): Promise<Page<CovidTest>> {
  const personId = await actFor(context, caller, query.personId, 'records');
  const owner = await recordOwner(context, personId);
  return readPage(query, {
    key: z.tuple([z.string()]),
    first: [AFTER_ALL],
    read: async ({ key0 }) =>
      (await context.ehealth.readCovidTests(owner))
        .filter((test) => keyOf(test) < String(key0))
        .sort((a, b) => (keyOf(a) < keyOf(b) ? 1 : -1)),
    keyOf: (test) => [keyOf(test)],
    present: (test) => test,
  });
}
