import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { askOne } from '../support/ask.js';
import { letTimePass, tap } from '../support/renderApp.js';
import { restartApp } from '../support/restartApp.js';
import { resumeFromHistory } from '../support/resumeFromHistory.js';

test('a second photo takes the place of the first', async () => {
  const { answers, device } = await askOne('photo');
  await tap('Take photo');

  await tap('Take another');
  await tap('Submit');

  expect(await answers()).toMatchObject([{ mediaPath: '2.jpg' }]);
  expect(device.mediaFiles.listNames()).toEqual(['2.jpg']);
});

test('submit waits for a photo that is still being shrunk', async () => {
  const { answers, device } = await askOne('photo');
  const slowly = (resolve) => setTimeout(resolve, 500, { uri: 'file:///cache/photo.jpg' });
  device.photos.take.mockImplementation(() => new Promise(slowly));
  await tap('Take photo');

  await tap('Submit');
  await letTimePass(500);

  expect(await answers()).toMatchObject([{ mediaPath: '1.jpg' }]);
});

test('a denied camera leads to the system settings', async () => {
  const { device } = await askOne('photo');
  device.photos.take.mockResolvedValue({ denied: true });

  await tap('Take photo');
  await tap('Open settings');

  expect(device.openSystemSettings).toHaveBeenCalled();
});

test('a photo during which the app was killed is in its question at the next start', async () => {
  const { answers, device, phone } = await askOne('photo');
  device.photos.recover.mockResolvedValue({ uri: 'file:///cache/photo.jpg' });

  await restartApp(phone);
  await tap('Submit');

  expect(await answers()).toMatchObject([{ mediaPath: '1.jpg' }]);
});

test('a picture that no answer holds is removed at the next start', async () => {
  const { device, phone } = await askOne('photo');
  await device.mediaFiles.keep('file:///cache/dropped.jpg', 'jpg');

  await restartApp(phone);

  expect(device.mediaFiles.listNames()).toEqual([]);
});

test.each(['Submit', 'Back'])('a photo is still there after %s and a restart', async (button) => {
  const { device, phone } = await askOne('photo');
  await tap('Take photo');
  await tap(button);

  await restartApp(phone);

  expect(device.mediaFiles.listNames()).toEqual(['1.jpg']);
});

function draw(xs) {
  const stroke = xs.map((x) => ({ x, y: 50 }));
  return act(async () => fireGestureHandler(getByGestureTestId('pen'), stroke));
}

test('a drawn signature is stored as a picture', async () => {
  const { answers } = await askOne('signature', { required: true });
  await draw([10, 40, 90]);

  await tap('Submit');

  expect(await answers()).toMatchObject([{ mediaPath: '1.png' }]);
});

test('a tap is not a signature', async () => {
  const { answers } = await askOne('signature', { required: true });
  await draw([10, 11, 12]);

  await tap('Submit');

  expect(screen.getByText('This question needs an answer.')).toBeOnTheScreen();
  expect(await answers()).toEqual([]);
});

test('a signature is still there after going back and resuming from History', async () => {
  const { answers } = await askOne('signature', { required: true });
  await draw([10, 40, 90]);
  await tap('Back');
  await resumeFromHistory('A100');

  await tap('Submit');

  expect(await answers()).toMatchObject([{ mediaPath: '1.png' }]);
});
