import type { Language } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/language';
import { type Segment, SegmentedControl } from './SegmentedControl';

interface LanguageToggleProps {
  onChange: (language: Language) => void;
}

// Each language is named in itself, so that its speakers can find it.
const SEGMENTS: Segment<Language>[] = [
  { value: 'en', label: 'EN', accessibilityLabel: 'English' },
  { value: 'tr', label: 'TR', accessibilityLabel: 'Türkçe' },
];

export function LanguageToggle({
  onChange,
}: LanguageToggleProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <SegmentedControl
      label={t('general.language')}
      segments={SEGMENTS}
      value={language}
      onChange={onChange}
    />
  );
}
