import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING, useColors } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface MenuRowProps {
  icon?: LucideIcon;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Makes the whole row one button. */
  onPress?: () => void;
  /** Displayed after the label. */
  children?: ReactNode;
}

export function MenuRow({
  icon,
  label,
  detail,
  isDestructive = false,
  isLoading = false,
  onPress,
  children,
}: MenuRowProps): ReactElement {
  const colors = useColors();
  const color = isDestructive ? 'danger' : 'ink';
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.texts}>
        <AppText variant="bodyBold" color={color}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="secondary" color="quietInk">
            {detail}
          </AppText>
        )}
      </View>
      {isLoading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        children
      )}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={onPress}
      disabled={isLoading}
      aria-busy={isLoading}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 52,
    paddingVertical: SPACING.smallGap,
  },
  texts: { flex: 1 },
});
