import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useColors } from '../../theme';

type SpinnerProps = Pick<ActivityIndicatorProps, 'size' | 'style'>;

export function Spinner(props: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      accessible
      // The native ActivityIndicator ignores aria-label.
      accessibilityLabel={t('general.loading')}
      color={colors.accent}
      {...props}
    />
  );
}
