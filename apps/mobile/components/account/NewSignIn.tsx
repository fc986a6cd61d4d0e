import { after, DAY_MS } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useNow } from '@/lib/clock';
import { createSignal, useSignal } from '@/lib/signal';
import { ALL_DEVICES, useDevicesInfiniteQuery } from '@/store/devices';
import { itemsOf } from '@/store/endpoints';

const NEWS_FOR_MS = DAY_MS;

/** The device whose sign-in the user has followed up. */
const heededId = createSignal<string | null>(null);

/** For a doctor, who has no inbox: another device has lately signed in, after this one. */
export function NewSignIn({ onOpen }: { onOpen: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const [newest] = itemsOf(useDevicesInfiniteQuery(ALL_DEVICES).data);
  const isHeeded = useSignal(heededId) === newest?.id;
  if (!newest || newest.current || isHeeded) return null;
  if (after(newest.signedInAt, NEWS_FOR_MS) < now) return null;

  function open(): void {
    heededId.set(newest?.id ?? null);
    onOpen();
  }
  return (
    <Notice
      tone="info"
      action={{ label: t('profile.devices'), onPress: open }}
      className="m-4 mb-0"
    >
      {t('accountNotices.newSignIn.body')}
    </Notice>
  );
}
