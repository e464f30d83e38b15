import type { Language } from '@kikir/common';
import { categories } from './translations/categories';
import { chat } from './translations/chat';
import { errors } from './translations/errors';
import { general } from './translations/general';
import { levels } from './translations/levels';
import { meme } from './translations/meme';
import { onboarding } from './translations/onboarding';
import { reports } from './translations/reports';
import { signIn } from './translations/signIn';

const SUBJECTS = {
  categories,
  chat,
  errors,
  general,
  levels,
  meme,
  onboarding,
  reports,
  signIn,
};

type Texts = {
  [Subject in keyof typeof SUBJECTS]: (typeof SUBJECTS)[Subject]['en'];
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export function getTexts(language: Language): Texts {
  const entries = Object.entries(SUBJECTS).map(([subject, translations]) => [
    subject,
    translations[language],
  ]);
  return Object.fromEntries(entries) as Texts;
}
