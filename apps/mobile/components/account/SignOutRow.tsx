import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import { useSignOut } from '@/context/session';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  return <Row icon="log-out" tone="danger" title={t('profile.signOut')} onPress={useSignOut()} />;
}
