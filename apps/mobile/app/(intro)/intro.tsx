import { screens } from '@portal/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LanguagePills } from '@/components/account/LanguagePills';
import { ContinueButton } from '@/components/sign-in/ContinueButton';
import { Hero } from '@/components/sign-in/Hero';
import { IntroPicture } from '@/components/sign-in/IntroPicture';
import { IconDisc, Item, Screen, TextLink, useIsCramped } from '@/components/ui';
import { markIntroSeen } from '@/lib/preferences';

const PROMISES = [
  { name: 'book', icon: 'calendar' },
  { name: 'consent', icon: 'shield' },
  { name: 'records', icon: 'file-text' },
] as const;

function leave(): void {
  markIntroSeen();
  router.replace(screens.signIn);
}

export default function IntroRoute(): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  return (
    <Screen
      title={t('frame.appName')}
      header={null}
      plainFooter
      footer={<ContinueButton onPress={leave} />}
    >
      <View className={`z-10 items-end self-end ${isCramped ? '-mb-4' : '-mb-10'}`}>
        <TextLink label={t('signIn.intro.skip')} onPress={leave} />
      </View>
      <Hero icon={<IntroPicture />} title={t('frame.appName')}>
        {t('signIn.intro.explanation')}
      </Hero>
      <View className="items-center">
        <LanguagePills />
      </View>
      <View className="gap-4 py-4">
        {PROMISES.map(({ name, icon }) => (
          <Item
            key={name}
            leading={<IconDisc icon={icon} tone="info" />}
            title={t(`signIn.intro.${name}`)}
          />
        ))}
      </View>
    </Screen>
  );
}
