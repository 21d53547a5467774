import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { showToCamera } from '../support/camera.js';
import { hardware, holdSideways } from '../support/expoCamera.js';
import { openScan } from '../support/openScan.js';
import { at, inTheMiddle, nearTheTop, sheetOf } from '../support/placedCodes.js';
import { letTimePass, tap } from '../support/renderApp.js';

const ONLY_TICKETS = [{ field: 'prefix', op: 'startsWith', value: 'T' }];
const LONG_ENOUGH_FOR_A_STILL = 900;

describe('hands-free modes', () => {
  test('without auto-next the camera waits for Scan next', async () => {
    const { storedValues } = await openScan();
    await showToCamera('T1');
    await showToCamera('T2', 2_000);

    await tap('Scan next');
    await showToCamera('T3');

    expect(await storedValues()).toEqual(['T1', 'T3']);
  });

  test('auto-next re-arms the camera after 1.5 s', async () => {
    const { storedValues } = await openScan({ autoNext: true });
    await showToCamera('T1');

    await showToCamera('TOO-SOON', 1_400);
    await showToCamera('T2', 300);

    expect(await storedValues()).toEqual(['T1', 'T2']);
  });

  test('three codes that stay in view for 10 s make three scans and a tally of three', async () => {
    const { storedValues } = await openScan({ autoNext: true });

    await showToCamera(sheetOf(3), 10_000);

    expect((await storedValues()).sort()).toEqual(['T1', 'T2', 'T3']);
    expect(screen.getByText('3 accepted')).toBeOnTheScreen();
  });

  test('frames with no new code move the highlight without rendering the screen', async () => {
    const DecoderHost = jest.fn(() => null);
    await openScan({ parts: { DecoderHost } });
    await showToCamera(inTheMiddle('T1'), 300);
    DecoderHost.mockClear();

    await showToCamera(nearTheTop('T1'), 1_000);

    expect(screen.getByTestId('highlight')).toHaveStyle({ top: 100 });
    expect(DecoderHost).toHaveBeenCalledTimes(0);
  });

  test('a code that the rules filter out gets a hint and no sound', async () => {
    const { device } = await openScan({ rules: ONLY_TICKETS });

    await showToCamera('ADVERT');

    expect(screen.getByText('This service does not take that code')).toBeOnTheScreen();
    expect(device.feedback.sound).not.toHaveBeenCalled();
  });

  test('Single finds the ticket that an unwanted code hides', async () => {
    const { storedValues } = await openScan({ rules: ONLY_TICKETS });

    await showToCamera([nearTheTop('ADVERT', 'code128'), 'T1'], LONG_ENOUGH_FOR_A_STILL);

    expect(await storedValues()).toEqual(['T1']);
  });

  test('Single takes a read with no position at once', async () => {
    const { stored } = await openScan();

    await showToCamera(inTheMiddle('T1', 'pdf417'));

    expect(await stored()).toMatchObject([{ value: 'T1', symbology: 'pdf417' }]);
  });

  describe.each(['framing', 'targeting'])('%s', (defaultMode) => {
    test('the code aimed at is read live', async () => {
      const { stored } = await openScan({ defaultMode });

      await showToCamera(inTheMiddle('T1'), 400);

      expect(await stored()).toMatchObject([{ value: 'T1', mode: defaultMode }]);
      expect(hardware.takePicture).not.toHaveBeenCalled();
    });

    test.each([
      ['a code elsewhere that hides the one aimed at is passed over', 'code128'],
      ['a type that iOS reads with no position is placed by a still', 'code39'],
    ])('%s', async (_, symbology) => {
      const { storedValues } = await openScan({ defaultMode });
      const codes = [nearTheTop('T1', symbology), inTheMiddle('T2', symbology)];

      await showToCamera(codes, LONG_ENOUGH_FOR_A_STILL);

      expect(await storedValues()).toEqual(['T2']);
    });

    test('a code that never left the view is one scan, however long its card was up', async () => {
      const { storedValues } = await openScan({ defaultMode });
      const codes = [nearTheTop('T1', 'code128'), inTheMiddle('T2', 'code128')];
      await showToCamera(codes, 13_000);

      await tap('Scan next');
      await showToCamera(codes, 2_000);

      expect(await storedValues()).toEqual(['T2']);
    });
  });

  test('the band takes a code beside the square', async () => {
    const { storedValues } = await openScan({ defaultMode: 'framing' });

    await tap('Band', 'radio');
    await showToCamera(at(480, 637, 'T1'), LONG_ENOUGH_FOR_A_STILL);

    expect(await storedValues()).toEqual(['T1']);
  });

  test('a phone held sideways does not take the code above the band', async () => {
    const { storedValues } = await openScan({ defaultMode: 'framing' });
    holdSideways();

    await tap('Band', 'radio');
    await showToCamera(at(345, 547, 'T1'), LONG_ENOUGH_FOR_A_STILL);

    expect(await storedValues()).toEqual([]);
  });

  test('a window dragged taller takes a code above the square', async () => {
    const { storedValues } = await openScan({ defaultMode: 'framing' });
    const drag = [0, 0, -100, -100].map((translationY) => ({ translationX: 0, translationY }));

    await act(async () => fireGestureHandler(getByGestureTestId('resize-window'), drag));
    await showToCamera(at(345, 470, 'T1'), LONG_ENOUGH_FOR_A_STILL);

    expect(await storedValues()).toEqual(['T1']);
  });

  test('a type that the live camera lacks is read from paced stills', async () => {
    const { stored } = await openScan({ symbologies: ['qr', 'maxicode'] });

    await showToCamera(inTheMiddle('T1', 'maxicode'), 1_200);

    expect(await stored()).toMatchObject([{ symbology: 'maxicode' }]);
  });

  test('a service without such types takes no stills of an empty view', async () => {
    await openScan();

    await letTimePass(3_000);

    expect(hardware.takePicture).not.toHaveBeenCalled();
  });
});

describe('Triggering', () => {
  test('once it is chosen from the mode chip, only a press reads a code', async () => {
    const { stored } = await openScan();
    await tap('Mode: Single');
    await tap('Triggering', 'radio');
    await showToCamera('T1');

    await tap('Scan');
    await showToCamera(inTheMiddle('T2', 'pdf417'), 500);

    expect(await stored()).toMatchObject([{ value: 'T2', mode: 'triggering' }]);
  });

  test('a press finds the ticket that an unwanted code hides', async () => {
    const { storedValues } = await openScan({ defaultMode: 'triggering', rules: ONLY_TICKETS });

    await tap('Scan');
    await showToCamera([nearTheTop('ADVERT', 'code128'), 'T1'], LONG_ENOUGH_FOR_A_STILL);

    expect(await storedValues()).toEqual(['T1']);
  });

  test('a press with no code in view says so', async () => {
    await openScan({ defaultMode: 'triggering' });

    await tap('Scan');
    await letTimePass(3_000);

    expect(screen.getByText(/^No code found/)).toBeOnTheScreen();
  });
});
