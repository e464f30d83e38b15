import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  getShadow,
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
} from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.accessibilityLabel}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="secondaryBold"
              color={isSelected ? 'page' : 'ink'}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADII.sheet,
    backgroundColor: colors.card,
    boxShadow: getShadow(colors),
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 50,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.smallGap,
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: colors.ink },
}));
