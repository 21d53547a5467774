import { tap } from './renderApp.js';

export const KIOSK = { kiosk: true, kioskPin: '2468' };

export async function enterPin(pin = KIOSK.kioskPin) {
  for (const digit of pin) await tap(digit);
  await tap('Unlock');
}
