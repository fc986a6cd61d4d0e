import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { createSignal, useSignal } from '@/lib/signal';

/**
 * The day of erasure, from the moment a request is sent. The server answers one by ending every
 * sign-in, so being signed out while this is set confirms the request, also if its reply was lost.
 */
export const requestedErasure = createSignal<string | null>(null);

/** For the sign-in screen, on which a deletion request ends. */
export function DeletionRequested(): ReactElement | null {
  const { t } = useTranslation();
  const erasesAt = useSignal(requestedErasure);
  if (!erasesAt) return null;
  return (
    <Notice tone="good" title={t('erasure.requested.title')}>
      {t('erasure.requested.message', { erasesAt })}
    </Notice>
  );
}
