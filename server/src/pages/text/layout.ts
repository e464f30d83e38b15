import type { Language } from '@kikir/common';

const en = {
  languageName: 'English',
  contactHeading: 'Contact',
  titles: {
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    deleteAccount: 'Delete your account',
  },
};

export const LAYOUT_TEXT: Record<Language, typeof en> = {
  en,
  tr: {
    languageName: 'Türkçe',
    contactHeading: 'İletişim',
    titles: {
      terms: 'Kullanım koşulları',
      privacy: 'Gizlilik politikası',
      deleteAccount: 'Hesabını sil',
    },
  },
};
