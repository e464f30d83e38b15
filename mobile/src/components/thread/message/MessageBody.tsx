import type { MessageContent } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressableProps } from 'react-native';
import { createThemedStyles, MIN_TARGET_SIZE, RADII } from '../../../theme';
import { AppText, Touchable } from '../../ui';
import { MemeBubble } from './MemeBubble';

interface MessageBodyProps {
  message: MessageContent;
  isOwn: boolean;
  onOpenMenu?: () => void;
}

const LONG_PRESS_DELAY_MS = 350;
const TAIL_RADIUS = 6;

/** The meme, the text, or the placeholder of a removed meme. */
export function MessageBody({
  message: { meme, text },
  isOwn,
  onOpenMenu,
}: MessageBodyProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // A custom action, because the standard `longpress` exists on Android only.
  const menuProps: Omit<PressableProps, 'style'> | undefined = onOpenMenu && {
    onLongPress: onOpenMenu,
    delayLongPress: LONG_PRESS_DELAY_MS,
    accessibilityActions: [{ name: 'menu', label: t('chat.message.options') }],
    onAccessibilityAction: onOpenMenu,
  };

  if (meme) {
    return <MemeBubble meme={meme} {...menuProps} />;
  }
  if (text === null) {
    return (
      <Touchable style={[styles.bubble, styles.removed]} {...menuProps}>
        <AppText color="quietInk">{t('chat.message.memeRemoved')}</AppText>
      </Touchable>
    );
  }
  return (
    <Touchable
      onPress={onOpenMenu}
      style={[styles.bubble, isOwn ? styles.own : styles.received]}
      {...menuProps}
    >
      <AppText color={isOwn ? 'onAccent' : 'ink'}>{text}</AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    justifyContent: 'center',
    maxWidth: '82%',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.control,
  },
  own: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.accent },
  received: {
    borderWidth: 1,
    borderColor: colors.line,
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.card,
  },
  removed: {
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.sunken,
  },
}));
