import { screens, type VisitAccess } from '@portal/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '@/components/ui';

/** Whether a visit's doctor sees the record. `access` is null for someone who may not know. */
export function VisitAccessPanel({ access }: { access: VisitAccess | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!access || access.reason === 'cancelled') return null;
  const { allowed, reason, lastDay } = access;
  const action = {
    label: t('consent.onVisit.change'),
    onPress: () => router.push(screens.consents),
  };

  if (allowed) {
    return (
      <Panel tone="good" icon="unlock" action={action}>
        {lastDay ? t('consent.onVisit.until', { lastDay }) : t('consent.onVisit.endless')}
      </Panel>
    );
  }
  const isOver = reason === 'none';
  return (
    <Panel tone={isOver ? 'neutral' : 'warning'} icon="lock" action={action}>
      {t(isOver ? 'consent.onVisit.over' : 'consent.onVisit.closed')}
    </Panel>
  );
}
