import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SPACING } from '../../theme';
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

export function FormScreen({
  title,
  hint,
  hasBackButton,
  children,
  footer,
}: FormScreenProps): ReactElement {
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Header hasBackButton={hasBackButton} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.introduction}>
            <Title>{title}</Title>
            <AppText color="quietInk">{hint}</AppText>
          </View>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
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
  },
});
