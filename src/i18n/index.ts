// The app's texts. Screens read them through react-i18next; stores and scripts through `i18n.t`.
import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React draws text as text. Whatever builds HTML escapes at that point.
  interpolation: { escapeValue: false },
});
