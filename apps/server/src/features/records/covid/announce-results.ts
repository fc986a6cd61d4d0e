import { after, DAY_MS, MINUTE_MS, screens } from '@portal/contract';
import type { CovidResultNews } from '../../../gateways/ehealth';
import type { Schedule } from '../../../platform/jobs/schedules';
import type { Tx } from '../../../platform/transaction';
import { follow } from '../../directory';
import { notifyPerson } from '../../inbox';

/** An older result that is written again, say by a migration, is not news. */
const NEWS_FOR_MS = 14 * DAY_MS;

async function announce(tx: Tx, results: CovidResultNews[]): Promise<void> {
  const oldest = after(new Date(), -NEWS_FOR_MS);
  for (const { testId, personId, issuedAt, corrected } of results) {
    if (issuedAt < oldest) continue;
    const key = corrected ? 'resultNotices.corrected' : 'resultNotices.ready';
    const once = `${key} ${testId}`;
    await notifyPerson(tx, personId, { kind: 'result', key, targetRoute: screens.records, once });
  }
}

/** The notice says that there is a result, never what it is. */
export const announceResultsJob: Schedule = {
  name: 'records.announceResults',
  everyMs: MINUTE_MS,
  lane: 'ehealth',
  run: (context) => follow(context, 'covid-results', context.ehealth.changedCovidResults, announce),
};
