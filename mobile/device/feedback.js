import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { SOUNDS } from './sounds.js';

/** The app's own switch silences it, and a driver's radio plays on. */
const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };

const HAPTICS = {
  good: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  bad: () => notificationAsync(NotificationFeedbackType.Error),
  neutral: () => impactAsync(ImpactFeedbackStyle.Medium),
};

// Made at first use, since the background task loads this file too.
const players = new Map();

async function play(tone) {
  if (players.size === 0) await setAudioModeAsync(AUDIO_MODE);
  if (!players.has(tone)) {
    players.set(tone, createAudioPlayer(SOUNDS[tone], { keepAudioSessionActive: true }));
  }
  await players.get(tone).seekTo(0);
  players.get(tone).play();
}

/** By the tone of a result. */
export const feedback = {
  sound: play,
  haptic: (tone) => HAPTICS[tone](),
};
