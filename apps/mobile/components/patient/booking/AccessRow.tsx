import {
  ALL_PARTS,
  lastSharingDay,
  type AccessReason,
  type Scope,
  type Slot,
  type VisitAccess,
} from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeScope } from '@/components/patient/sharing/scope-words';
import { TermRow } from './TermRow';

const CAUSES = {
  revoked: 'revoked',
  expired: 'expired',
  facility_revoked: 'facilityRevoked',
  facility_expired: 'facilityExpired',
  refused_elsewhere: 'refusedElsewhere',
  not_shared: 'notShared',
} as const satisfies Partial<Record<AccessReason, string>>;

interface Props {
  /** What the doctor will see if the patient changes nothing. */
  access: VisitAccess;
  /** The patient's choice, which takes effect with the booking. */
  sharing: Scope | undefined;
  slot: Slot;
  onChange: (() => void) | undefined;
}

export function AccessRow({ access, sharing, slot, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const scope = sharing ?? access;
  if (scope.parts.length === 0) {
    const reason = sharing ? 'not_shared' : access.reason;
    const cause = reason in CAUSES ? CAUSES[reason as keyof typeof CAUSES] : 'none';
    return (
      <TermRow
        warns
        icon="lock"
        title={t('booking.access.hidden')}
        detail={t(`booking.access.${cause}`)}
        onChange={onChange}
      />
    );
  }
  const day = sharing ? lastSharingDay(slot) : access.lastDay;
  const parts = describeScope(t, scope);
  return (
    <TermRow
      icon="unlock"
      title={t(
        scope.parts.length < ALL_PARTS.length ? 'booking.access.seesPart' : 'booking.access.sees',
      )}
      detail={t(day ? 'booking.access.until' : 'booking.access.endless', { parts, day })}
      onChange={onChange}
    />
  );
}
