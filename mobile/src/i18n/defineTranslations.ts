interface Translations<Texts> {
  en: Texts;
  tr: NoInfer<Texts>;
}

/** Makes a missing or extra Turkish key a type error. */
export function defineTranslations<Texts>(
  translations: Translations<Texts>,
): Translations<Texts> {
  return translations;
}
