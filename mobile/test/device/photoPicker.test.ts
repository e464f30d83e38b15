import { launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from '../../src/device/native/photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

function pickPhoto(pickerResponse) {
  launchImageLibrary.mockResolvedValue(pickerResponse);
  return photoPicker.pickPhoto();
}

test('returns the picked file with its size and a form part', async () => {
  const uri = 'file:///cache/cat.gif';

  expect(await pickPhoto({ assets: [{ uri, fileSize: 2048 }] })).toMatchObject({
    status: 'picked',
    photo: { uri, byteCount: 2048, formPart: { uri } },
  });
});

test('asks for a compatible format and sets no option that re-encodes', async () => {
  await pickPhoto({ didCancel: true });

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
  });
});

test('reports a dismissed picker as cancelled', async () => {
  expect(await pickPhoto({ didCancel: true })).toEqual({ status: 'cancelled' });
});

test('reports a permission error as denied', async () => {
  expect(await pickPhoto({ errorCode: 'permission' })).toEqual({
    status: 'denied',
  });
});

test('rejects with the cause of any other error', async () => {
  const response = { errorCode: 'others', errorMessage: 'Activity error' };

  await expect(pickPhoto(response)).rejects.toThrow('Activity error');
});
