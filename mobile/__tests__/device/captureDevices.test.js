import { createAudioPlayer } from 'expo-audio';
import { File } from 'expo-file-system';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';
import { feedback } from '../../device/feedback.js';
import { location } from '../../device/location.js';
import { stayAwake } from '../../device/stayAwake.js';
import { takeStill } from '../../device/takeStill.js';

jest.mock('expo-keep-awake');
jest.mock('expo-haptics');
jest.mock('expo-location');
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ exists: true, delete: jest.fn() })),
}));
jest.useFakeTimers();

beforeEach(() => jest.clearAllMocks());

describe('location', () => {
  const coords = { latitude: 52.52, longitude: 13.405, accuracy: 8 };

  async function watch({ granted = true, watching = async () => ({ remove() {} }) } = {}) {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    watchPositionAsync.mockImplementation(watching);
    const places = [];
    location.watch((place) => places.push(place));
    await jest.advanceTimersByTimeAsync(0);
    const sendFix = (ageMs) =>
      watchPositionAsync.mock.lastCall[1]({ coords, timestamp: Date.now() - ageMs });
    return { places, sendFix };
  }

  test('a fix is passed on with its accuracy', async () => {
    const { places, sendFix } = await watch();

    sendFix(0);

    expect(places).toEqual([{ lat: 52.52, lng: 13.405, accuracyM: 8 }]);
  });

  test('a fix that the phone remembered from an hour ago is not used', async () => {
    const { places, sendFix } = await watch();

    sendFix(3_600_000);

    expect(places).toEqual([]);
  });

  test('a fix is withdrawn when none follows within a minute', async () => {
    const { places, sendFix } = await watch();
    sendFix(0);

    jest.advanceTimersByTime(60_000);

    expect(places.at(-1)).toBeNull();
  });

  test('a denied permission gives no place', async () => {
    expect((await watch({ granted: false })).places).toEqual([null]);
  });

  test('location that is switched off gives no place', async () => {
    const watching = () => Promise.reject(new Error('Location services are disabled'));

    expect((await watch({ watching })).places).toEqual([null]);
  });

  test('a watch stopped while it starts is still removed', async () => {
    const remove = jest.fn();
    await watch({ watching: async () => ({ remove }) });

    location.watch(() => {})();
    await jest.advanceTimersByTimeAsync(0);

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('sound and haptic', () => {
  test('a sound plays from its start each time', async () => {
    const steps = [];
    createAudioPlayer.mockReturnValue({
      seekTo: (at) => steps.push(at),
      play: () => steps.push('play'),
    });

    await feedback.sound('good');
    await feedback.sound('good');

    expect(steps).toEqual([0, 'play', 0, 'play']);
  });

  test('each kind of result has a haptic of its own', () => {
    ['good', 'warning', 'bad', 'neutral'].forEach(feedback.haptic);

    expect(notificationAsync.mock.calls.flat()).toEqual(['success', 'warning', 'error']);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });
});

test('one screen that stops staying awake does not end another’s request', () => {
  const stopFirst = stayAwake();
  stayAwake();

  stopFirst();

  const [firstTag, secondTag] = activateKeepAwakeAsync.mock.calls.flat();
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
  expect(secondTag).not.toBe(firstTag);
});

describe('stills', () => {
  const working = { takePictureAsync: jest.fn(async () => ({ uri: 'file:///cache/1.jpg' })) };
  const stuck = { takePictureAsync: () => new Promise(() => {}) };

  test('each still deletes the file of the one before', async () => {
    await takeStill(working);

    await takeStill(working);

    const [first, second] = File.mock.results.map(({ value }) => value);
    expect(first.delete).toHaveBeenCalled();
    expect(second.delete).not.toHaveBeenCalled();
  });

  test('a picture that never comes fails, and the next is taken after it', async () => {
    const taking = Promise.allSettled([takeStill(stuck), takeStill(working)]);

    await jest.advanceTimersByTimeAsync(8_000);

    expect(await taking).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
  });
});
