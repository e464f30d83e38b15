import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      {closeSheet => (
        <ScrollView contentContainerStyle={styles.content}>
          <AppText color="quietInk" style={styles.message}>
            {message}
          </AppText>
          <Button
            label={confirmLabel}
            variant="danger"
            onPress={() => closeSheet(onConfirm)}
          />
          <Button
            label={t('general.cancel')}
            variant="ghost"
            onPress={() => closeSheet()}
          />
        </ScrollView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.tinyGap },
  message: { marginBottom: SPACING.narrowGutter },
});
