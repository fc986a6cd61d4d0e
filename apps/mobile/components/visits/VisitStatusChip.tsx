import type { Visit, VisitStatus } from '@portal/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui';

type ShownStatus = VisitStatus | 'blocked';

const looks: Record<ShownStatus, Pick<ComponentProps<typeof Chip>, 'tone' | 'icon'>> = {
  booked: { tone: 'info', icon: 'calendar' },
  blocked: { tone: 'warning', icon: 'lock' },
  completed: { tone: 'good', icon: 'check-circle' },
  cancelled: { tone: 'neutral', icon: 'x-circle' },
  no_show: { tone: 'danger', icon: 'user-x' },
};

export function shownStatus({ status, blocked }: Visit): ShownStatus {
  return blocked ? 'blocked' : status;
}

export function VisitStatusChip({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const status = shownStatus(visit);
  return <Chip {...looks[status]} label={t(`visits.status.${status}`)} />;
}
