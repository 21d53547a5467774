import { reportError } from '../state/reportError.js';

/**
 * The sound and the haptic of a tone, as far as the operator has them switched on. Neither may fail a
 * scan, as a sound would during a phone call.
 */
export async function giveFeedback(phone, tone) {
  const { feedback } = phone.device;
  const { sound, haptics } = phone.preferences.getState();
  try {
    await Promise.all([sound && feedback.sound(tone), haptics && feedback.haptic(tone)]);
  } catch (error) {
    reportError(phone, error);
  }
}
