import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { screens, type Complaint, type ComplaintAnswers } from '@portal/contract';
import { router, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, ErrorNotice, Panel, Screen, TextLink } from '@/components/ui';
import { useOnline } from '@/lib/connection';
import { useSaveComplaintMutation } from '@/store/complaints';
import { DurationForm, durationWords, SeverityForm, TextForm } from './AnswerForms';
import { Answer, Question } from './Bubbles';
import { showsDanger } from './danger-signs';
import { EmergencyCall } from './EmergencyCall';
import { EmergencyLine } from './EmergencyLine';
import { TermChoices } from './TermChoices';
import { useTerms } from './use-terms';

type Answers = Partial<Omit<ComplaintAnswers, 'icdCodes'>>;

interface Props {
  visitId: string;
  saved: Complaint | null;
  /** Shown above the chat. */
  children?: ReactNode;
}

/** Three questions, one at a time. Each answer can be changed, and nothing is saved before Send. */
export function ComplaintChat({ visitId, saved, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const [save, saving] = useSaveComplaintMutation();
  const [answers, setAnswers] = useState<Answers>(saved ?? {});
  const [draft, setDraft] = useState(saved?.text ?? '');
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const { text, durationDays, severity } = answers;
  const terms = useTerms(text, saved);
  const answer = (change: Partial<Answers>): void => setAnswers({ ...answers, ...change });

  const hasUnsaved =
    !saving.isSuccess && (saved ? answers !== saved || terms.isChanged : draft.trim() !== '');
  usePreventRemove(hasUnsaved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (saving.isSuccess) router.dismissTo(screens.visit(visitId));
  }, [saving.isSuccess, visitId]);

  const body =
    text !== undefined && durationDays !== undefined && severity !== undefined
      ? { text, durationDays, severity, icdCodes: terms.picked.map(({ code }) => code) }
      : null;
  const send = body && (
    <>
      <ErrorNotice error={saving.error} />
      <Button
        label={t('complaint.send')}
        busy={saving.isLoading}
        disabled={!online}
        onPress={() => save({ params: { id: visitId }, body })}
      />
    </>
  );

  return (
    <Screen
      title={t('complaint.title')}
      back={screens.visit(visitId)}
      actions={
        <TextLink
          label={t('complaint.skip')}
          onPress={() => router.dismissTo(screens.visit(visitId))}
        />
      }
      footer={send}
      // A new chat opens at its top, where the booking and the emergency number are.
      followEnd={draft !== ''}
    >
      {children}
      <Panel tone="info" icon="info">
        {t('complaint.notLive')}
      </Panel>
      <EmergencyLine />
      <Question text={t('complaint.askText')} />
      {text === undefined ? (
        <TextForm draft={draft} onDraft={setDraft} onAnswer={(given) => answer({ text: given })} />
      ) : (
        <>
          <Answer text={text} onChange={() => answer({ text: undefined })} />
          <TermChoices {...terms} />
          <Question text={t('complaint.askDuration')} />
          {durationDays === undefined ? (
            <DurationForm onAnswer={(days) => answer({ durationDays: days })} />
          ) : (
            <>
              <Answer
                text={durationWords(t, durationDays)}
                onChange={() => answer({ durationDays: undefined })}
              />
              <Question text={t('complaint.askSeverity')} />
              {severity === undefined ? (
                <SeverityForm onAnswer={(given) => answer({ severity: given })} />
              ) : (
                <Answer
                  text={t('complaint.severity', { severity })}
                  onChange={() => answer({ severity: undefined })}
                />
              )}
            </>
          )}
        </>
      )}
      {showsDanger(draft, severity) && <EmergencyCall />}
      <ConfirmSheet
        open={leaving !== null}
        onClose={() => setLeaving(null)}
        title={t('complaint.leave.title')}
        confirmLabel={t('complaint.leave.confirm')}
        cancelLabel={t('complaint.leave.stay')}
        onConfirm={() => leaving && navigation.dispatch(leaving)}
        destructive
      >
        {t('complaint.leave.body')}
      </ConfirmSheet>
    </Screen>
  );
}
