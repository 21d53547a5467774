import { createHash, randomUUID } from 'node:crypto';
import { openMemoryDatabase } from './sqlite.js';

/** The device parts that scanning, storage and sync need, kept in memory. */
export async function memoryDevice(parts) {
  const db = await openMemoryDatabase();
  const saved = new Map();
  const files = new Map();
  return {
    platform: 'android',
    appVersion: '1.0.0',
    openDatabase: async () => db,
    keyValues: {
      getItem: async (key) => saved.get(key) ?? null,
      setItem: async (key, value) => saved.set(key, value),
      removeItem: async (key) => saved.delete(key),
    },
    mediaFiles: {
      files,
      listNames: () => [...files.keys()],
      remove: (name) => files.delete(name),
      formPart: async (name) => files.get(name),
    },
    newId: randomUUID,
    sha256: async (text) => createHash('sha256').update(text).digest('hex'),
    now: () => Date.now(),
    ...parts,
  };
}
