import type { Meme } from '@kikir/common';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/services';
import { useShowError } from '../../hooks/toasts';
import { IconButton } from '../ui';

interface ShareButtonProps {
  meme: Meme;
}

/** Shares the original post, or the image of an upload, together with its credit. */
export function ShareButton({ meme }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const { shareSheet } = useDevice();
  const showError = useShowError();

  function shareMeme(): void {
    const { caption, creatorName, communityName, postUrl, imageUrl } = meme;
    const credit = t('meme.credit', { creatorName, communityName });
    shareSheet
      .share({
        message: `${caption}\n${credit}`.trim(),
        url: postUrl ?? imageUrl,
      })
      .catch(showError);
  }

  return (
    <IconButton icon={Share2} label={t('deck.share')} onPress={shareMeme} />
  );
}
