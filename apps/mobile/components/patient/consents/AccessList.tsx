import type { Consent, ConsentList } from '@portal/contract';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, GroupLabel, Notice } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { ConsentCard } from './ConsentCard';
import { ConsentSheet, type SheetStep } from './ConsentSheet';
import { RequestCard } from './RequestCard';

interface AccessListProps {
  list: ConsentList;
  /** The entry that was just saved. */
  savedId: string | undefined;
  onSaved: (consent: Consent) => void;
}

export function AccessList({ list, savedId, onSaved }: AccessListProps): ReactElement {
  const { t } = useTranslation();
  const { relation } = useProfile();
  const [opened, setOpened] = useState<{ consent: Consent; step: SheetStep } | null>(null);
  const { items, requests } = list;
  const saved = items.find(({ id }) => id === savedId);
  const known = [...items, ...requests.map(({ consent }) => consent)];
  const groups = [
    {
      label: relation === 'self' ? 'canSeeYours' : 'canSee',
      entries: items.filter(({ access }) => access),
    },
    { label: 'noAccess', entries: items.filter(({ access }) => !access) },
  ] as const;

  return (
    <>
      {saved && (
        <Notice tone="good">
          {t(saved.access ? 'consent.saved.open' : 'consent.saved.closed', saved)}
        </Notice>
      )}
      {requests.map((request) => (
        <RequestCard
          key={request.visitId}
          request={request}
          onAllow={() => setOpened({ consent: request.consent, step: 'end' })}
        />
      ))}
      {items.length === 0 && (
        <EmptyState
          icon="shield"
          title={t('consent.empty.title')}
          message={t('consent.empty.message')}
        />
      )}
      {groups.map(({ label, entries }) => (
        <Fragment key={label}>
          {entries.length > 0 && <GroupLabel>{t(`consent.groups.${label}`)}</GroupLabel>}
          {entries.map((consent) => (
            <ConsentCard
              key={consent.id}
              consent={consent}
              onOpen={(step) => setOpened({ consent, step })}
              onSaved={onSaved}
            />
          ))}
        </Fragment>
      ))}
      {opened && (
        <ConsentSheet
          consent={known.find(({ id }) => id === opened.consent.id) ?? opened.consent}
          opensOn={opened.step}
          onClose={() => setOpened(null)}
          onSaved={(consent) => {
            setOpened(null);
            onSaved(consent);
          }}
        />
      )}
    </>
  );
}
