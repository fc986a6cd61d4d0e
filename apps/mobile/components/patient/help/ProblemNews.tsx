import type { Problem } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';

const looks = {
  open: { tone: 'info', icon: 'send' },
  closed: { tone: 'good', icon: 'check-circle' },
  refunded: { tone: 'good', icon: 'rotate-ccw' },
} as const;

function stageOf({ closedAt, refunded }: Problem): keyof typeof looks {
  if (!closedAt) return 'open';
  return refunded ? 'refunded' : 'closed';
}

export function ProblemNews({ problem }: { problem: Problem }): ReactElement {
  const { t } = useTranslation();
  const stage = stageOf(problem);
  return (
    <Notice {...looks[stage]} title={t(`help.problem.${stage}.title`)}>
      {t(`help.problem.${stage}.body`)}
    </Notice>
  );
}
