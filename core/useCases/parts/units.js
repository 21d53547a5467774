import Big from 'big.js';
import { quantityInCode, readScaleLabel } from '../../barcodes/quantities.js';
import { formatPrice } from '../../common/money.js';
import { numberInput, textInput } from './verdicts.js';

const CONTAINED_ITEM = '02';

const significantDigits = (code) => code.replace(/\D/g, '').replace(/^0+/, '');

/**
 * The `{ weight }` or `{ price }` on a label from a shop's scale, whichever the service says it holds.
 * Empty for any other code, and for a shop's own barcode that has a row to itself.
 */
export function scaleLabelOf({ service, scan, row }) {
  const label = readScaleLabel(scan.value);
  if (!label || (row && significantDigits(row.value) === significantDigits(scan.value))) return {};
  const { scaleLabels } = service.settings;
  if (scaleLabels === 'weight') return { weight: label.weight };
  return scaleLabels === 'price' ? { price: formatPrice(label.price) } : {};
}

/**
 * What a scan counts for: the `units` of a corrected line, or `quantity` times what one code stands
 * for. That is the count or weight in the code itself, or else the row's pack.
 *
 * @returns {{ units: Big } | { problem: string }}
 */
export function unitsOf(facts, { pack }, usualQuantity = 1) {
  const { input } = facts.scan;
  const isInUnits = textInput(input, 'units') !== '';
  const { value, problem } = numberInput(input, isInUnits ? 'units' : 'quantity');
  if (problem) return { problem: `Quantity ${problem}` };
  if (isInUnits) return { units: new Big(value) };

  const inCode = quantityInCode(facts.scan) ?? scaleLabelOf(facts).weight;
  if (!inCode) return { units: new Big(value || usualQuantity).times(pack || 1) };
  // A pallet's label counts the things that it holds, which may be packs themselves.
  const unitsEach = facts.scan.gs1?.[CONTAINED_ITEM] ? pack || 1 : 1;
  return { units: new Big(value || 1).times(inCode).times(unitsEach) };
}
