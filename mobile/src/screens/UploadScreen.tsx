import { captionSchema, countCodePoints, LIMITS } from '@kikir/common';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategoryChips } from '../components/categories/CategoryChips';
import { AppText, FormScreen, TextField } from '../components/ui';
import { LeaveConfirmation } from '../components/upload/LeaveConfirmation';
import { PhotoField } from '../components/upload/PhotoField';
import { SubmitBar } from '../components/upload/SubmitBar';
import { useMe } from '../hooks/account';
import { type UploadDraft, useUploadMeme } from '../hooks/uploads';
import { describeError } from '../i18n/describeError';
import type { ScreenProps } from '../navigation/types';
import { SPACING } from '../theme';

export function UploadScreen({
  navigation,
}: ScreenProps<'Upload'>): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { handle } = useMe();
  const uploadMeme = useUploadMeme();
  const [draft, setDraft] = useState<Partial<UploadDraft>>({});
  const [submitError, setSubmitError] = useState<string>();
  const { photo, caption = '', category } = draft;
  const captionError = captionSchema.safeParse(caption).success
    ? undefined
    : t('upload.captionInvalid', LIMITS);

  // Runs after the render that lifts the leave confirmation.
  useEffect(() => {
    if (uploadMeme.isSuccess && isFocused) {
      navigation.goBack();
    }
  }, [uploadMeme.isSuccess, isFocused, navigation]);

  function updateDraft(fields: Partial<UploadDraft>): void {
    setDraft(current => ({ ...current, ...fields }));
    setSubmitError(undefined);
  }

  function submitDraft(): void {
    if (!photo) {
      setSubmitError(t('errors.image_missing'));
    } else if (captionError !== undefined) {
      setSubmitError(captionError);
    } else if (!category) {
      setSubmitError(t('upload.categoryMissing'));
    } else {
      setSubmitError(undefined);
      uploadMeme.mutate(
        { photo, caption, category },
        { onError: error => setSubmitError(describeError(t, error)) },
      );
    }
  }

  return (
    <>
      <FormScreen
        title={t('upload.title')}
        hint={t('upload.publicNotice', { handle })}
        hasBackButton
        footer={
          <SubmitBar
            isUploading={uploadMeme.isPending}
            sentFraction={uploadMeme.sentFraction}
            error={submitError}
            onSubmit={submitDraft}
          />
        }
      >
        <PhotoField
          photo={photo}
          onChange={pickedPhoto => updateDraft({ photo: pickedPhoto })}
        />
        <TextField
          label={t('upload.caption')}
          value={caption}
          hint={`${countCodePoints(caption)}/${LIMITS.maxCaptionLength}`}
          error={captionError}
          onChangeText={text => updateDraft({ caption: text })}
          editable={!uploadMeme.isPending}
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
        />
        <View
          role="radiogroup"
          aria-label={t('upload.category')}
          style={styles.field}
        >
          <AppText variant="secondaryBold">{t('upload.category')}</AppText>
          <CategoryChips
            chipRole="radio"
            selectedCategories={category ? [category] : []}
            onPress={pressedCategory =>
              updateDraft({ category: pressedCategory })
            }
          />
        </View>
      </FormScreen>
      <LeaveConfirmation
        hasDraft={
          (photo !== undefined || caption !== '') && !uploadMeme.isSuccess
        }
        isUploading={uploadMeme.isPending}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.smallGap },
});
