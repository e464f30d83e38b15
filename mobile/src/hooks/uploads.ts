import { type Category, LIMITS, type Upload } from '@kikir/common';
import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedPhoto, PhotoPickerResult } from '../device/types';
import { invalidateRoutes } from '../services/cache/queryKeys';
import { RequestError } from '../services/requestError';
import { type PagedQuery, usePagedQuery } from './api';
import { useRefetchOnFocus } from './focusRefetch';
import { useAccount, useDevice } from './services';
import { useShowError, useToasts } from './toasts';

export interface UploadDraft {
  photo: PickedPhoto;
  caption: string;
  category: Category;
}

export function useUploads(): PagedQuery<Upload> {
  return useRefetchOnFocus(usePagedQuery('listUploads', {}));
}

/** Opens the photo library. A file above the size limit fails here, before any of it is sent. */
export function usePickPhoto(
  onPick: (photo: PickedPhoto) => void,
): UseMutationResult<PhotoPickerResult['status'], Error, void> {
  const { photoPicker } = useDevice();
  return useMutation({
    async mutationFn() {
      const result = await photoPicker.pickPhoto();
      if (result.status === 'picked') {
        if ((result.photo.byteCount ?? 0) > LIMITS.maxUploadBytes) {
          throw new RequestError('image_too_large');
        }
        onPick(result.photo);
      }
      return result.status;
    },
  });
}

export function useUploadMeme(): UseMutationResult<
  Upload,
  Error,
  UploadDraft
> & {
  /** The share of the file that has been sent, from 0 to 1. */
  sentFraction: number;
} {
  const { t } = useTranslation();
  const { api, queryClient } = useAccount();
  const navigation = useNavigation();
  const toasts = useToasts();
  const showError = useShowError();
  const [sentFraction, setSentFraction] = useState(0);

  const mutation = useMutation({
    mutationFn({ photo, ...fields }: UploadDraft) {
      setSentFraction(0);
      return api.uploadMeme(photo, fields, setSentFraction);
    },
    onSuccess() {
      toasts.show({ title: t('upload.submitted') });
    },
    onError(error) {
      // The form displays the error, unless the user left during the upload.
      if (!navigation.isFocused()) {
        showError(error);
      }
    },
    onSettled() {
      void invalidateRoutes(queryClient, ['listUploads']);
    },
  });
  return { ...mutation, sentFraction };
}
