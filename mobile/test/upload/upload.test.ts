import { LIMITS } from '@kikir/common';
import { fireEvent, screen } from '@testing-library/react-native';
import { createMemoryServer, RouteError } from '../support/memoryServer';
import { openProfile } from '../support/profile';
import {
  advanceTime,
  createPhone,
  pressControl,
  pressSheetButton,
  renderNewUser,
} from '../support/renderApp';

async function renderUpload() {
  const phone = await renderNewUser();
  await openProfile('Upload');
  return phone;
}

function getCaptionField() {
  return screen.getByLabelText('Caption (optional)');
}

async function pickPhoto(device, byteCount = 1000) {
  device.photoPicker.pickPhoto.mockResolvedValue({
    status: 'picked',
    photo: { uri: 'file:///meme.png', byteCount, formPart: 'image bytes' },
  });
  await pressControl(/Choose an image/);
}

async function submitUpload(device, caption = 'My caption') {
  await pickPhoto(device);
  fireEvent.changeText(getCaptionField(), caption);
  await pressControl('Comics', 'radio');
  await pressControl('Submit for review');
}

test('denied photo access is explained, with a link to the system settings', async () => {
  const { device } = await renderUpload();
  device.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
  await pressControl(/Choose an image/);
  expect(
    screen.getByText(/isn't allowed to open your photos/),
  ).toBeOnTheScreen();
  await pressControl('Open phone settings');
  expect(device.photoPicker.openSystemSettings).toHaveBeenCalled();
});

test('a file of exactly the size limit is accepted', async () => {
  const { device } = await renderUpload();
  await pickPhoto(device, LIMITS.maxUploadBytes);
  expect(screen.getByText('Change image')).toBeOnTheScreen();
});

test('a caption of 200 emoji is uploaded', async () => {
  const { device, server } = await renderUpload();
  const caption = '😂'.repeat(200);
  await submitUpload(device, caption);
  expect(server.records.memes).toMatchObject([{ caption, category: 'comics' }]);
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('a caption of 201 characters is not sent', async () => {
  const { device, transport } = await renderUpload();
  await submitUpload(device, 'a'.repeat(201));
  expect(screen.getAllByText(/at most 200 characters/)).not.toEqual([]);
  expect(transport.listRequests('uploadMeme')).toEqual([]);
});

test('an upload without a category asks for one', async () => {
  const { device } = await renderUpload();
  await pickPhoto(device);
  await pressControl('Submit for review');
  expect(screen.getByText('Choose a category first.')).toBeOnTheScreen();
});

test('the progress bar shows how much of the file has been sent', async () => {
  const server = createMemoryServer();
  const { device, transport, launchApp } = await createPhone(
    server,
    server.createUser(),
  );
  const httpAdapter = jest.spyOn(transport, 'httpAdapter');
  await launchApp();
  await openProfile('Upload');
  httpAdapter.mockImplementationOnce(config => {
    config.onUploadProgress({ progress: 0.4 });
    return new Promise(() => {});
  });
  await submitUpload(device);
  expect(
    screen.getByRole('progressbar', { name: 'Uploading' }),
  ).toHaveAccessibilityValue({ now: 40 });
});

test('an upload that failed offline can be sent again', async () => {
  const { device, server, setOnline } = await renderUpload();
  await setOnline(false);
  await submitUpload(device);
  expect(screen.getByText(/^Can't reach Kikir/)).toBeOnTheScreen();
  await setOnline(true);
  await pressControl('Submit for review');
  expect(server.records.memes).toMatchObject([{ caption: 'My caption' }]);
});

test('an upload that fails after the user has left is reported in a toast', async () => {
  const { device, transport } = await renderUpload();
  let failUpload;
  transport.interceptors.uploadMeme = () =>
    new Promise((_resolve, reject) => {
      failUpload = reject;
    });
  await submitUpload(device);
  await pressControl('Back');
  await pressSheetButton('Leave');
  failUpload(new RouteError('image_heic'));
  await advanceTime();
  expect(screen.getByText(/^HEIC images/)).toBeOnTheScreen();
});

test('going back asks first, and Cancel keeps the caption', async () => {
  await renderUpload();
  fireEvent.changeText(getCaptionField(), 'My caption');
  await pressControl('Back');
  await pressSheetButton('Cancel');
  expect(getCaptionField()).toHaveDisplayValue('My caption');
});

test('an untouched form closes without a question', async () => {
  await renderUpload();
  await pressControl('Back');
  expect(screen.getByText('Your uploads')).toBeOnTheScreen();
});
