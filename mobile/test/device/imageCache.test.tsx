import { render, screen } from '@testing-library/react-native';
import { imageCache } from '../../src/device/native/imageCache';

const { ImageView } = imageCache;
const IMAGE_URL = 'https://kikir.test/media/1.webp';

test('exposes a labelled image to screen readers', () => {
  render(
    <ImageView
      uri={IMAGE_URL}
      resizeMode="contain"
      accessibilityLabel="A cat"
    />,
  );

  expect(screen.getByRole('image', { name: 'A cat' })).toBeOnTheScreen();
});

test('hides a decorative image from screen readers', () => {
  render(<ImageView uri={IMAGE_URL} resizeMode="cover" />);

  expect(screen.queryByRole('image')).toBeNull();
});
