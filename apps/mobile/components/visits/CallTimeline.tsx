import type { Visit } from '@portal/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, GroupLabel, IconDisc, Item, useWhen } from '@/components/ui';

const looks = {
  call: { tone: 'neutral', icon: 'video' },
  phone: { tone: 'neutral', icon: 'phone' },
  entered: { tone: 'neutral', icon: 'log-in' },
  connected: { tone: 'good', icon: 'video' },
  completed: { tone: 'good', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'x' },
  no_show: { tone: 'danger', icon: 'user-x' },
} satisfies Record<string, Pick<ComponentProps<typeof IconDisc>, 'tone' | 'icon'>>;

interface Entry {
  kind: keyof typeof looks;
  at: string;
}

/** Latest first. The closing alone is not worth a timeline. */
function entriesOf({ consultation, status, closedAt }: Visit): Entry[] {
  if (!consultation) return [];
  const { attempts, patientEnteredAt, connectedAt } = consultation;
  const entries: Entry[] = [...attempts];
  if (patientEnteredAt) entries.push({ kind: 'entered', at: patientEnteredAt });
  if (connectedAt) entries.push({ kind: 'connected', at: connectedAt });
  if (entries.length > 0 && closedAt && status !== 'booked')
    entries.push({ kind: status, at: closedAt });
  return entries.sort((a, b) => b.at.localeCompare(a.at));
}

/** The evidence on which a consultation's outcome rests. Both sides see the same. */
export function CallTimeline({ visit }: { visit: Visit }): ReactElement | null {
  const { t } = useTranslation();
  const when = useWhen();
  const entries = entriesOf(visit);
  if (entries.length === 0) return null;
  return (
    <Card>
      <GroupLabel>{t('call.timeline.title')}</GroupLabel>
      {entries.map(({ kind, at }) => (
        <Item
          key={kind + at}
          leading={<IconDisc {...looks[kind]} size="small" />}
          title={t(`call.timeline.${kind}`)}
          subtitle={when.long(at)}
        />
      ))}
    </Card>
  );
}
