import { screens, type VisitDetail } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VisitProblem } from '@/components/patient/help/VisitProblem';
import { InvoiceTimeline } from '@/components/patient/payments/InvoiceTimeline';
import { Card, Item, QueryState, Screen } from '@/components/ui';
import { CallTimeline } from '@/components/visits/CallTimeline';
import { useActFor, useProfile } from '@/context/profile';
import { useNow } from '@/lib/clock';
import { useOnline } from '@/lib/connection';
import { followClock, useListedVisit, useVisitQuery } from '@/store/visits';
import { ChangeVisit } from './ChangeVisit';
import { OwnComplaint } from './OwnComplaint';
import { VisitSummary } from './VisitSummary';

const NO_DETAIL = {
  callNumber: null,
  callTaker: null,
  callTakerOptions: [],
  canJoin: false,
  access: null,
  canDescribeComplaint: false,
};

export function VisitPage({ visitId }: { visitId: string }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const now = useNow();
  const query = useVisitQuery({ params: { id: visitId } }, followClock);
  const listed = useListedVisit(useProfile().personId, visitId);
  useActFor(query.currentData?.personId);
  // A visit that was never opened can still be read without a connection, from its list.
  const standIn = listed &&
    !query.currentData && {
      currentData: { ...listed.visit, ...NO_DETAIL },
      fulfilledTimeStamp: listed.fetchedAt,
    };

  return (
    <Screen title={t('visits.page.title')} back={screens.bookings} onRefresh={query.refetch}>
      <QueryState<VisitDetail> query={{ ...query, ...standIn }}>
        {(visit) => (
          <>
            <VisitSummary visit={visit} />
            <CallTimeline visit={visit} />
            <OwnComplaint visit={visit} />
            {visit.invoiceId &&
              (online ? (
                <InvoiceTimeline invoiceId={visit.invoiceId} />
              ) : (
                <Card>
                  <Item title={t('visits.page.price', { price: visit.priceAmd })} />
                </Card>
              ))}
            {visit.status === 'booked' && now < new Date(visit.start) && (
              <ChangeVisit visit={visit} />
            )}
            <VisitProblem visitId={visit.id} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
