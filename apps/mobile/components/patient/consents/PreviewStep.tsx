import type { Consent } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoAccessCard, RecordView } from '@/components/record/RecordView';
import { QueryState, Text } from '@/components/ui';
import { failureOf } from '@/lib/failure';
import { useRecordPreviewQuery } from '@/store/consents';

interface PreviewStepProps {
  consent: Consent;
  /** While a grant is being made, the question is what it would show, not what shows now. */
  ifGranted: boolean;
}

export function PreviewStep({ consent, ifGranted }: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { personId, visits, access } = consent;
  const visit = visits.find(({ allowed }) => allowed === (access || ifGranted));
  const query = useRecordPreviewQuery({ query: { personId, visitId: visit?.id } });
  const refused = failureOf(query.error)?.code === 'no_access' || !(access || ifGranted);

  return (
    <>
      {visit && <Text>{t('consent.preview.ofVisit', visit)}</Text>}
      {!visit && !refused && <Text>{t('consent.preview.general')}</Text>}
      {refused ? (
        <NoAccessCard />
      ) : (
        <QueryState query={query}>
          {(record) => <RecordView record={record} ofVisit={Boolean(visit)} />}
        </QueryState>
      )}
    </>
  );
}
