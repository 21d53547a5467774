import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

/** Storage, ids, hashing and the clock. */
export const basics = {
  openDatabase: () => openDatabaseAsync('scanstead.db'),
  keyValues: AsyncStorage,
  newId: randomUUID,
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  now: () => Date.now(),
};
