import { erasureDeadline, screens } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Screen, Text, useRich } from '@/components/ui';
import { useMe, useSignOut } from '@/context/session';
import { useNow } from '@/lib/clock';
import { useOnline } from '@/lib/connection';
import { useRequestDeletionMutation } from '@/store/erasure';
import { Consequences, DoctorConsequences } from './Consequences';
import { FutureVisits } from './FutureVisits';

export function DeleteAccount(): ReactElement {
  const { t } = useTranslation();
  const rich = useRich();
  const online = useOnline();
  const isDoctor = useMe().role === 'doctor';
  const signOut = useSignOut();
  const erasesAt = erasureDeadline(useNow()).toISOString();
  const [asking, setAsking] = useState(false);
  const [requestDeletion, { isLoading, error, reset }] = useRequestDeletionMutation();

  async function confirm(): Promise<void> {
    const outcome = await requestDeletion();
    if (!outcome.error) signOut();
  }

  function close(): void {
    setAsking(false);
    reset();
  }

  return (
    <Screen title={t('erasure.title')} back={isDoctor ? '/doctor' : screens.profile}>
      <Text>{rich('erasure.lead', { erasesAt })}</Text>
      {isDoctor ? (
        <DoctorConsequences />
      ) : (
        <>
          <Consequences />
          <FutureVisits />
        </>
      )}
      <Button
        variant="danger"
        icon="trash-2"
        label={t('erasure.request')}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        open={asking}
        onClose={close}
        title={t('erasure.confirm.title')}
        confirmLabel={t('erasure.confirm.delete')}
        cancelLabel={t('erasure.confirm.keep')}
        onConfirm={() => void confirm()}
        busy={isLoading}
        disabled={!online}
        error={error}
      >
        {t('erasure.confirm.message', { erasesAt })}
      </ConfirmSheet>
    </Screen>
  );
}
