import { screen, within } from '@testing-library/react-native';
import { showToCamera } from '../support/camera.js';
import { hardware } from '../support/expoCamera.js';
import { openScan } from '../support/openScan.js';
import { tap } from '../support/renderApp.js';

describe('stills', () => {
  const T1 = { value: 'T1', symbology: 'qr', box: { x: 0.4, y: 0.4, width: 0.1, height: 0.1 } };

  async function scanAllWith(readCodes) {
    const scan = await openScan({ defaultMode: 'batch' });
    scan.device.stillDecoder.readCodes.mockImplementationOnce(readCodes);
    await showToCamera('T1');
    await tap('Scan all');
    return scan;
  }
  const deadWebView = () => Promise.reject(new Error('The page is gone.'));

  test('a failed capture gets a plain message and frees the button', async () => {
    await openScan({ defaultMode: 'batch' });
    hardware.takePicture.mockRejectedValueOnce(new Error('ImageCaptureFailed'));

    await tap('Scan all');

    expect(screen.getByText(/^The camera could not take a picture/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Scan all' })).not.toBeBusy();
  });

  test('a dead WebView gets a plain message', async () => {
    await scanAllWith(deadWebView);

    expect(screen.getByText('The picture could not be read. Try again.')).toBeOnTheScreen();
  });

  test('the next try after a dead WebView works', async () => {
    const { storedValues } = await scanAllWith(deadWebView);

    await tap('Scan all');

    expect(await storedValues()).toEqual(['T1']);
  });

  describe('a code that was found and not read', () => {
    const withUnread = async () => ({ codes: [T1], unread: [{ ...T1.box, x: 0.6 }] });

    test('has a question mark on the photo', async () => {
      await scanAllWith(withUnread);

      const photo = screen.getByRole('img', { name: 'The captured picture' });
      expect(within(photo).getByText('?')).toBeOnTheScreen();
    });

    test('is counted in a note that says to move closer', async () => {
      await scanAllWith(withUnread);

      expect(screen.getByText(/^Not read: 1 code.*Move closer/)).toBeOnTheScreen();
    });
  });

  test('first results show with progress while slower steps run', async () => {
    await scanAllWith((_, { onProgress }) => {
      onProgress({ codes: [T1], progress: 0.25 });
      return new Promise(() => {});
    });

    expect(await screen.findByText('1 recorded')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
  });

  test('a code that two passes report is saved once', async () => {
    const { storedValues } = await scanAllWith(async (_, { onProgress }) => {
      onProgress({ codes: [T1], progress: 0.25 });
      return { codes: [T1, { ...T1, value: 'T2' }] };
    });

    expect(await storedValues()).toEqual(['T1', 'T2']);
  });

  test('more than 100 codes in view get a clear word', async () => {
    await scanAllWith(async () => ({ codes: [T1], tooMany: true }));

    expect(await screen.findByText(/^More than 100 codes are in view/)).toBeOnTheScreen();
  });
});
