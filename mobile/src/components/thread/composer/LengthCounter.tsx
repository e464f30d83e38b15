import { countCodePoints, LIMITS } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ErrorText } from '../../ui';

interface LengthCounterProps {
  text: string;
}

const maxLength = LIMITS.maxMessageLength;
const MIN_DISPLAYED_LENGTH = maxLength * 0.9;

/** Appears near the limit. The input has no `maxLength`, which would cut pasted text and count UTF-16 units. */
export function LengthCounter({
  text,
}: LengthCounterProps): ReactElement | null {
  const { t } = useTranslation();
  const length = countCodePoints(text.trim());
  return length < MIN_DISPLAYED_LENGTH ? null : (
    <View style={styles.counter}>
      {length > maxLength ? (
        <ErrorText
          message={t('chat.composer.tooLong', { length, maxLength })}
        />
      ) : (
        <AppText variant="secondary" color="quietInk">
          {t('chat.composer.length', { length, maxLength })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { alignSelf: 'flex-end' },
});
