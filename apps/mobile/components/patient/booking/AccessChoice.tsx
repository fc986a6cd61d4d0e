import { dayOf, type AccessReason, type VisitAccess } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel, useAnnounce } from '@/components/ui';

type Cause = 'revoked' | 'expired' | 'facilityRevoked' | 'facilityExpired';

const CAUSES: Partial<Record<AccessReason, Cause>> = {
  revoked: 'revoked',
  expired: 'expired',
  facility_revoked: 'facilityRevoked',
  facility_expired: 'facilityExpired',
};

interface Props {
  access: VisitAccess;
  start: string;
  /** Whether the patient has asked to allow access along with the booking. */
  allowed: boolean;
  onChange(allowed: boolean): void;
}

/** Whether the doctor will see the record. The tap changes nothing until the booking succeeds. */
export function AccessChoice({ access, start, allowed, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const day = dayOf(start);
  const promise = t('booking.access.willAllow', { day });
  useAnnounce(allowed ? promise : undefined);

  if (access.allowed) {
    return (
      <Panel tone="good" icon="unlock">
        {access.lastDay
          ? t('booking.access.sees', { day: access.lastDay })
          : t('booking.access.seesWithoutEnd')}
      </Panel>
    );
  }
  const cause = t(`booking.access.${CAUSES[access.reason] ?? 'none'}`);
  return (
    <Panel
      tone={allowed ? 'good' : 'warning'}
      icon={allowed ? 'unlock' : 'lock'}
      action={{
        label: allowed ? t('booking.access.keepHidden') : t('booking.access.allow', { day }),
        onPress: () => onChange(!allowed),
      }}
    >
      {allowed ? promise : `${cause} ${t('booking.access.hidden')}`}
    </Panel>
  );
}
