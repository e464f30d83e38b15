import type { Language } from '@kikir/common';
import { createInstance, type i18n as I18n } from 'i18next';
import { getTexts } from './resources';

/** Maps a locale such as "tr-TR" to a supported language. */
export function toLanguage(locale: string): Language {
  return /^tr\b/.test(locale) ? 'tr' : 'en';
}

/** Starts in the phone's language. */
export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: toLanguage(Intl.DateTimeFormat().resolvedOptions().locale),
    resources: {
      en: { translation: getTexts('en') },
      tr: { translation: getTexts('tr') },
    },
    initAsync: false,
    // <Text> renders no markup, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
