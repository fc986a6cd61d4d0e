import type { Language } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pills } from '@/components/ui';
import { useLanguage } from '@/lib/i18n';
import { chooseLanguage } from '@/lib/preferences';

/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGES: { value: Language; label: string }[] = [
  { value: 'hy', label: 'Հայերեն' },
  { value: 'en', label: 'English' },
  { value: 'ru', label: 'Русский' },
];

export function LanguagePills(): ReactElement {
  const { t } = useTranslation();
  return (
    <Pills
      label={t('profile.language')}
      options={LANGUAGES}
      value={useLanguage()}
      onChange={chooseLanguage}
    />
  );
}
