import { screens, visitAccessEnd, type Visit, type VisitAccess } from '@portal/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeScope } from '@/components/patient/sharing/scope-words';
import { offeredScope } from '@/components/patient/sharing/SharingEditor';
import { SharingSheet } from '@/components/patient/sharing/SharingSheet';
import { Button, Panel } from '@/components/ui';
import { useNow } from '@/lib/clock';

interface VisitAccessPanelProps {
  visit: Visit;
  access: VisitAccess;
}

/** What a visit's doctor sees of the record, and the way to change it. */
export function VisitAccessPanel({ visit, access }: VisitAccessPanelProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [choosing, setChoosing] = useState(false);
  const { allowed, reason, lastDay } = access;
  // Once a visit is over, only a standing grant can open the record, and those are under Consents.
  const isOver = visit.status === 'no_show' || now >= visitAccessEnd(visit);

  function openConsents(): void {
    setChoosing(false);
    router.push(screens.consents);
  }

  function sentence(): string {
    if (!allowed && reason === 'none') return t('consent.onVisit.over');
    if (!allowed) {
      const closed = t('consent.onVisit.closed');
      return visit.status === 'booked' ? `${closed} ${t('consent.onVisit.staysBooked')}` : closed;
    }
    const span = lastDay ? t('consent.onVisit.until', { lastDay }) : t('consent.onVisit.endless');
    return t('consent.onVisit.withParts', { span, parts: describeScope(t, access) });
  }

  const closedTone = reason === 'none' ? 'neutral' : 'warning';
  return (
    <>
      <Panel
        tone={allowed ? 'good' : closedTone}
        icon={allowed ? 'unlock' : 'lock'}
        action={{
          label: t('consent.onVisit.change'),
          onPress: isOver ? openConsents : () => setChoosing(true),
        }}
      >
        {sentence()}
      </Panel>
      {choosing && (
        <SharingSheet
          visit={{ ...visit, doctorName: visit.doctor.name }}
          current={access}
          initial={offeredScope(access)}
          onClose={() => setChoosing(false)}
        >
          <Button variant="plain" label={t('sharing.allConsents')} onPress={openConsents} />
        </SharingSheet>
      )}
    </>
  );
}
