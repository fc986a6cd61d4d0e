import { payDeadline, screens, type texts } from '@portal/contract';
import { together } from '../../db/pipeline';
import type { Tx } from '../../platform/transaction';
import { notifyPerson, type Notice } from '../inbox';
import { expectedStart } from './schedule';
import { textPatient } from './sms';
import type { VisitView } from './view';

export type VisitNotice = Exclude<keyof typeof texts.en.visitNotices, `${string}Sms`>;

export interface NoticeOptions {
  once?: string;
  exceptUserId?: string;
}

const ABOUT_MONEY: VisitNotice[] = ['cancelledUnpaid'];

/** Tells the patient and their guardians, except for the account that made the change. */
export async function tellPatient(
  tx: Tx,
  view: VisitView,
  notice: VisitNotice,
  { once, exceptUserId }: NoticeOptions = {},
): Promise<void> {
  const { visit, doctor } = view;
  const forInbox: Notice = {
    kind: ABOUT_MONEY.includes(notice) ? 'payment' : 'reminder',
    key: `visitNotices.${notice}`,
    params: {
      doctor: doctor.name,
      start: visit.start.toISOString(),
      expected: expectedStart(visit).toISOString(),
      payBy: payDeadline(visit.start).toISOString(),
      price: visit.priceAmd,
    },
    targetRoute: screens.visit(visit.id),
    once,
  };
  await together([
    textPatient(tx, view, notice, { once, exceptUserId }),
    notifyPerson(tx, visit.personId, forInbox, { exceptUserId }),
  ]);
}
