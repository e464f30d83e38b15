import { Linking } from 'react-native';
import {
  launchImageLibrary,
  type ImageLibraryOptions,
} from 'react-native-image-picker';
import type { PhotoPicker, PhotoPickerResult } from '../types';

// Setting quality, maxWidth or maxHeight would re-encode the file, which reduces
// an animation to its first frame.
const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  // Converts HEIC, which the server refuses, to JPEG.
  assetRepresentationMode: 'compatible',
};

async function pickPhoto(): Promise<PhotoPickerResult> {
  const { didCancel, errorCode, errorMessage, assets } =
    await launchImageLibrary(PICKER_OPTIONS);
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }

  const { uri, fileSize } = assets?.[0] ?? {};
  if (!uri) {
    throw new Error(
      `launchImageLibrary returned no file: errorCode=${errorCode}, errorMessage=${errorMessage}`,
    );
  }
  // The server detects the format from the bytes; the picker's type is a guess.
  const formPart = { uri, name: 'upload', type: 'application/octet-stream' };
  return { status: 'picked', photo: { uri, byteCount: fileSize, formPart } };
}

export const photoPicker: PhotoPicker = {
  pickPhoto,
  openSystemSettings: () => Linking.openSettings(),
};
