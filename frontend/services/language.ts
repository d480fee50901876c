import { languageOf, type Language } from '@optical-shop/domain/messages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '../constants/translations/en';
import { es } from '../constants/translations/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const CHOICE = 'device.language';

export const i18n = createInstance().use(initReactI18next);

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
