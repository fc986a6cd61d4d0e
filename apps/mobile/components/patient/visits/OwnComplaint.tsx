import type { VisitDetail } from '@portal/contract';
import type { ReactElement } from 'react';
import { ComplaintCard } from '@/components/record/RecordView';
import { QueryState } from '@/components/ui';
import { isUnrecorded } from '@/components/visits/timing';
import { useNow } from '@/lib/clock';
import { useOnline } from '@/lib/connection';
import { useComplaintQuery } from '@/store/complaints';

/** What the patient told the chat, once the page no longer leads there. */
export function OwnComplaint({ visit }: { visit: VisitDetail }): ReactElement | null {
  const isOver = isUnrecorded(visit, useNow()) || visit.status !== 'booked';
  const skip = !useOnline() || !visit.complaintId || !isOver;
  const query = useComplaintQuery({ params: { id: visit.id } }, { skip });
  if (skip) return null;
  return <QueryState query={query}>{(saved) => <ComplaintCard {...saved} />}</QueryState>;
}
