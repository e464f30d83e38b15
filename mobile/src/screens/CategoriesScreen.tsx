import type { Category } from '@kikir/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryChips } from '../components/categories/CategoryChips';
import { Button, FormScreen } from '../components/ui';
import { useMe, useSetCategories } from '../hooks/account';
import type { ScreenProps } from '../navigation/types';

export function CategoriesScreen({
  navigation,
  route,
}: ScreenProps<'ChooseCategories' | 'EditCategories'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const saveCategories = useSetCategories();
  const [categories, setCategories] = useState(me.categories);
  const isEditing = route.name === 'EditCategories';

  function toggleCategory(category: Category): void {
    setCategories(current =>
      current.includes(category)
        ? current.filter(other => other !== category)
        : [...current, category],
    );
  }

  function submitCategories(): void {
    // In onboarding, the navigator moves on by itself once the account has categories.
    saveCategories.mutate(
      { categories },
      { onSuccess: () => isEditing && navigation.goBack() },
    );
  }

  return (
    <FormScreen
      title={t('onboarding.categoriesTitle')}
      hint={t('onboarding.categoriesHint')}
      hasBackButton={isEditing}
      footer={
        <Button
          label={isEditing ? t('general.save') : t('onboarding.start')}
          disabled={categories.length === 0}
          isLoading={saveCategories.isPending}
          onPress={submitCategories}
        />
      }
    >
      <CategoryChips
        chipRole="checkbox"
        selectedCategories={categories}
        onPress={toggleCategory}
      />
    </FormScreen>
  );
}
