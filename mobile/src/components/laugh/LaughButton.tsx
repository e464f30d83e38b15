import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, RADII } from '../../theme';
import { Button, Tag } from '../ui';
import { PopIn } from './PopIn';

interface LaughButtonProps {
  hasLaugh: boolean;
  onPress: () => void;
}

/** A laugh cannot be repeated or taken back, so a label replaces the button. */
export function LaughButton({
  hasLaugh,
  onPress,
}: LaughButtonProps): ReactElement {
  const { t } = useTranslation();
  const [hadLaughAtMount] = useState(hasLaugh);
  return hasLaugh ? (
    <PopIn isEnabled={!hadLaughAtMount}>
      <Tag tone="laugh" label={t('laughs.youLaughed')} style={styles.pill} />
    </PopIn>
  ) : (
    <Button
      icon={FaceGrinning}
      label={t('laughs.laugh')}
      variant="laugh"
      size="small"
      onPress={onPress}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  // The same size in both states, so that the reaction bar does not move.
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 118,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADII.pill,
  },
});
