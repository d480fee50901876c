import { languageOf, type Language } from '@optical-shop/domain/messages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { first as en } from '../constants/translations/en/first';
import type { later } from '../constants/translations/en/later';
import { first as es } from '../constants/translations/es/first';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en & typeof later };
  }
}

const CHOICE = 'device.language';

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: languageOf(
    getLocales()
      .map((locale) => locale.languageTag)
      .join(),
  ),
  fallbackLng: 'en',
  initAsync: false,
  // React escapes what it shows, and a name such as "$t(x)" must stay as typed.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export function currentLanguage(): Language {
  return languageOf(i18n.language);
}

export function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export async function chooseLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(CHOICE, language);
}

export async function restoreLanguage(): Promise<void> {
  const choice = await AsyncStorage.getItem(CHOICE);
  if (choice) await i18n.changeLanguage(choice);
}

/** How this device writes figures. */
export function deviceLocale(): string {
  return getLocales()[0].languageTag;
}

/** Month names follow the app's language, and their order the device's region. */
export function calendarLocale(language: Language): string {
  const region = getLocales()[0].regionCode;
  return region ? `${language}-${region}` : language;
}
