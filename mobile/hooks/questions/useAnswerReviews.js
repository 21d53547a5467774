import { subjectsOfScan } from '@scanstead/core/questions/conditions.js';
import { reviewAnswers } from '@scanstead/core/questions/reviewAnswers.js';
import { useState } from 'react';
import { usePhone, usePreferences, useTimeZone } from '../../contexts/PhoneContext.js';
import { correctedNow } from '../../state/clock.js';

/**
 * Returns a function that runs `reviewAnswers` on what was entered, once for each of the `scans`.
 * A run's questions have no scans: they get one review, which knows only the station and the time.
 */
export function useAnswerReviews({ service, questions, scans }) {
  const phone = usePhone();
  const timeZone = useTimeZone();
  const station = usePreferences((preferences) => preferences.station);
  const [openedAt] = useState(() => correctedNow(phone));

  const checks = scans ? service.checks : [];
  const withoutCode = { value: '', details: {}, station, scannedAt: openedAt };
  const subjects = (scans ?? [withoutCode]).map((scan) => subjectsOfScan(service, scan, timeZone));
  return (entered) =>
    subjects.map((ofScan) => reviewAnswers({ questions, checks }, entered, ofScan));
}
