import type { Visit } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ConfirmSheet, ErrorNotice, Text, useWhen } from '@/components/ui';
import { useOnline } from '@/lib/connection';
import { useCompleteVisitMutation, useMarkNoShowMutation } from '@/store/visits';

interface Props {
  visitId: string;
  blocked: boolean;
  actions: NonNullable<Visit['doctorActions']>;
}

export function OutcomeButtons({ visitId, blocked, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const [complete, completing] = useCompleteVisitMutation();
  const [markNoShow, marking] = useMarkNoShowMutation();
  const request = { params: { id: visitId } };
  const unavailable = !online || completing.isSuccess || marking.isSuccess;

  function whyDisabled(): string {
    if (blocked) return t('errors.visit_blocked');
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
          onPress={() => setAsking(true)}
        />
        <Button
          variant="success"
          label={t('visits.status.completed')}
          busy={completing.isLoading}
          disabled={unavailable || !actions.canComplete}
          onPress={() => void complete(request)}
        />
      </ButtonRow>
      {!actions.canMarkNoShow && (
        <Text variant="caption" className="text-center">
          {whyDisabled()}
        </Text>
      )}
      <ConfirmSheet
        destructive
        open={asking && !marking.isSuccess}
        onClose={() => setAsking(false)}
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
