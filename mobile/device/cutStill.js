import { File } from 'expo-file-system';
import { photos } from './photos.js';

/** The `{ base64 }` of a part of a still. It leaves no file, so a day of reads does not fill the phone. */
export async function cutStill(uri, crop) {
  const part = await photos.cutOut(uri, crop);
  new File(part.uri).delete();
  return { base64: part.base64 };
}
