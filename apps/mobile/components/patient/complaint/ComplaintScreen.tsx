import { screens } from '@portal/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '@/components/ui';
import { useActFor } from '@/context/profile';
import { failureOf } from '@/lib/failure';
import { useComplaintQuery } from '@/store/complaints';
import { useVisitQuery } from '@/store/visits';
import { BookedNotice } from './BookedNotice';
import { ComplaintChat } from './ComplaintChat';

export function ComplaintScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useComplaintQuery({ params: { id } });
  const visit = useVisitQuery({ params: { id } }).currentData;
  useActFor(visit?.personId);

  // A guardian who may only book and pay has no chat.
  if (failureOf(query.error)?.code === 'records_closed')
    return <Redirect href={screens.visit(id)} />;
  if (query.currentData) {
    const { complaint } = query.currentData;
    return (
      <ComplaintChat visitId={id} saved={complaint}>
        {visit && !complaint && <BookedNotice visit={visit} />}
      </ComplaintChat>
    );
  }
  return (
    <Screen title={t('complaint.title')} back={screens.visit(id)}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
