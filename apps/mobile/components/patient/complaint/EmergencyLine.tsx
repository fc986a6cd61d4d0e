import { ADULT_AGE, ageOn } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { useToday } from '@/lib/clock';
import { useEmergencyCall } from './use-emergency-call';

/** Always shown, since no reading of typed words finds every emergency. A child has other signs. */
export function EmergencyLine(): ReactElement {
  const { t } = useTranslation();
  const { number, call } = useEmergencyCall();
  const { person, relation } = useProfile();
  const today = useToday();
  const isChild = person.birthDate
    ? ageOn(person.birthDate, today) < ADULT_AGE
    : relation === 'child';
  return (
    <Panel
      tone="danger"
      icon="alert-triangle"
      action={{ label: t('complaint.signs.call', { number }), onPress: call }}
    >
      {t(isChild ? 'complaint.signs.child' : 'complaint.signs.adult')}
    </Panel>
  );
}
