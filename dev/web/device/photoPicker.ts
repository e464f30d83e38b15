import type { PhotoPicker } from '@kikir/mobile/src/device/types';
import { showNotice } from './notifications';

export const photoPicker: PhotoPicker = {
  pickPhoto: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.oncancel = () => resolve({ status: 'cancelled' });
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                status: 'picked',
                photo: {
                  uri: URL.createObjectURL(file),
                  byteCount: file.size,
                  formPart: file,
                },
              }
            : { status: 'cancelled' },
        );
      };
      input.click();
    }),
  openSystemSettings: () =>
    Promise.resolve(showNotice('A phone opens its system settings here.')),
};
