import { erasureDeadline } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IdentificationForm } from '@/components/sign-in/IdentificationForm';
import { Button, EmptyState, ErrorNotice, Screen } from '@/components/ui';
import { useMe, useSignOut } from '@/context/session';
import { useOnline } from '@/lib/connection';
import { useWithdrawDeletionMutation } from '@/store/erasure';

/** All that an account awaiting erasure can open. */
export function DeletionPending(): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const signOut = useSignOut();
  const { deletionRequestedAt: requestedAt } = useMe();
  const [withdraw, { isLoading, error }] = useWithdrawDeletionMutation();
  const [isNewHolder, setNewHolder] = useState(false);
  if (!requestedAt) return null;
  if (isNewHolder) return <IdentificationForm onLeave={() => setNewHolder(false)} />;

  const erasesAt = erasureDeadline(requestedAt).toISOString();
  const actions = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('erasure.pending.withdraw')}
        busy={isLoading}
        disabled={!online}
        onPress={() => void withdraw()}
      />
      <Button variant="outline" label={t('erasure.pending.signOut')} onPress={signOut} />
      <Button
        variant="plain"
        label={t('erasure.pending.notMine')}
        onPress={() => setNewHolder(true)}
      />
    </>
  );
  return (
    <Screen title={t('erasure.title')} back={false} footer={actions}>
      <EmptyState
        icon="clock"
        tone="warning"
        title={t('erasure.pending.title')}
        message={t('erasure.pending.message', { requestedAt, erasesAt })}
      />
    </Screen>
  );
}
