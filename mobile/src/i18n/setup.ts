import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en-GB',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React draws strings as text, so escaping them again would show the escapes.
  interpolation: { escapeValue: false },
});

export { i18next };
