import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/clock';
import { formatDay } from '../../i18n/formatDates';
import { SPACING } from '../../theme';
import { Tag } from '../ui';

interface DayDividerProps {
  timestamp: string;
}

export function DayDivider({ timestamp }: DayDividerProps): ReactElement {
  const { i18n } = useTranslation();
  const label = formatDay(i18n, new Date(timestamp), useNow(), 'long');
  return <Tag tone="neutral" label={label} style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { alignSelf: 'center', marginVertical: SPACING.gap },
});
