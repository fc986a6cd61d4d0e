import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Help } from '@/components/account/Help';
import { LanguageRow } from '@/components/account/LanguageRow';
import { NewSignIn } from '@/components/account/NewSignIn';
import { SignOutRow } from '@/components/account/SignOutRow';
import { IconButton, Row, Rows, Sheet, Text, useWhen } from '@/components/ui';
import { useMe } from '@/context/session';

/** While a patient is on the line it leads to no other screen, since opening one would hang up. */
export function DoctorHeader({ isTalking }: { isTalking?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { greeting } = useWhen();
  const { doctor } = useMe();
  const [menuOpen, setMenuOpen] = useState(false);

  function go(href: '/doctor/devices' | '/doctor/delete-account'): void {
    setMenuOpen(false);
    router.push(href);
  }

  return (
    <>
      <View className="flex-row items-center gap-1 border-b border-line bg-card px-4 py-3">
        <View className="flex-1">
          <Text variant="caption" maxFontSizeMultiplier={1.4}>
            {greeting}
          </Text>
          <Text variant="title" heading={1} maxFontSizeMultiplier={1.2}>
            {doctor?.name}
          </Text>
        </View>
        <IconButton
          icon="search"
          label={t('record.earlier.title')}
          disabled={isTalking}
          onPress={() => router.push('/doctor/earlier')}
        />
        <IconButton
          icon="menu"
          label={t('doctor.menu')}
          disabled={isTalking}
          onPress={() => setMenuOpen(true)}
        />
        <Sheet open={menuOpen} onClose={() => setMenuOpen(false)} title={t('doctor.menu')}>
          <Rows>
            <LanguageRow />
            <Row
              icon="smartphone"
              tone="neutral"
              title={t('profile.devices')}
              onPress={() => go('/doctor/devices')}
            />
            <Help as="row" />
            <SignOutRow />
            <Row
              icon="trash-2"
              tone="danger"
              title={t('profile.requestDeletion')}
              onPress={() => go('/doctor/delete-account')}
            />
          </Rows>
        </Sheet>
      </View>
      {!isTalking && <NewSignIn onOpen={() => go('/doctor/devices')} />}
    </>
  );
}
