import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, GroupLabel, Panel, QueryState } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { useOnline } from '@/lib/connection';
import { usePhysicianQuery } from '@/store/directory';
import { DoctorItem } from './DoctorItem';

export function PhysicianCard(): ReactElement {
  const { t } = useTranslation();
  const { personId, person, relation } = useProfile();
  const online = useOnline();
  const query = usePhysicianQuery({ params: { id: personId } });
  return (
    <QueryState query={query}>
      {(physician) => (
        <Card>
          <GroupLabel>
            {relation === 'self'
              ? t('booking.physician.label')
              : t('booking.physician.labelOf', { name: person.firstName })}
          </GroupLabel>
          {physician ? (
            <>
              <DoctorItem doctor={physician} />
              <Button
                label={t('booking.physician.book')}
                disabled={!online}
                onPress={() => router.push('/physician')}
              />
            </>
          ) : (
            <Panel tone="neutral" icon="info">
              {t('booking.physician.none')}
            </Panel>
          )}
        </Card>
      )}
    </QueryState>
  );
}
