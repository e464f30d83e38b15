import type { Language } from '@kikir/common';
import { blocks } from './translations/blocks';
import { categories } from './translations/categories';
import { chat } from './translations/chat';
import { dates } from './translations/dates';
import { deck } from './translations/deck';
import { errors } from './translations/errors';
import { friends } from './translations/friends';
import { general } from './translations/general';
import { laughs } from './translations/laughs';
import { levels } from './translations/levels';
import { meme } from './translations/meme';
import { moderation } from './translations/moderation';
import { onboarding } from './translations/onboarding';
import { profile } from './translations/profile';
import { reports } from './translations/reports';
import { settings } from './translations/settings';
import { signIn } from './translations/signIn';
import { upload } from './translations/upload';

const SUBJECTS = {
  blocks,
  categories,
  deck,
  chat,
  dates,
  errors,
  friends,
  general,
  laughs,
  levels,
  meme,
  moderation,
  onboarding,
  profile,
  reports,
  settings,
  signIn,
  upload,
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
