import { screens } from '@portal/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ComplaintChat } from '@/components/patient/complaint/ComplaintChat';
import { QueryState, Screen } from '@/components/ui';
import { useActFor } from '@/context/profile';
import { useComplaintQuery } from '@/store/complaints';
import { useVisitQuery } from '@/store/visits';

export default function ComplaintScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useComplaintQuery({ params: { id } });
  useActFor(useVisitQuery({ params: { id } }).currentData?.personId);

  if (query.currentData) return <ComplaintChat visitId={id} saved={query.currentData.complaint} />;
  return (
    <Screen title={t('complaint.title')} back={screens.visit(id)}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
