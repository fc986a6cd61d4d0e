import { SECOND_MS, type Invoice } from '@portal/contract';
import { useState } from 'react';
import type { Query } from '@/components/ui';
import { useInvoiceQuery } from '@/store/invoices';

const POLL_MS = 2 * SECOND_MS;

/**
 * An invoice, polled while it is about to change. The socket is not enough: it may be down, and
 * `failed` lapses without a message.
 */
export function useInvoice(id: string): Query<Invoice> {
  const [moving, setMoving] = useState(false);
  const query = useInvoiceQuery({ params: { id } }, { pollingInterval: moving ? POLL_MS : 0 });
  const { status, refund } = query.currentData ?? {};
  const isMoving = status === 'pending' || status === 'failed' || refund === 'pending';
  if (isMoving !== moving) setMoving(isMoving);
  return query;
}
