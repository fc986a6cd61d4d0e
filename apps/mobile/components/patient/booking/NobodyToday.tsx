import { dayOf, type Provider } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel, useWhen } from '@/components/ui';
import { useToday } from '@/lib/clock';
import { useEmergencyCall } from '../complaint/use-emergency-call';

/** Shown unless one of the providers is free today. They must include the list's earliest. */
export function NobodyToday({ providers }: { providers: Provider[] }): ReactElement | null {
  const { t } = useTranslation();
  const when = useWhen();
  const today = useToday();
  const { number } = useEmergencyCall();
  const [earliest] = providers.flatMap(({ slots }) => slots[0]?.start ?? []).sort();
  if (!earliest || dayOf(earliest) <= today) return null;
  return (
    <Panel tone="warning" icon="clock">
      {`${t('booking.find.noneToday', { when: when.inline(earliest) })} ${t('booking.find.cannotWait', { number })}`}
    </Panel>
  );
}
