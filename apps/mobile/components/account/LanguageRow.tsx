import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/ui';
import { useLanguage } from '@/lib/i18n';
import { LanguagePills, LANGUAGES } from './LanguagePills';

/** Opens in place, so that it also works inside a sheet. */
export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Row
        icon="globe"
        tone="neutral"
        title={t('profile.language')}
        subtitle={LANGUAGES.find(({ value }) => value === language)?.label}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <View className="pb-3">
          <LanguagePills />
        </View>
      )}
    </View>
  );
}
