import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { cutStill } from '../../device/cutStill.js';
import { mediaFiles } from '../../device/mediaFiles.js';
import { otherApps } from '../../device/otherApps.js';
import { photos } from '../../device/photos.js';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///cache/raw.jpg', width: 0, height: 0 }] };

/** The picture that the manipulator decodes. What it saves is named by its size. */
function pictureMeasures(width, height) {
  let scale = 1;
  ImageManipulator.manipulate.mockReturnValue({
    crop: jest.fn(),
    resize(size) {
      scale = size.width ? size.width / width : size.height / height;
    },
    async renderAsync() {
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      const saveAsync = async ({ format }) => ({ uri: `${size.width}x${size.height}.${format}` });
      return { ...size, saveAsync, release() {} };
    },
    release() {},
  });
}

function temporaryFile(content) {
  const file = new File(Paths.cache, 'picture');
  file.write(content);
  return file.uri;
}

test.each([
  [4032, 3024, '1600x1200.jpeg'],
  [3024, 4032, '1200x1600.jpeg'],
  [800, 600, '800x600.jpeg'],
])('a photo of %i by %i is saved as %s', async (width, height, uri) => {
  picker.launchCameraAsync.mockResolvedValue(PICKED);
  pictureMeasures(width, height);

  expect(await photos.take()).toEqual({ uri });
});

test('a part of a still is cut out in whole pixels that lie inside it', async () => {
  pictureMeasures(3001, 4001);

  await photos.cutOut('file:///cache/still.jpg', { x: 0.5, y: 0.25, width: 0.5, height: 0.5 });

  expect(ImageManipulator.manipulate().crop).toHaveBeenCalledWith({
    originX: 1500,
    originY: 1000,
    width: 1500,
    height: 2000,
  });
});

test('cutting a still leaves no file behind', async () => {
  const uri = temporaryFile('part');
  jest.spyOn(photos, 'cutOut').mockResolvedValueOnce({ uri, base64: 'cGFydA==' });

  await cutStill('file:///cache/still.jpg', { x: 0, y: 0, width: 1, height: 1 });

  expect(new File(uri).exists).toBe(false);
});

test('cancelling the camera gives no photo', async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.take()).toEqual({});
});

test('a denied camera is reported', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await photos.take()).toEqual({ denied: true });
});

test('a photo that outlived the app is shrunk like any other', async () => {
  picker.getPendingResultAsync.mockResolvedValue(PICKED);
  pictureMeasures(3200, 2400);

  expect(await photos.recover()).toEqual({ uri: '1600x1200.jpeg' });
});

test('there is usually no photo to recover', async () => {
  picker.getPendingResultAsync.mockResolvedValue(null);

  expect(await photos.recover()).toEqual({});
});

test('a captured view is given as a file address', async () => {
  captureRef.mockResolvedValue(
    Platform.select({ ios: '/tmp/1.png', android: 'file:///tmp/1.png' }),
  );

  expect(await photos.ofView({})).toEqual({ uri: 'file:///tmp/1.png' });
});

test('a kept picture moves to the documents folder under a name without a path', async () => {
  const uri = temporaryFile('pixels');

  const name = await mediaFiles.keep(uri, 'jpg');

  expect(name).toMatch(/^[\w-]+\.jpg$/);
  expect(await new File(Paths.document, 'media', name).text()).toBe('pixels');
  expect(new File(uri).exists).toBe(false);
});

test('a kept picture is listed under its name', async () => {
  const name = await mediaFiles.keep(temporaryFile('pixels'), 'jpg');

  expect(mediaFiles.listNames()).toContain(name);
});

test('a signature is uploaded by its address, as a PNG', async () => {
  const name = await mediaFiles.keep(temporaryFile('ink'), 'png');

  expect(mediaFiles.formPart(name)).toEqual({
    uri: mediaFiles.uriOf(name),
    name,
    type: 'image/png',
  });
});

test('a picture that is gone fails its upload with a reason', async () => {
  const name = await mediaFiles.keep(temporaryFile('pixels'), 'jpg');

  mediaFiles.remove(name);

  expect(() => mediaFiles.formPart(name)).toThrow('The picture is no longer on this phone.');
});

test("a place opens in the system's own maps app", async () => {
  await otherApps.showOnMap({ lat: -33.86, lng: 151.2 });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'maps://?ll=-33.86,151.2&q=-33.86,151.2',
      android: 'geo:-33.86,151.2?q=-33.86,151.2',
    }),
  );
});
