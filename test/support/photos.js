import { answerScans } from '../../mobile/scanning/changeScans.js';
import { PICTURE } from './dataFlow.js';

export const PHOTO_QUESTION = { id: 'photo', type: 'photo', prompt: 'Damage' };

/** Answers `PHOTO_QUESTION` for these scans of a test phone with one file, photo.jpg. */
export function addPhoto(handset, scans) {
  handset.device.mediaFiles.files.set('photo.jpg', new Blob([PICTURE], { type: 'image/jpeg' }));
  const answers = [{ questionId: PHOTO_QUESTION.id, value: '', mediaPath: 'photo.jpg' }];
  const ids = scans.map(({ id }) => id);
  return answerScans(handset.phone, ids, [PHOTO_QUESTION], answers);
}

export const picturesOn = (handset) => handset.device.mediaFiles.listNames();
