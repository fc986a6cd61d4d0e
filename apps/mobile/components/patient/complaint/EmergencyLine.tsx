import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '@/components/ui';
import { useIsChild } from '../use-is-child';
import { useEmergencyCall } from './use-emergency-call';

/** Always shown, since no reading of typed words finds every emergency. A child has other signs. */
export function EmergencyLine(): ReactElement {
  const { t } = useTranslation();
  const { number, call } = useEmergencyCall();
  const isChild = useIsChild();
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
