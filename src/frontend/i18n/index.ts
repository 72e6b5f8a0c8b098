import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { AppState, Platform } from 'react-native';
import { en } from './locales/en';
import { ko } from './locales/ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ko };
    strictKeyChecks: true;
  }
}

export type Language = 'ko' | 'en';
export type LanguageChoice = Language | 'system';

let choice: LanguageChoice = 'system';

function chosenLanguage(): Language {
  if (choice !== 'system') return choice;
  const spoken = getLocales().map((locale) => locale.languageCode);
  return spoken.find((code) => code === 'ko' || code === 'en') ?? 'en';
}

export const i18n = i18next.use(initReactI18next);

if (Platform.OS === 'web') {
  i18n.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
}

void i18n.init({
  resources: { ko: { translation: ko }, en: { translation: en } },
  lng: chosenLanguage(),
  fallbackLng: 'ko',
  initAsync: false,
  // React escapes what it draws. Nicknames and rules must never be read as nested keys.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export function applyLanguage(next: LanguageChoice): void {
  choice = next;
  const language = chosenLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

// Android keeps the app running when the device's language changes.
AppState.addEventListener('change', () => applyLanguage(choice));
