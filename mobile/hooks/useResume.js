import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { showNotice } from '../components/Notices.js';
import { openQuestions } from '../components/questions/openQuestions.js';
import { usePhone } from '../contexts/PhoneContext.js';
import { strings } from '../locales/index.js';
import { recoverPhoto } from '../scanning/answerDrafts.js';
import { removeUnusedPictures } from '../scanning/removeUnusedPictures.js';
import { returnToKiosk, useKioskService } from './useKiosk.js';

/** When the app starts, goes back to its kiosk, and to questions that it was closed in for a photo. */
export function useResume() {
  const phone = usePhone();
  const kiosk = useKioskService();
  const isHome = usePathname() === '/';

  const resume = useEffectEvent(async () => {
    if (kiosk && isHome) returnToKiosk(kiosk.id);
    const draft = await recoverPhoto(phone);
    if (draft) openQuestions(draft);
    // What cannot be removed now is tried again at the next start.
    await Promise.allSettled([removeUnusedPictures(phone)]);
  });
  useEffect(() => {
    resume().catch(() => showNotice(strings.questions.photo.failed, 'bad'));
  }, []);
}
