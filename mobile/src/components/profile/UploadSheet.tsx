import type { Upload } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';
import { SPACING } from '../../theme';
import { MemeImage } from '../meme/MemeImage';
import { AppText, Button, Sheet } from '../ui';
import { getUploadStatus, UploadTags } from './UploadTags';

interface UploadSheetProps {
  upload: Upload;
  onClose: () => void;
}

/** Explains the status of one of the user's uploads. */
export function UploadSheet({
  upload,
  onClose,
}: UploadSheetProps): ReactElement {
  const { t } = useTranslation();
  const { caption, rejectionReason } = upload;
  return (
    <Sheet title={t('upload.detailsTitle')} onClose={onClose}>
      {closeSheet => (
        <ScrollView contentContainerStyle={styles.content}>
          <MemeImage meme={upload} style={styles.image} />
          <UploadTags upload={upload} />
          {caption !== '' && <AppText variant="name">{caption}</AppText>}
          <AppText color="quietInk">
            {t(`upload.statusHints.${getUploadStatus(upload)}`, {
              reason: t(`reports.reasons.${rejectionReason ?? 'other'}`),
            })}
          </AppText>
          <Button
            label={t('general.close')}
            variant="tinted"
            onPress={() => closeSheet()}
          />
        </ScrollView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap },
  image: { height: 220 },
});
