import { screens, type Visit } from '@portal/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useOnline } from '@/lib/connection';

export function JoinButton({ visit: { id, personId } }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="success"
      icon="video"
      label={t('call.join')}
      disabled={!useOnline()}
      onPress={() => router.push({ pathname: screens.room(id), params: { personId } })}
    />
  );
}
