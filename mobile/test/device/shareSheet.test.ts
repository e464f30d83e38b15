import { Platform, Share } from 'react-native';
import { shareSheet } from '../../src/device/native/shareSheet';

const CONTENT = { message: 'Entropy', url: 'https://lemmy.test/post/1' };

const shareMock = jest.spyOn(Share, 'share');

beforeEach(() => {
  shareMock.mockResolvedValue({ action: Share.sharedAction });
});

test('appends the URL to the message on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await shareSheet.share(CONTENT);

  expect(shareMock).toHaveBeenLastCalledWith({
    message: 'Entropy\nhttps://lemmy.test/post/1',
  });
});

test('passes the URL as an item of its own on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await shareSheet.share(CONTENT);

  expect(shareMock).toHaveBeenLastCalledWith(CONTENT);
});
