import { countsAsUse } from './results.js';
import { findUse } from './uses/index.js';

/**
 * What the service's use shows on a result card, or null for a blank service. `lines` are those of
 * the open run. The headline says what to do or what was counted, so a refused scan has none.
 *
 * @returns {{ title: string, headline: string, facts: Array<{ label, value }> } | null}
 */
export function cardFor(service, scan, { timeZone, lines = [] }) {
  const use = findUse(service);
  if (!use) return null;
  const line = lines.filter(({ code }) => code === scan.code).pop();
  const card = use.card(scan, { settings: service.settings, timeZone, line });
  return {
    title: card.title || scan.response || scan.code,
    headline: (countsAsUse(scan) && card.headline) || '',
    facts: Object.entries(card.facts)
      .map(([label, value]) => ({ label, value: String(value ?? '') }))
      .filter(({ value }) => value !== ''),
  };
}
