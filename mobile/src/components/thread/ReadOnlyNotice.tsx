import type { Thread } from '@kikir/common';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, SPACING } from '../../theme';
import { AppText } from '../ui';

interface ReadOnlyNoticeProps {
  thread: Thread;
}

function getNoticeKey({ isCurator, peer }: Thread): ParseKeys {
  if (isCurator) {
    return 'chat.thread.curatorNotice';
  }
  return peer ? 'errors.not_friends' : 'chat.thread.deletedNotice';
}

/** Replaces the composer, and says why. */
export function ReadOnlyNotice({ thread }: ReadOnlyNoticeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <AppText variant="secondary" color="quietInk" style={styles.text}>
        {t(getNoticeKey(thread))}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    padding: SPACING.narrowGutter,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  text: { textAlign: 'center' },
}));
