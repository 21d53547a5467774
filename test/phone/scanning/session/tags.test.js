import { describe, expect, test, vi } from 'vitest';
import { chooseCaptureType, setInFront } from '../../../../mobile/scanning/session/controls.js';
import { startReadingTags } from '../../../../mobile/scanning/session/tags.js';
import { KIOSK, letTimePass, openSession } from '../../../support/scanSession.js';

const isSupported = async () => true;

describe('where the system reads tags without a press', () => {
  async function openWithReader(fields) {
    const reader = { listeners: null };
    function watchTags(listeners) {
      reader.listeners = listeners;
      return () => Object.assign(reader, { listeners: null });
    }
    function tapTag(result) {
      reader.listeners.onTag(result);
      return letTimePass(0);
    }
    const opened = await openSession({ nfc: { isSupported, watchTags }, ...fields });
    return { ...opened, tapTag, isListening: () => reader.listeners !== null };
  }

  async function chooseNfc() {
    const opened = await openWithReader();
    chooseCaptureType(opened.session, 'nfc');
    return opened;
  }

  test('a tag that is tapped while the last card is up is scanned', async () => {
    const { tapTag, storedValues } = await chooseNfc();
    await tapTag({ text: 'A1' });

    await tapTag({ text: 'A2' });

    expect(await storedValues()).toEqual(['A1', 'A2']);
  });

  test('a tag that wobbles in and out of reach is one scan', async () => {
    const { tapTag, storedValues } = await chooseNfc();
    await tapTag({ text: 'A1' });

    await tapTag({ text: 'A1' });

    expect(await storedValues()).toEqual(['A1']);
  });

  test('the reader is held while Questions is open', async () => {
    const { session, isListening } = await chooseNfc();

    setInFront(session, false);

    expect(isListening()).toBe(true);
  });

  test('choosing the camera lets go of the reader', async () => {
    const { session, isListening } = await chooseNfc();

    chooseCaptureType(session, 'camera');

    expect(isListening()).toBe(false);
  });

  test('a tag whose id changes at every read is not saved, and the last card goes', async () => {
    const { state, tapTag, storedValues } = await chooseNfc();
    await tapTag({ text: 'A1' });

    await tapTag({ problem: 'changingId' });

    expect(await storedValues()).toEqual(['A1']);
    expect(state()).toMatchObject({ outcome: null, problem: expect.stringMatching(/every read/) });
  });

  test('a kiosk reads them beside its camera', async () => {
    const { tapTag, handset } = await openWithReader(KIOSK);

    await tapTag({ text: 'A1' });

    expect(await handset.storedScans()).toMatchObject([{ value: 'A1', captureType: 'nfc' }]);
  });
});

describe('where each tag needs a press', () => {
  test('without auto-next, one press asks for one tag', async () => {
    const readTag = vi.fn(async () => ({ text: 'A1' }));
    const { session } = await openSession({ nfc: { isSupported, readTag } });

    startReadingTags(session);
    await letTimePass(10_000);

    expect(readTag).toHaveBeenCalledTimes(1);
  });

  test("a failed read's cause is reported to diagnostics", async () => {
    const readTag = async () => ({ problem: 'failed', cause: new TypeError('No tag') });
    const { session, reportedErrors } = await openSession({ nfc: { isSupported, readTag } });

    startReadingTags(session);
    await letTimePass(0);

    expect(reportedErrors).toEqual(['TypeError']);
  });
});
