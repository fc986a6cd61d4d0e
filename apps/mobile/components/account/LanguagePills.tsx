import type { Language } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Pills } from '@/components/ui';
import { laterTexts, useLanguage } from '@/lib/i18n';
import { retryPart, type LaterPart } from '@/lib/later';
import { chooseLanguage } from '@/lib/preferences';
import { useSignal } from '@/lib/signal';

/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGES: { value: Language; label: string }[] = [
  { value: 'hy', label: 'Հայերեն' },
  { value: 'en', label: 'English' },
  { value: 'ru', label: 'Русский' },
];

function TextsMissing({ texts }: { texts: LaterPart<void> }): ReactElement | null {
  const { t } = useTranslation();
  if (!useSignal(texts.state).hasFailed) return null;
  const retry = { label: t('common.retry'), onPress: () => void retryPart(texts) };
  return (
    <Notice tone="warning" action={retry} className="mt-2">
      {t('frame.languageNotLoaded')}
    </Notice>
  );
}

export function LanguagePills(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const texts = laterTexts[language];
  return (
    <>
      <Pills
        label={t('profile.language')}
        options={LANGUAGES}
        value={language}
        onChange={chooseLanguage}
      />
      {texts && <TextsMissing texts={texts} />}
    </>
  );
}
