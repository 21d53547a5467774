import { findUseCase } from '@scanstead/core/useCases/index.js';
import { onTestFinished, vi } from 'vitest';
import { scanRead } from '../../mobile/scanning/session/scanRead.js';
import { createScanSession, startScanSession } from '../../mobile/scanning/session/scanSession.js';
import { createFakeServer } from '../fakeApi/index.js';
import { newAdmin, serviceWithRows } from './callers.js';
import { phoneFor } from './phone.js';

export const KIOSK = { kiosk: true, kioskPin: '2468' };
const VIEW = { width: 400, height: 800 };
const IN_THE_MIDDLE = { x: 150, y: 350, width: 100, height: 100 };

export const letTimePass = (milliseconds) => vi.advanceTimersByTimeAsync(milliseconds);

/**
 * A running scan session for a new service with these fields, on the fake API and fake timers.
 * `nfc` replaces the phone's tag reader.
 */
export async function openSession({ rows = ['A1', 'A2', 'A3'], nfc, ...fields } = {}) {
  const server = createFakeServer();
  const admin = await newAdmin(server);
  await serviceWithRows(admin, rows, { ...findUseCase(fields)?.service, ...fields });
  const reportedErrors = [];
  const sentRuns = [];
  const handset = await phoneFor(server, admin, {
    network(request, send) {
      if (request.url === '/diagnostics') reportedErrors.push(JSON.parse(request.data).errorName);
      if (request.url === '/runs') sentRuns.push(...JSON.parse(request.data).runs);
      return send(request);
    },
    nfc: nfc ?? { isSupported: async () => false },
    location: { watch: () => () => {} },
    stayAwake: () => () => {},
    feedback: { sound: vi.fn(), haptic: vi.fn() },
    stillDecoder: { readCodes: vi.fn() },
  });
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());

  async function restartApp() {
    vi.clearAllTimers();
    await handset.restart();
    return startOn(handset);
  }
  const lastRunSent = () => sentRuns.at(-1);
  return { ...(await startOn(handset)), handset, lastRunSent, reportedErrors, restartApp };
}

async function startOn(handset) {
  const { phone } = handset;
  const [service] = phone.account.getState().services;
  const screen = { speak: vi.fn(), openQuestions: vi.fn(), bringToFront: vi.fn() };
  const session = createScanSession(phone, { service, screen, view: VIEW });
  const stop = startScanSession(session);
  session.camera.setStatus({ takeStill: async () => VIEW });
  await letTimePass(0);

  return {
    phone,
    service,
    session,
    screen,
    stop,
    state: session.store.getState,
    storedValues: async () => (await handset.storedScans()).map(({ value }) => value),
    scanByKeyboard: (value) =>
      scanRead(session, { value, symbology: 'unknown', captureType: 'keyboard' }),
    showToCamera(value) {
      const read = { value, symbology: 'qr', captureType: 'camera', box: IN_THE_MIDDLE };
      session.liveReader.onReads([read]);
      return letTimePass(0);
    },
  };
}
