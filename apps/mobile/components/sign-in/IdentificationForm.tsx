import { addToDay, DayInput, describeIssue, formatDate, NationalIdInput } from '@portal/contract';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Help } from '@/components/account/Help';
import { DateField, ErrorNotice, Field, Notice, Panel, Screen, useRich } from '@/components/ui';
import { useMe } from '@/context/session';
import { useToday } from '@/lib/clock';
import { failureOf } from '@/lib/failure';
import { useDemoPeopleQuery } from '@/store/demo';
import { useIdentifyMutation } from '@/store/me';
import { ContinueButton } from './ContinueButton';
import { Hero } from './Hero';

/** Where the calendar opens: within easy reach of most adults' years. */
const TYPICAL_AGE = 40;

interface Details {
  nationalId: string;
  birthDate: string;
}

/** In the demo, the details of this number's holder, or else of a record that anyone may claim. */
function DemoDetails({ onPick }: { onPick: (details: Details) => void }): ReactElement | null {
  const { t } = useTranslation();
  const rich = useRich();
  const { phone } = useMe();
  const patients = useDemoPeopleQuery().data?.patients ?? [];
  const person = patients.find((it) => it.phone === phone) ?? patients.find((it) => it.unclaimed);
  if (!person) return null;
  const birthDate = formatDate(person.birthDate, 'numericDate', 'en');
  const onPress = (): void => onPick({ nationalId: person.nationalId, birthDate });
  return (
    <Panel tone="violet" icon="user" action={{ label: t('signIn.demo.useDetails'), onPress }}>
      {rich('signIn.demo.details', { name: person.name })}
    </Panel>
  );
}

/** As a tab, or with `onLeave` as a step that can be left, and that ends once the details match. */
export function IdentificationForm({ onLeave }: { onLeave?: () => void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [typed, setTyped] = useState<Details>({ nationalId: '', birthDate: '' });
  const [showProblems, setShowProblems] = useState(false);
  const [identify, { isLoading, error }] = useIdentifyMutation();
  const failure = failureOf(error);
  const birthDateField = useRef<TextInput>(null);

  const nationalId = NationalIdInput.safeParse(typed.nationalId);
  const birthDate = DayInput.refine((day) => day < today, 'birthDateNotPast').safeParse(
    typed.birthDate,
  );

  function problemOf(reading: typeof nationalId): string | undefined {
    const issue = showProblems ? reading.error?.issues[0] : undefined;
    return issue && describeIssue(issue, t);
  }

  function submit(): void {
    setShowProblems(true);
    if (!nationalId.success || !birthDate.success || isLoading) return;
    const body = { nationalId: nationalId.data, birthDate: birthDate.data };
    void identify({ body }).then((outcome) => !outcome.error && onLeave?.());
  }

  return (
    <Screen
      title={t('signIn.identify.title')}
      {...(onLeave ? { back: onLeave, hideTitle: true } : { header: null, tab: true })}
      plainFooter
      footer={<ContinueButton busy={isLoading} onPress={submit} />}
    >
      <Hero icon="user-check" title={t('signIn.identify.title')}>
        {t('signIn.identify.explanation')}
      </Hero>
      {failure?.mismatch && <Notice>{t('errors.identity_mismatch')}</Notice>}
      <ErrorNotice error={error} />
      {failure?.code === 'already_linked' && <Help as="button" />}
      <Field
        label={t('profile.nationalId')}
        icon="credit-card"
        value={typed.nationalId}
        onChangeText={(text) => setTyped({ ...typed, nationalId: text })}
        error={problemOf(nationalId)}
        hint={t('signIn.identify.nationalIdHint')}
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => birthDateField.current?.focus()}
      />
      <DateField
        ref={birthDateField}
        label={t('profile.birthDate')}
        value={typed.birthDate}
        onChangeText={(text) => setTyped({ ...typed, birthDate: text })}
        error={problemOf(birthDate)}
        hint={t('signIn.identify.birthDateHint')}
        min="1900-01-01"
        max={addToDay(today, -1, 'day')}
        opensAt={addToDay(today, -TYPICAL_AGE, 'year')}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Panel tone="info" icon="info">
        {t('signIn.identify.phoneOnFile')}
      </Panel>
      <DemoDetails onPick={setTyped} />
    </Screen>
  );
}
