import type { Upload } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme';
import { Tag } from '../ui';

interface UploadTagsProps {
  upload: Upload;
  style?: StyleProp<ViewStyle>;
}

const TONE_BY_STATUS = {
  pending: 'neutral',
  live: 'accent',
  hidden: 'danger',
  rejected: 'danger',
} as const;

export function getUploadStatus(upload: Upload): keyof typeof TONE_BY_STATUS {
  return upload.rejectionReason === null ? upload.status : 'rejected';
}

/** An upload's status and, once it has any, its laughs. */
export function UploadTags({ upload, style }: UploadTagsProps): ReactElement {
  const { t } = useTranslation();
  const status = getUploadStatus(upload);
  return (
    <View style={[styles.tags, style]}>
      <Tag
        label={t(`upload.statuses.${status}`)}
        tone={TONE_BY_STATUS[status]}
      />
      {upload.laughCount > 0 && (
        <Tag label={`😂 ${upload.laughCount}`} tone="laugh" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tinyGap },
});
