import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { usePhysicianQuery } from '@/store/directory';
import { NoPhysician } from './NoPhysician';
import { ProviderTimes, TimesScreen } from './ProviderTimes';

export function PhysicianScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePhysicianQuery({ params: { id: useProfile().personId } });
  return (
    <TimesScreen title={t('booking.physician.title')}>
      <QueryState query={query}>
        {(physician) =>
          physician ? (
            <ProviderTimes
              offer={{ providerId: physician.id, serviceType: 'primary' }}
              known={physician}
            />
          ) : (
            <NoPhysician />
          )
        }
      </QueryState>
    </TimesScreen>
  );
}
