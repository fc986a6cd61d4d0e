import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DetailLine, GroupLabel } from '@/components/ui';

export function Consequences(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <GroupLabel>{t('erasure.atOnce.title')}</GroupLabel>
      <Card>
        <DetailLine icon="log-out">{t('erasure.atOnce.signedOut')}</DetailLine>
        <DetailLine icon="bell-off">{t('erasure.atOnce.notifications')}</DetailLine>
        <DetailLine icon="phone-off">{t('erasure.atOnce.consultations')}</DetailLine>
      </Card>
      <GroupLabel>{t('erasure.erased.title')}</GroupLabel>
      <Card>
        <DetailLine icon="user-x">{t('erasure.erased.account')}</DetailLine>
        <DetailLine icon="credit-card">{t('erasure.erased.cards')}</DetailLine>
        <DetailLine icon="message-square">{t('erasure.erased.inbox')}</DetailLine>
      </Card>
      <GroupLabel>{t('erasure.kept.title')}</GroupLabel>
      <Card>
        <DetailLine icon="file-text">{t('erasure.kept.records')}</DetailLine>
        <DetailLine icon="shield">{t('erasure.kept.consents')}</DetailLine>
      </Card>
    </>
  );
}

export function DoctorConsequences(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <GroupLabel>{t('erasure.atOnce.title')}</GroupLabel>
      <Card>
        <DetailLine icon="log-out">{t('erasure.atOnce.signedOut')}</DetailLine>
      </Card>
      <GroupLabel>{t('erasure.erased.title')}</GroupLabel>
      <Card>
        <DetailLine icon="user-x">{t('erasure.doctor.account')}</DetailLine>
      </Card>
      <GroupLabel>{t('erasure.kept.title')}</GroupLabel>
      <Card>
        <DetailLine icon="calendar">{t('erasure.doctor.visits')}</DetailLine>
        <DetailLine icon="shield">{t('erasure.doctor.log')}</DetailLine>
      </Card>
    </>
  );
}
