import type { Scope } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoAccessCard, RecordView } from '@/components/record/RecordView';
import { QueryState, Text } from '@/components/ui';
import { failureOf } from '@/lib/failure';
import { useRecordPreviewQuery } from '@/store/consents';

interface RecordPreviewProps {
  personId: string;
  visitId: string | undefined;
  /** What to show. Left out, it is what the visit's doctor sees now. */
  scope?: Scope;
  caption: string;
}

export function RecordPreview({
  personId,
  visitId,
  scope,
  caption,
}: RecordPreviewProps): ReactElement {
  const { t } = useTranslation();
  const isEmpty = scope?.parts.length === 0;
  const chosen = scope && {
    parts: scope.parts.join(),
    includePrivate: String(scope.includePrivate),
  };
  const query = useRecordPreviewQuery(
    { query: { personId, visitId, ...chosen } },
    { skip: isEmpty },
  );
  if (isEmpty || failureOf(query.error)?.code === 'no_access') {
    return <NoAccessCard message={t('record.noAccess.booked')} />;
  }
  return (
    <>
      <Text>{caption}</Text>
      <QueryState query={query}>
        {(record) => <RecordView record={record} ofVisit={visitId !== undefined} />}
      </QueryState>
    </>
  );
}
