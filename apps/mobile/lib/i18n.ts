// Hermes has no Intl.PluralRules, and i18next looks for it as it starts.
import 'intl-pluralrules';
import { createTranslator, pickLanguage, textLoaders, type Language } from '@portal/contract';
import { getLocales } from 'expo-localization';
import { setI18n, useTranslation } from 'react-i18next';
import { laterPart, type LaterPart } from './later';

export function phoneLanguage(): Language {
  return pickLanguage(getLocales().map((locale) => locale.languageCode));
}

export const i18n = createTranslator(phoneLanguage());
setI18n(i18n);
// In a browser, screen readers choose their voice by the page's language.
i18n.on('languageChanged', (language) => {
  if (process.env.EXPO_OS === 'web') document.documentElement.lang = language;
});

/** The languages that the web app fetches when it needs them. English stands in until they come. */
export const laterTexts: Partial<Record<Language, LaterPart<void>>> = Object.fromEntries(
  Object.entries(textLoaders).map(([language, loadTexts]) => [
    language,
    laterPart(async () => {
      i18n.addResourceBundle(language, 'translation', await loadTexts());
      if (i18n.language === language) await i18n.changeLanguage(language);
    }),
  ]),
);

export function useLanguage(): Language {
  return pickLanguage([useTranslation().i18n.language]);
}
