import type { Visit } from '@portal/contract';
import { router, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ConfirmSheet, ErrorNotice, Text, useWhen } from '@/components/ui';
import { useOnline } from '@/lib/connection';
import { useCompleteVisitMutation, useMarkNoShowMutation } from '@/store/visits';
import { useNextPatient } from './use-booked-visits';
import { visitLink } from './visit-link';

interface Props {
  visitId: string;
  actions: NonNullable<Visit['doctorActions']>;
  disabled: boolean;
}

export function OutcomeButtons({ visitId, actions, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const online = useOnline();
  const navigation = useNavigation();
  const next = useNextPatient(visitId);
  const [asking, setAsking] = useState<'completed' | 'no_show'>();
  const [complete, completing] = useCompleteVisitMutation();
  const [markNoShow, marking] = useMarkNoShowMutation();
  const request = { params: { id: visitId } };
  const unavailable = disabled || !online || completing.isSuccess || marking.isSuccess;
  const { completionDoubt, noShowRefusal } = actions;

  async function completeAndGoOn(): Promise<void> {
    setAsking(undefined);
    const { error } = await complete(request);
    if (!error && next && navigation.isFocused()) router.replace(visitLink(next.id));
  }

  function whyTooEarly(): string {
    const times = { complete: when.inline(actions.completeFrom), noShow: actions.noShowFrom };
    return t(actions.canComplete ? 'doctor.visit.noShowFrom' : 'doctor.visit.bothFrom', times);
  }

  return (
    <>
      <ErrorNotice error={completing.error} />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('visits.status.no_show')}
          disabled={unavailable || !actions.canMarkNoShow}
          onPress={() => setAsking('no_show')}
        />
        <Button
          variant="success"
          label={t(next ? 'doctor.visit.completedAndNext' : 'visits.status.completed')}
          busy={completing.isLoading}
          disabled={unavailable || !actions.canComplete}
          onPress={() => (completionDoubt ? setAsking('completed') : void completeAndGoOn())}
        />
      </ButtonRow>
      {noShowRefusal && (
        <Text variant="caption" className="text-center" maxFontSizeMultiplier={1.3}>
          {noShowRefusal === 'too_early' ? whyTooEarly() : t(`errors.${noShowRefusal}`)}
        </Text>
      )}
      <ConfirmSheet
        open={asking === 'completed'}
        onClose={() => setAsking(undefined)}
        title={t('doctor.complete.title')}
        confirmLabel={t('doctor.complete.confirm')}
        onConfirm={() => void completeAndGoOn()}
        disabled={unavailable}
      >
        {completionDoubt && <Text>{t(`doctor.complete.${completionDoubt}`)}</Text>}
      </ConfirmSheet>
      <ConfirmSheet
        destructive
        open={asking === 'no_show' && !marking.isSuccess}
        onClose={() => setAsking(undefined)}
        title={t('doctor.noShow.title')}
        confirmLabel={t('doctor.noShow.confirm')}
        onConfirm={() => void markNoShow(request)}
        busy={marking.isLoading}
        disabled={unavailable}
        error={marking.error}
      >
        {t('doctor.noShow.message')}
      </ConfirmSheet>
    </>
  );
}
