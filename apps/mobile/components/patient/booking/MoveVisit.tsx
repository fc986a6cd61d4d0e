import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Panel, QueryState, useRich, useWhen } from '@/components/ui';
import { useActFor } from '@/context/profile';
import { useVisitQuery } from '@/store/visits';
import { ProviderTimes, TimesScreen } from './ProviderTimes';

/** The times to which a visit can move: its own provider's, for the same service and price. */
export function MoveVisit({ visitId }: { visitId: string }): ReactElement {
  const { t } = useTranslation();
  const rich = useRich();
  const when = useWhen();
  const query = useVisitQuery({ params: { id: visitId } });
  useActFor(query.currentData?.personId);
  return (
    <TimesScreen title={t('booking.times.move')}>
      <QueryState query={query}>
        {(visit) => (
          <>
            {visit.canCancel ? (
              <Panel tone="info" icon="calendar">
                {rich('booking.times.bookedFor', { time: when.long(visit.start) })}
              </Panel>
            ) : (
              <Notice tone="warning">
                {t(visit.status === 'booked' ? 'errors.move_closed' : 'errors.visit_closed')}
              </Notice>
            )}
            <ProviderTimes
              moving={visit}
              offer={{
                providerId: visit.doctorId,
                serviceType: visit.serviceType,
                serviceCode: visit.service?.code,
                price: visit.priceAmd,
              }}
            />
          </>
        )}
      </QueryState>
    </TimesScreen>
  );
}
