import { useEffect, useEffectEvent } from 'react';
import { usePhone } from '../contexts/PhoneContext.js';
import { recoverPhoto } from '../scanning/answerDrafts.js';
import { removeUnusedPictures } from '../scanning/removeUnusedPictures.js';
import { reportError } from '../state/reportError.js';
import { returnToScan, useKioskService } from './kiosk/useKiosk.js';

/**
 * When the app starts, goes back to its kiosk. If Android closed the app while it took a photo,
 * `onPhotoRecovered` gets the draft of those questions.
 */
export function useResume({ onPhotoRecovered, onPhotoLost }) {
  const phone = usePhone();
  const kiosk = useKioskService();

  const resume = useEffectEvent(async () => {
    if (kiosk) returnToScan(kiosk.id);
    try {
      const draft = await recoverPhoto(phone);
      if (draft) onPhotoRecovered(draft);
    } catch (error) {
      reportError(phone, error);
      onPhotoLost();
    }
    // What cannot be removed now is tried again at the next start.
    await removeUnusedPictures(phone).catch((error) => reportError(phone, error));
  });
  useEffect(() => {
    resume();
  }, []);
}
