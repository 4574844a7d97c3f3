import type { Language } from '@delta/shared/schemas/common';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { preferences } from '../store/preferences.store';
import { textsIn, type Texts } from './texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

const deviceLanguage: Language = getLocales()[0].languageCode === 'es' ? 'es' : 'en';

i18next.on('languageChanged', (language) => globalThis.document?.documentElement.setAttribute('lang', language));

void i18next.use(initReactI18next).init({
  lng: preferences.get().language ?? deviceLanguage,
  resources: { es: { translation: textsIn('es') }, en: { translation: textsIn('en') } },
  initAsync: false,
  // React draws text as text. Values are users' words, so they are never read as templates either.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

preferences.subscribe(({ language }) => {
  const chosen = language ?? deviceLanguage;
  if (chosen !== i18next.language) void i18next.changeLanguage(chosen);
});
