import type { ReactElement } from 'react';
import { useLanguage } from '../../hooks/language';
import { TITLE_STYLES } from '../../theme';
import { AppText, type AppTextProps } from './AppText';

interface TitleProps extends Omit<AppTextProps, 'variant'> {
  children: string;
  size?: keyof typeof TITLE_STYLES;
}

/** Already in capitals, so that Turkish casing does not turn it into KİKİR. */
export const WORDMARK = 'KIKIR';

const MAX_TITLE_FONT_SCALE = 1.3;

export function Title({
  children,
  size = 'large',
  style,
  ...textProps
}: TitleProps): ReactElement {
  const language = useLanguage();
  return (
    <AppText
      role="heading"
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      style={[TITLE_STYLES[size], style]}
      {...textProps}
    >
      {/* The font draws "i" as "I", which is another letter in Turkish. */}
      {children.toLocaleUpperCase(language)}
    </AppText>
  );
}
