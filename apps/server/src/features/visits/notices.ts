import { payDeadline, screens, type texts } from '@portal/contract';
import type { Tx } from '../../platform/transaction';
import { notifyPerson } from '../inbox';
import type { VisitView } from './view';

export type VisitNotice = keyof typeof texts.en.visitNotices;

const ABOUT_MONEY: VisitNotice[] = ['cancelledUnpaid'];

/** Tells the patient and their guardians, except for the account that made the change. */
export function tellPatient(
  tx: Tx,
  { visit, doctor }: VisitView,
  notice: VisitNotice,
  { once, exceptUserId }: { once?: string; exceptUserId?: string } = {},
): Promise<void> {
  return notifyPerson(
    tx,
    visit.personId,
    {
      kind: ABOUT_MONEY.includes(notice) ? 'payment' : 'reminder',
      key: `visitNotices.${notice}`,
      params: {
        doctor: doctor.name,
        start: visit.start.toISOString(),
        payBy: payDeadline(visit.start).toISOString(),
        price: visit.priceAmd,
      },
      targetRoute: screens.visit(visit.id),
      once,
    },
    { exceptUserId },
  );
}
