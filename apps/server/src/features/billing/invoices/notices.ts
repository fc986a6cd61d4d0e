import { screens } from '@portal/contract';
import type { InvoiceRow } from '../../../db/tables';
import type { Tx } from '../../../platform/transaction';
import { notifyPerson } from '../../inbox';

export function notifyOfPayment(
  tx: Tx,
  { id, personId, amountAmd }: InvoiceRow,
  notice: 'due' | 'paid' | 'failed' | 'returning' | 'refunded',
  params: Record<string, string | number> = {},
): Promise<void> {
  return notifyPerson(tx, personId, {
    kind: 'payment',
    key: `paymentNotices.${notice}`,
    params: { amount: amountAmd, ...params },
    targetRoute: screens.invoice(id),
  });
}
