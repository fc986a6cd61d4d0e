import { screens, type Visit } from '@portal/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDirectoryWords } from '@/components/directory/directory-words';
import { Card, Chip, IconDisc, Item, Pressable, shownData, Text, useWhen } from '@/components/ui';
import { DelayChip } from '@/components/visits/DelayChip';
import { isCurrent } from '@/components/visits/timing';
import { VisitStatusChip } from '@/components/visits/VisitStatusChip';
import { useProfile, type Profile } from '@/context/profile';
import { useNow } from '@/lib/clock';
import { followClock, upcomingOf, useUpcomingVisitsQuery, useVisitQuery } from '@/store/visits';
import { JoinButton } from './JoinButton';
import { VisitSentence } from './VisitSentence';

/** Every profile's visits that have begun and are not closed, so that joining needs no switch. */
export function CurrentVisits(): ReactElement[] {
  return useProfile().profiles.map((profile) => (
    <VisitsOf key={profile.person.id} profile={profile} />
  ));
}

function VisitsOf({ profile }: { profile: Profile }): ReactElement[] {
  const now = useNow();
  const visits = shownData(useUpcomingVisitsQuery(upcomingOf(profile.person.id)))?.items ?? [];
  return visits
    .filter((visit) => isCurrent(visit, now))
    .map((visit) => (
      <CurrentVisit key={visit.id} listed={visit} isOwn={profile.relation === 'self'} />
    ));
}

function CurrentVisit({ listed, isOwn }: { listed: Visit; isOwn: boolean }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const words = useDirectoryWords();
  // A list says neither whether a guardian may enter, nor that the doctor's presence has lapsed.
  const detail = useVisitQuery({ params: { id: listed.id } }, followClock).currentData;
  const visit = detail ?? listed;
  const isOpen = Boolean(visit.consultation?.roomOpen);
  const canJoin = detail?.canJoin ?? (isOpen && isOwn);

  return (
    <Card highlighted={isOpen}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label">
          {isOwn ? t('call.now') : t('call.nowFor', { name: visit.patient.name })}
        </Text>
        {isOpen && <Chip tone="good" icon="video" label={t('call.room.open')} />}
        {!isOpen && <DelayChip visit={visit} />}
        {visit.blocked && <VisitStatusChip visit={visit} />}
      </View>
      <Pressable
        role="button"
        className="active:opacity-60"
        onPress={() => router.push(screens.visit(visit.id))}
      >
        <Item
          chevron
          leading={
            <IconDisc
              icon={visit.serviceType === 'consultation' ? 'video' : 'map-pin'}
              tone="info"
            />
          }
          title={when.zoned(when.long(visit.start))}
          subtitle={`${words.service(visit)} · ${visit.doctor.name}`}
        />
      </Pressable>
      <VisitSentence visit={visit} />
      {canJoin && <JoinButton visit={visit} />}
    </Card>
  );
}
