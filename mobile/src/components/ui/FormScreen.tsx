import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Header } from './Header';
import { Screen } from './Screen';
import { Title } from './Title';

interface FormScreenProps {
  title: string;
  hint: string;
  hasBackButton?: boolean;
  children: ReactNode;
  /** The buttons, which stay above the keyboard. */
  footer: ReactNode;
}

/** Keeps the rest of the focused field, and its error, above the footer. */
const CARET_MARGIN = 56;

export function FormScreen({
  title,
  hint,
  hasBackButton,
  children,
  footer,
}: FormScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      <Header hasBackButton={hasBackButton} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.introduction}>
          <Title>{title}</Title>
          <AppText color="quietInk">{hint}</AppText>
        </View>
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        style={styles.footer}
      >
        {footer}
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    gap: 20,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
  },
  introduction: { gap: SPACING.tinyGap },
  footer: {
    gap: SPACING.smallGap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.smallGap,
    paddingBottom: SPACING.narrowGutter,
    backgroundColor: colors.page,
  },
}));
