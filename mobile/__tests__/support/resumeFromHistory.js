import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { tap } from './renderApp.js';

export async function resumeFromHistory(value) {
  await act(async () => router.navigate('/history'));
  await tap(value);
  await tap('Answer questions');
}
