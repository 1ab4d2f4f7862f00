import { createInstance, type i18n } from 'i18next';
import type { Language } from '@/domain/types';
import * as en from './en';
import * as es from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { en: { translation: { ...en } }, es: { translation: { ...es } } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return translator;
}
