import type { CategoryHumour } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useHumour } from '../../hooks/humour';
import { SPACING } from '../../theme';
import { AppText, ProgressBar, QueryFallback, Surface } from '../ui';

/** Fits the longest category name at the default text size. */
const CATEGORY_COLUMN_WIDTH = 92;
/** With fewer swipes, a category's laugh rate is mostly chance. */
const MIN_SWIPE_COUNT = 5;

function hasEnoughSwipes({ swipeCount }: CategoryHumour): boolean {
  return swipeCount >= MIN_SWIPE_COUNT;
}

function LaughRateRow({
  category,
  laughCount,
  swipeCount,
}: CategoryHumour): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const categoryName = t(`categories.${category}`);
  const laughRate = laughCount / swipeCount;
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="secondary"
        color="quietInk"
        style={[styles.name, { width: CATEGORY_COLUMN_WIDTH * fontScale }]}
      >
        {categoryName}
      </AppText>
      <ProgressBar
        label={t('profile.laughRate', { categoryName })}
        fraction={laughRate}
        style={styles.bar}
      />
      <AppText
        aria-hidden
        variant="secondary"
        color="quietInk"
        style={styles.percent}
      >
        {t('profile.percent', { percent: Math.round(laughRate * 100) })}
      </AppText>
    </View>
  );
}

export function HumourCard(): ReactElement {
  const { t } = useTranslation();
  const query = useHumour();
  const categories = query.data?.categories ?? [];
  const ratedCategories = categories.filter(hasEnoughSwipes);
  const unratedNames = categories
    .filter(humour => !hasEnoughSwipes(humour))
    .map(({ category }) => t(`categories.${category}`));
  return (
    <Surface style={styles.card}>
      <AppText role="heading" variant="name">
        {t('profile.humour')}
      </AppText>
      {query.data ? (
        <AppText variant="secondary" color="quietInk">
          {t(
            ratedCategories.length > 0
              ? 'profile.humourHint'
              : 'profile.noHumour',
          )}
        </AppText>
      ) : (
        <QueryFallback query={query} />
      )}
      {ratedCategories.map(humour => (
        <LaughRateRow key={humour.category} {...humour} />
      ))}
      {ratedCategories.length > 0 && unratedNames.length > 0 && (
        <AppText variant="secondary" color="quietInk">
          {t('profile.tooFewSwipes', {
            categoryNames: unratedNames.join(', '),
          })}
        </AppText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.smallGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
  name: { flexShrink: 1 },
  bar: { flex: 1 },
  percent: { minWidth: 38, textAlign: 'right' },
});
