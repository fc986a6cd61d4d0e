import type { Consent, ConsentList } from '@portal/contract';
import { router } from 'expo-router';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SharingSheet } from '@/components/patient/sharing/SharingSheet';
import { EmptyState, GroupLabel, Notice, Panel, Row, Rows } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { savedMark } from './consent-words';
import { ConsentCard } from './ConsentCard';
import { ConsentSheet, type SheetStep } from './ConsentSheet';
import { RequestCard } from './RequestCard';

interface AccessListProps {
  list: ConsentList;
  /** The `savedMark` of the entry that was just saved. */
  saved: string | undefined;
  onSaved: (consent: Consent) => void;
}

export function AccessList({ list, saved, onSaved }: AccessListProps): ReactElement {
  const { t } = useTranslation();
  const { relation } = useProfile();
  const [opened, setOpened] = useState<{ consent: Consent; step: SheetStep } | null>(null);
  const [sharing, setSharing] = useState<{ consent: Consent; visitId: string } | null>(null);
  const { items, requests, everybodyRefusedAt } = list;
  const justSaved = items.find((consent) => savedMark(consent) === saved);
  const sharedVisit = sharing?.consent.visits.find(({ id }) => id === sharing.visitId);
  const groups = [
    {
      label: relation === 'self' ? 'canSeeYours' : 'canSee',
      entries: items.filter(({ access }) => access),
    },
    { label: 'noAccess', entries: items.filter(({ access }) => !access) },
  ] as const;

  return (
    <>
      {justSaved && (
        <Notice tone="good">
          {t(justSaved.access ? 'consent.saved.open' : 'consent.saved.closed', {
            name: justSaved.name,
          })}
        </Notice>
      )}
      {everybodyRefusedAt && (
        <Panel tone="warning" icon="slash">
          {t('consent.why.everybodyRefused', { at: everybodyRefusedAt })}
        </Panel>
      )}
      {requests.map((request) => (
        <RequestCard key={request.visitId} request={request} />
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
              onShare={(visitId) => setSharing({ consent, visitId })}
            />
          ))}
        </Fragment>
      ))}
      {relation === 'self' && (
        <Rows>
          <Row
            icon="eye-off"
            title={t('sharing.private.title')}
            subtitle={t('sharing.private.hint')}
            onPress={() => router.push('/consents/private')}
          />
        </Rows>
      )}
      {sharing && sharedVisit && (
        <SharingSheet
          visit={{
            ...sharedVisit,
            personId: sharing.consent.personId,
            doctorId: sharing.consent.granteeId,
          }}
          current={sharedVisit}
          onClose={() => setSharing(null)}
        />
      )}
      {opened && (
        <ConsentSheet
          consent={items.find(({ id }) => id === opened.consent.id) ?? opened.consent}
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
