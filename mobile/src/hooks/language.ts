import type { Language } from '@kikir/common';
import { useTranslation } from 'react-i18next';
import { toLanguage } from '../i18n';

export function useLanguage(): Language {
  return toLanguage(useTranslation().i18n.language);
}
