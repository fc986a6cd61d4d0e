import { screens, type ConsentList } from '@portal/contract';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconDisc, Item } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { useConsentsQuery } from '@/store/consents';

export function ConsentsShortcut(): ReactElement {
  const { t } = useTranslation();
  const { personId, canSeeRecords } = useProfile();
  const { currentData: list } = useConsentsQuery({ query: { personId } }, { skip: !canSeeRecords });
  const unknown = t(canSeeRecords ? 'consent.shortcut.unknown' : 'consent.closedTitle');

  return (
    <Card onPress={() => router.push(screens.consents)}>
      <Item
        leading={<IconDisc icon="shield" tone={list?.requests.length ? 'warning' : 'good'} />}
        title={t('consent.title')}
        subtitle={list ? summarize(t, list) : unknown}
        chevron
      />
    </Card>
  );
}

function summarize(t: TFunction, { items, requests }: ConsentList): string {
  if (requests.length > 0) return t('consent.shortcut.request');
  const open = items.filter(({ access }) => access);
  if (open.length === 0) return t('consent.empty.title');
  const doctorCount = open.filter(({ granteeType }) => granteeType === 'doctor').length;
  const clinicCount = open.length - doctorCount;
  const doctors = doctorCount > 0 && t('consent.shortcut.doctors', { count: doctorCount });
  const clinics = clinicCount > 0 && t('consent.shortcut.clinics', { count: clinicCount });
  const who =
    doctors && clinics ? t('consent.shortcut.both', { doctors, clinics }) : doctors || clinics;
  return t('consent.shortcut.canSee', { who });
}
