import { useEffect, useEffectEvent } from 'react';

const AUTO_NEXT_MS = 1_500;
/** Long enough to read, and short enough that the next person does not see it. */
const KIOSK_CARD_MS = 4_000;

/** Whether the operator is offered Record anyway or Skip. */
export function offersRecordAnyway({ duplicates }, { scan }) {
  const isOpen = scan?.result === 'duplicate' && !scan.recordedAnyway && !scan.voided;
  return duplicates === 'warn' && isOpen;
}

export function awaitsChoice(service, outcome) {
  return outcome !== null && (outcome.canRetry || offersRecordAnyway(service, outcome));
}

/**
 * Re-arms the camera after a card, and clears a kiosk's card. Returns false when the card waits for
 * the operator instead: auto-next is off, or there is something to decide.
 */
export function useAutoNext({ service, kiosk, paused, results }) {
  const { outcome, problem, savesUnderWay } = results;
  const news = outcome ?? problem;
  const goesOn = kiosk || (service.autoNext && !awaitsChoice(service, outcome));
  const isTiming = goesOn && !paused && savesUnderWay === 0;
  const release = useEffectEvent(() => results.release());
  const clear = useEffectEvent(() => results.clear());

  useEffect(() => {
    if (!news || !isTiming) return undefined;
    const timers = [setTimeout(() => release(), AUTO_NEXT_MS)];
    if (kiosk) timers.push(setTimeout(() => clear(), KIOSK_CARD_MS));
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [news, isTiming, kiosk]);

  return goesOn;
}
