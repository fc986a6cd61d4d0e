import type { AccessReason, Consent } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Chip, IconDisc } from '@/components/ui';

const chips = {
  visit: { tone: 'info', icon: 'calendar', word: 'visit' },
  shared: { tone: 'info', icon: 'calendar', word: 'visit' },
  not_shared: { tone: 'neutral', icon: 'lock', word: 'notShared' },
  refused_elsewhere: { tone: 'danger', icon: 'slash', word: 'refused' },
  granted: { tone: 'good', icon: 'check', word: 'granted' },
  facility_granted: { tone: 'good', icon: 'home', word: 'viaFacility' },
  revoked: { tone: 'danger', icon: 'slash', word: 'revoked' },
  facility_revoked: { tone: 'danger', icon: 'slash', word: 'revoked' },
  expired: { tone: 'neutral', icon: 'clock', word: 'expired' },
  facility_expired: { tone: 'neutral', icon: 'clock', word: 'expired' },
  cancelled: { tone: 'neutral', icon: 'lock', word: 'none' },
  none: { tone: 'neutral', icon: 'lock', word: 'none' },
} as const satisfies Record<AccessReason, unknown>;

export function ConsentChip({ consent }: { consent: Consent }): ReactElement {
  const { t } = useTranslation();
  const { tone, icon, word } = chips[consent.reason];
  return <Chip tone={tone} icon={icon} label={t(`consent.chips.${word}`)} />;
}

export function GranteeMark({ consent }: { consent: Consent }): ReactElement {
  const { granteeType, name, access } = consent;
  if (granteeType === 'facility')
    return <IconDisc icon="home" tone={access ? 'good' : 'neutral'} />;
  return <Avatar name={name} tone={access ? 'info' : 'neutral'} />;
}
