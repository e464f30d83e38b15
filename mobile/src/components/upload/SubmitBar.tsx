import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorText, ProgressBar } from '../ui';

interface SubmitBarProps {
  isUploading: boolean;
  sentFraction: number;
  /** Displayed here because the field that caused it may be scrolled out of view. */
  error: string | undefined;
  onSubmit: () => void;
}

export function SubmitBar({
  isUploading,
  sentFraction,
  error,
  onSubmit,
}: SubmitBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {error !== undefined && <ErrorText message={error} />}
      {isUploading && (
        <ProgressBar label={t('upload.uploading')} fraction={sentFraction} />
      )}
      <Button
        label={isUploading ? t('upload.uploading') : t('upload.submit')}
        isLoading={isUploading}
        onPress={onSubmit}
      />
    </>
  );
}
