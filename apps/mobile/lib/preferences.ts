import { Language } from '@portal/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { i18n, laterTexts, phoneLanguage } from './i18n';
import { createSignal } from './signal';

// These belong to the device, say nothing about a person, and outlive a sign-out.
const LANGUAGE_KEY = 'language';
const INTRO_KEY = 'intro-seen';

export const introSeen = createSignal(false);

/** A preference that cannot be stored still holds until the app closes. */
function remember(key: string, value: string): void {
  AsyncStorage.setItem(key, value).catch(() => undefined);
}

let chosenLanguage: Language | undefined;

/** Until the user chooses one, the language is the phone's, which can change while the app is open. */
function wantedLanguage(): Language {
  return chosenLanguage ?? phoneLanguage();
}

/** The present language stays until the wanted one's texts have come, or failed to. */
export async function applyLanguage(): Promise<void> {
  const language = wantedLanguage();
  const texts = laterTexts[language];
  if (texts) await texts.load();
  if (language === wantedLanguage()) await i18n.changeLanguage(language);
}

export async function loadPreferences(): Promise<void> {
  const [language, intro] = await Promise.all(
    [LANGUAGE_KEY, INTRO_KEY].map((key) => AsyncStorage.getItem(key).catch(() => null)),
  );
  introSeen.set(Boolean(intro));
  chosenLanguage = Language.safeParse(language).data;
  await applyLanguage();
}

export function chooseLanguage(language: Language): void {
  chosenLanguage = language;
  void applyLanguage();
  remember(LANGUAGE_KEY, language);
}

export function markIntroSeen(): void {
  introSeen.set(true);
  remember(INTRO_KEY, 'yes');
}
