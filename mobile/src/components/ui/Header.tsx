import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { BackButton } from './BackButton';
import { Title } from './Title';

interface HeaderProps {
  title?: string;
  hasBackButton?: boolean;
  /** Displayed after the title. */
  children?: ReactNode;
}

export function Header({
  title,
  hasBackButton = false,
  children,
}: HeaderProps): ReactElement {
  return (
    <View style={[styles.header, hasBackButton && styles.withBackButton]}>
      {hasBackButton && <BackButton />}
      {title !== undefined && (
        <Title size={hasBackButton ? 'small' : 'large'} style={styles.title}>
          {title}
        </Title>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.smallGap,
  },
  withBackButton: { paddingLeft: SPACING.smallGap },
  title: { flex: 1 },
});
