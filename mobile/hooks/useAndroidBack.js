import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While this screen is in front, Android's back button does `job`, if given, in place of its own. */
export function useAndroidBack(job) {
  useFocusEffect(
    useCallback(() => {
      if (!job || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        job();
        return true;
      });
      return () => subscription.remove();
    }, [job]),
  );
}
