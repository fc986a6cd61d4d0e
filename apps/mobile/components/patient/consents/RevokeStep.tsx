import type { Consent } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailLine, Panel, Text, useRich, useWhen } from '@/components/ui';

/** What a revocation will do, as the server worked it out. */
export function RevokeStep({ consent }: { consent: Consent }): ReactElement {
  const { t } = useTranslation();
  const rich = useRich();
  const when = useWhen();
  const { visits, doctors } = consent.onRevoke;

  return (
    <>
      <Text variant="lead">
        {rich(`consent.revoke.${consent.granteeType}`, { name: consent.name })}
      </Text>
      {visits.length > 0 && (
        <Panel tone="neutral">
          <Text weight="semibold">{t('consent.revoke.visits')}</Text>
          {visits.map(({ id, start, doctorName }) => (
            <DetailLine
              key={id}
              icon="calendar"
            >{`${when.zoned(when.long(start))} · ${doctorName}`}</DetailLine>
          ))}
        </Panel>
      )}
      {doctors.length > 0 && (
        <Panel tone="neutral">
          <Text weight="semibold">{t('consent.revoke.doctors')}</Text>
          {doctors.map(({ id, name }) => (
            <DetailLine key={id} icon="user">
              {name}
            </DetailLine>
          ))}
        </Panel>
      )}
      <Panel tone="info" icon="info">
        {t('consent.revoke.visitsStay')}
      </Panel>
    </>
  );
}
