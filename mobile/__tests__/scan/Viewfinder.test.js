import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { showToCamera } from '../support/camera.js';
import { hardware, holdSideways } from '../support/expoCamera.js';
import { Accelerometer, DeviceMotion } from '../support/expoSensors.js';
import { scanByKeyboard } from '../support/keyboardScanner.js';
import { findCard, openScan } from '../support/openScan.js';
import { at } from '../support/placedCodes.js';
import { letTimePass, tap } from '../support/renderApp.js';
import { restartApp } from '../support/restartApp.js';

const camera = () => screen.getByTestId('camera');
const failWith = (message) => act(async () => fireEvent(camera(), 'mountError', { message }));
const CANNOT_START = 'Camera could not be started';

function denyCamera() {
  hardware.permission = 'denied';
}

/** Returns a function that brings the app back to the front, as from the system's settings. */
function watchAppState() {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => [...listeners].forEach((listener) => listener('active')));
}

describe('the lens', () => {
  test('the torch switch lights the torch', async () => {
    await openScan();

    await tap('Torch', 'switch');

    expect(camera().props.enableTorch).toBe(true);
  });

  test('the first zoom step magnifies even a camera with little range', async () => {
    await openScan();

    await tap('Zoom in');

    const { zoom } = camera().props;
    expect(Platform.select({ ios: 16 ** zoom, android: 4 * zoom })).toBeGreaterThan(1.3);
  });

  test('the front camera and its zoom are remembered after a restart', async () => {
    const { phone, service } = await openScan();
    await tap('Front camera', 'switch');
    await tap('Zoom in');

    await restartApp(phone, `/scan/${service.id}`);

    expect(camera().props.facing).toBe('front');
    expect(camera().props.zoom).toBeGreaterThan(0);
  });

  test('after a while with no code, the hint is to move back and zoom', async () => {
    await openScan();

    await letTimePass(8_000);

    expect(screen.getByText(/Move back and zoom in/)).toBeOnTheScreen();
  });

  test("a box lies on its code in the front camera's mirrored picture", async () => {
    await openScan();
    await tap('Front camera', 'switch');

    await showToCamera(at(100, 637, 'T1'));

    expect(screen.getByTestId('highlight')).toHaveStyle({ left: 100 });
  });
});

describe('a phone that is held sideways', () => {
  const misplacedBoxes = () =>
    screen.queryAllByTestId('highlight').filter(({ props }) => props.style[0].left !== 200);

  test('draws no box in the wrong place', async () => {
    await openScan();
    holdSideways();

    await showToCamera(at(200, 637, 'T1'));

    expect(await findCard('Recorded')).toBeOnTheScreen();
    expect(misplacedBoxes()).toHaveLength(0);
  });

  test('draws none once it is laid flat from there', async () => {
    await openScan();
    holdSideways();
    Accelerometer.send({ x: 0, y: 0.1, z: 1 });

    await showToCamera(at(200, 637, 'T1'));

    expect(misplacedBoxes()).toHaveLength(0);
  });

  test('does not take a code that is off screen', async () => {
    const { storedValues } = await openScan();
    holdSideways();

    await showToCamera(at(-90, 637, 'OFF-SCREEN'), 900);

    expect(await storedValues()).toEqual([]);
  });
});

test('a tablet whose screen has turned with it draws its boxes', async () => {
  await openScan();
  Accelerometer.send({ x: 1, y: 0, z: 0 });
  DeviceMotion.send({ orientation: 90 });

  await showToCamera(at(200, 637, 'T1'));

  expect(screen.getByTestId('highlight')).toHaveStyle({ left: 200 });
});

describe('a camera that is denied', () => {
  test('has a banner that leads to the system’s settings', async () => {
    const { device } = await openScan({ arrange: denyCamera });

    await tap('Open settings');

    expect(device.openSystemSettings).toHaveBeenCalled();
  });

  test('leaves the keyboard scanner working', async () => {
    await openScan({ arrange: denyCamera });

    await scanByKeyboard('B77');

    expect(await findCard('Recorded')).toBeOnTheScreen();
  });

  test('reads as soon as it was allowed in those settings', async () => {
    const returnToApp = watchAppState();
    await openScan({ arrange: denyCamera });
    hardware.permission = 'granted';

    await returnToApp();
    await showToCamera('T1');

    expect(await findCard('Recorded')).toBeOnTheScreen();
  });
});

describe('a camera that fails', () => {
  test('to start has a banner that says so', async () => {
    await openScan();

    await failWith(CANNOT_START);

    expect(screen.getByText(/^The camera could not start/)).toBeOnTheScreen();
  });

  test('by a reset of iOS goes on reading, with no banner', async () => {
    await openScan();
    await failWith('Camera session was reset');

    await showToCamera('T1');

    expect(await findCard('Recorded')).toBeOnTheScreen();
    expect(screen.queryByText(/^The camera could not start/)).toBeNull();
  });

  test('at the front can be switched back', async () => {
    await openScan();
    await tap('Front camera', 'switch');
    await failWith(CANNOT_START);

    await tap('Front camera', 'switch');
    await showToCamera('T1');

    expect(await findCard('Recorded')).toBeOnTheScreen();
  });
});
