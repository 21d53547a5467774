import { isStillAccepted } from '../verdict/results.js';
import { findUseCase } from './index.js';
import { lineOfScan } from './runLines.js';

/**
 * What the service's use case shows on a result card, or null for a blank service. `lines` are those of
 * the open run. The headline says what to do or what was counted, so a refused scan has none.
 *
 * @returns {{ title: string, headline: string, facts: Array<{ label, value }> } | null}
 */
export function cardFor(service, scan, { timeZone, lines = [] }) {
  const useCase = findUseCase(service);
  if (!useCase) return null;
  const line = lineOfScan(lines, scan);
  const card = useCase.card(scan, { settings: service.settings, timeZone, line });
  return {
    title: card.title || scan.response || scan.code,
    headline: (isStillAccepted(scan) && card.headline) || '',
    facts: Object.entries(card.facts)
      .map(([label, value]) => ({ label, value: String(value ?? '') }))
      .filter(({ value }) => value !== ''),
  };
}
