import { fullName } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Grid, Screen, Text, useWhen } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { useMe } from '@/context/session';
import { allTags, refetchTags } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { PhysicianCard } from '../booking/PhysicianCard';
import { ConsentsShortcut } from '../consents/ConsentsShortcut';
import { CurrentVisits } from '../consultation/CurrentVisits';
import { ProfileSwitcher } from '../ProfileSwitcher';
import { NextVisitCard } from '../visits/NextVisitCard';
import { ConsultationTile } from './ConsultationTile';
import { Tile } from './Tile';

export function Home(): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const dispatch = useAppDispatch();
  const holder = useMe().person;
  const { person, relation } = useProfile();

  return (
    <Screen
      tab
      header={null}
      title={t('frame.tabs.index')}
      onRefresh={() => dispatch(refetchTags(allTags))}
    >
      <View className="pt-2">
        <Text variant="hero">{when.greeting}</Text>
        <Text weight="semibold" color="muted">
          {holder && fullName(holder)}
        </Text>
      </View>
      <ProfileSwitcher />
      <CurrentVisits />
      <PhysicianCard />
      <NextVisitCard />
      <Text variant="section" className="pt-1">
        {relation === 'self' ? t('home.need') : t('home.needOf', { name: person.firstName })}
      </Text>
      <Grid columns={2}>
        <ConsultationTile />
        <Tile
          icon="activity"
          title={t('home.diagnostics')}
          caption={t('home.diagnosticsHint')}
          href="/providers?serviceType=lab"
          className="bg-success"
        />
      </Grid>
      <ConsentsShortcut />
    </Screen>
  );
}
