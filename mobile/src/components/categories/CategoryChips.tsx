import { CATEGORIES, type Category } from '@kikir/common';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, getShadow, RADII, SPACING } from '../../theme';
import { AppText, Icon, Touchable } from '../ui';

interface CategoryChipsProps {
  /** `radio` when exactly one category can be selected. */
  chipRole: 'checkbox' | 'radio';
  selectedCategories: readonly Category[];
  onPress: (category: Category) => void;
}

const EMOJI_BY_CATEGORY: Record<Category, string> = {
  classic: '🗿',
  science: '🧪',
  programming: '💻',
  history: '🏛️',
  comics: '✏️',
  animals: '🐈',
  gaming: '🎮',
  film_tv: '🍿',
  wholesome: '🌻',
  absurd: '🌀',
};

export function CategoryChips({
  chipRole,
  selectedCategories,
  onPress,
}: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.chips}>
      {CATEGORIES.map(category => {
        const isSelected = selectedCategories.includes(category);
        const label = t(`categories.${category}`);
        return (
          <Touchable
            key={category}
            role={chipRole}
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onPress(category)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            {/* The check mark replaces the emoji, so that selecting a chip never reflows the rows. */}
            <View style={styles.symbol}>
              {isSelected ? (
                <Icon icon={Check} color="onAccent" size={18} />
              ) : (
                <AppText allowFontScaling={false}>
                  {EMOJI_BY_CATEGORY[category]}
                </AppText>
              )}
            </View>
            <AppText variant="bodyBold" color={isSelected ? 'onAccent' : 'ink'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 10,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    // Two equal columns, unless a label is wider.
    minWidth: '48%',
    minHeight: 52,
    paddingHorizontal: SPACING.narrowGutter,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
    boxShadow: getShadow(colors),
  },
  selected: { backgroundColor: colors.accent },
  symbol: { width: 22, alignItems: 'center' },
}));
