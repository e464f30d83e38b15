import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  message: string;
  /** The next step. */
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function EmptyState({
  icon,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconBackground}>
        <Icon icon={icon} color="accent" size={30} />
      </View>
      <AppText color="quietInk" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.narrowGutter,
    padding: SPACING.gutter,
  },
  iconBackground: {
    padding: 20,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentWash,
  },
  message: { maxWidth: 280, textAlign: 'center' },
}));
