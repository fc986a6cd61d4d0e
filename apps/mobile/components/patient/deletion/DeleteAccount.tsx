import { erasureDeadline, screens } from '@portal/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Notice, Screen, Text, useRich } from '@/components/ui';
import { useMe, useSignOut } from '@/context/session';
import { useNow } from '@/lib/clock';
import { useOnline } from '@/lib/connection';
import { failureOf, isUnanswered } from '@/lib/failure';
import { useRequestDeletionMutation } from '@/store/erasure';
import { useMeQuery } from '@/store/me';
import { Consequences, DoctorConsequences } from './Consequences';
import { requestedErasure } from './DeletionRequested';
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
  const { refetch: checkSignIn } = useMeQuery(undefined, { refetchOnMountOrArgChange: false });
  const [isChecking, setChecking] = useState(false);
  const code = failureOf(error)?.code;
  const isUncertain = isUnanswered(code);
  const isRefused = code !== undefined && !isUncertain && code !== 'unauthorized';
  useEffect(() => void (isRefused && requestedErasure.set(null)), [isRefused]);

  async function confirm(): Promise<void> {
    setChecking(true);
    // Otherwise a sign-in that had already ended would pass for an accepted request.
    const { isSuccess } = await checkSignIn();
    if (isSuccess) requestedErasure.set(erasesAt);
    const request = requestDeletion();
    setChecking(false);
    if ((await request).error) return;
    requestedErasure.set(erasesAt);
    signOut();
  }

  function close(): void {
    setAsking(false);
    requestedErasure.set(null);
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
        busy={isChecking || isLoading}
        disabled={!online}
        error={isUncertain ? undefined : error}
      >
        <Text>{t('erasure.confirm.message', { erasesAt })}</Text>
        {isUncertain && <Notice tone="warning">{t('erasure.confirm.uncertain')}</Notice>}
      </ConfirmSheet>
    </Screen>
  );
}
