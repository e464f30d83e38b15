import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { Title } from './Title';

/** Slides the sheet away. The first `afterClose` runs once it is gone, so a double tap acts once. */
export type CloseSheet = (afterClose?: () => void) => void;

interface SheetProps {
  title: string;
  /** Runs when the sheet is gone. The parent then unmounts it. */
  onClose: () => void;
  children: (closeSheet: CloseSheet) => ReactNode;
}

/**
 * A bottom sheet that opens when it mounts. Its content must scroll with the ScrollView or
 * FlatList of react-native-actions-sheet: on Android, the sheet's pan gesture cancels any other.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef<ActionSheetRef>(null);
  const afterCloseRef = useRef<() => void>(undefined);

  useEffect(() => {
    // ActionSheet avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    sheetRef.current?.show();
  }, []);

  const closeSheet: CloseSheet = afterClose => {
    afterCloseRef.current ??= afterClose;
    sheetRef.current?.hide();
  };

  function handleClose(): void {
    const afterClose = afterCloseRef.current;
    afterCloseRef.current = undefined;
    onClose();
    afterClose?.();
  }

  // The library's own Modal takes no accessible name.
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={() => closeSheet()}
    >
      <GestureHandlerRootView onAccessibilityEscape={() => closeSheet()}>
        <ActionSheet
          ref={sheetRef}
          isModal={false}
          closeOnPressBack={false}
          gestureEnabled
          onClose={handleClose}
          containerStyle={styles.sheet}
          indicatorStyle={styles.indicator}
          defaultOverlayOpacity={0.45}
          backdropProps={{ role: 'button', 'aria-label': t('general.close') }}
        >
          <View style={styles.content}>
            <Title size="small">{title}</Title>
            {children(closeSheet)}
          </View>
        </ActionSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    // In the dark scheme, the backdrop alone leaves the edge invisible.
    boxShadow: `0 -1px 0 ${colors.line}`,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.page,
  },
  indicator: {
    width: 40,
    height: 4,
    marginTop: 10,
    opacity: 0.4,
    backgroundColor: colors.quietInk,
  },
  content: {
    flexShrink: 1,
    gap: SPACING.gap,
    padding: SPACING.gutter,
    paddingTop: SPACING.gap,
  },
}));
