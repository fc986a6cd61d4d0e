import { formatPhone } from '@portal/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, useRich } from '@/components/ui';
import { useSignOut } from '@/context/session';
import { Hero } from './Hero';

/** A sign-in link for one number, opened while another is signed in. */
export function SwitchAccount({ from, to }: { from: string; to: string }): ReactElement {
  const { t } = useTranslation();
  const rich = useRich();
  const signOut = useSignOut();
  return (
    <Screen
      title={t('signIn.switch.title')}
      header={null}
      plainFooter
      footer={
        <>
          <Button label={t('signIn.switch.confirm')} variant="success" large onPress={signOut} />
          <Button
            label={t('signIn.switch.stay')}
            variant="plain"
            onPress={() => router.replace('/')}
          />
        </>
      }
    >
      <Hero icon="users" title={t('signIn.switch.title')}>
        {rich('signIn.switch.explanation', { from: formatPhone(from), to: formatPhone(to) })}
      </Hero>
    </Screen>
  );
}
