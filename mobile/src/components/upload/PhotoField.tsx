import { LIMITS } from '@kikir/common';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { PickedPhoto } from '../../device/types';
import { useDevice } from '../../hooks/services';
import { useShowError } from '../../hooks/toasts';
import { usePickPhoto } from '../../hooks/uploads';
import { describeError } from '../../i18n/describeError';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { AppText, Button, ErrorText, Icon, Tag, Touchable } from '../ui';

interface PhotoFieldProps {
  photo: PickedPhoto | undefined;
  onChange: (photo: PickedPhoto) => void;
}

export function PhotoField({ photo, onChange }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photoPicker } = useDevice();
  const showError = useShowError();
  const pickPhoto = usePickPhoto(onChange);
  return (
    <View style={styles.field}>
      <Touchable
        onPress={() => pickPhoto.mutate()}
        style={[styles.frame, photo ? styles.preview : styles.placeholder]}
      >
        {photo ? (
          <>
            <Image
              source={{ uri: photo.uri }}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
            <Tag label={t('upload.changeImage')} />
          </>
        ) : (
          <>
            <Icon icon={ImagePlus} color="accent" size={30} />
            <AppText variant="name" color="accent">
              {t('upload.chooseImage')}
            </AppText>
            <AppText variant="secondary" color="quietInk" style={styles.rule}>
              {t('upload.imageRule', LIMITS)}
            </AppText>
          </>
        )}
      </Touchable>
      {pickPhoto.error && (
        <ErrorText message={describeError(t, pickPhoto.error)} />
      )}
      {pickPhoto.data === 'denied' && (
        <>
          <ErrorText message={t('upload.permissionDenied')} />
          <Button
            label={t('upload.openSystemSettings')}
            variant="tinted"
            size="small"
            onPress={() =>
              void photoPicker.openSystemSettings().catch(showError)
            }
          />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: SPACING.smallGap },
  frame: {
    padding: SPACING.gap,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tinyGap,
    minHeight: 150,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.quietInk,
  },
  preview: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    aspectRatio: 4 / 3,
    backgroundColor: colors.sunken,
  },
  rule: { textAlign: 'center' },
}));
