import { describeIssue, formatPhone, PhoneInput } from '@portal/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Help } from '@/components/account/Help';
import { LanguagePills } from '@/components/account/LanguagePills';
import {
  DeletionRequested,
  requestedErasure,
} from '@/components/patient/deletion/DeletionRequested';
import { ErrorNotice, Field, Screen } from '@/components/ui';
import { ContinueButton } from './ContinueButton';
import { DemoPeople } from './DemoPeople';
import { Hero } from './Hero';
import { useCodeRequest } from './use-code-request';

export function PhoneForm({ initialPhone }: { initialPhone: string | null }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initialPhone ? formatPhone(initialPhone) : '');
  const [submitted, setSubmitted] = useState(false);
  const { send, isSending, error } = useCodeRequest();
  const issue = submitted ? PhoneInput.safeParse(typed).error?.issues[0] : undefined;

  async function submit(text: string): Promise<void> {
    const phone = PhoneInput.safeParse(text).data;
    setSubmitted(true);
    if (!phone || isSending) return;
    requestedErasure.set(null);
    const asked = await send(phone);
    if (!asked) return;
    router.push({ pathname: '/code', params: { phone, ...asked, sent: String(asked.sent) } });
  }

  return (
    <Screen
      title={t('signIn.phone.title')}
      header={null}
      plainFooter
      footer={<ContinueButton busy={isSending} onPress={() => void submit(typed)} />}
    >
      <LanguagePills />
      <DeletionRequested />
      <Hero icon="smartphone" title={t('signIn.phone.title')}>
        {t('signIn.phone.explanation')}
      </Hero>
      <ErrorNotice error={error} onRetry={() => void submit(typed)} />
      <Field
        label={t('signIn.phone.label')}
        icon="phone"
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setSubmitted(false);
        }}
        error={issue && describeIssue(issue, t)}
        hint={t('signIn.phone.hint')}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={() => void submit(typed)}
      />
      <Help as="button" />
      <DemoPeople
        onPick={({ phone }) => {
          setTyped(formatPhone(phone));
          void submit(phone);
        }}
      />
    </Screen>
  );
}
