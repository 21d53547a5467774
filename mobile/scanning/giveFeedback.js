/** The sound and the haptic of a tone, as far as the operator has them switched on. */
export function giveFeedback({ device, preferences }, tone) {
  const { sound, haptics } = preferences.getState();
  if (sound) device.feedback.sound(tone);
  if (haptics) device.feedback.haptic(tone);
}
