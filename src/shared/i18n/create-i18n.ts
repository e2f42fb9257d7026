import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '@/domain/language';
import { en, ja } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // React Native draws strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
