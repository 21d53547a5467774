import { describeGs1Fields } from '@scanstead/core/barcodes/gs1Display.js';
import { symbologyLabel, UNKNOWN_SYMBOLOGY } from '@scanstead/core/barcodes/symbologies.js';
import { cardCellsOf } from '@scanstead/core/checks/copiedCells.js';
import { cardFor } from '@scanstead/core/useCases/cards.js';
import { CAPTURE_LABELS, MODE_LABELS, toneOfScan } from './labels.js';
import {
  checkedText,
  earlierScanText,
  momentText,
  notableMarksOf,
  otherEntryText,
  responseText,
} from './scanFacts.js';

export const SECTION_TITLES = {
  useCase: 'Details',
  gs1: 'GS1 fields',
  answers: 'Answers',
  record: 'Record',
  place: 'Location',
};

/**
 * What phone and console say about one scan. `useCase`, `gs1` and `record` are lists of
 * `{ label, value }`. `service` may be unknown, and `phoneName` is as for `checkedText`.
 */
export function detailOf(scan, { service, serviceName, timeZone, phoneName }) {
  const card = service && !scan.erased ? cardFor(service, scan, { timeZone }) : null;
  const gs1Fields = describeGs1Fields(scan.gs1, scan.scannedAt);
  return {
    tone: toneOfScan(scan),
    headline: card?.headline ?? '',
    response: responseText(scan),
    notes: [scan.reason, scan.warning, earlierScanText(scan, timeZone)].filter(Boolean),
    marks: notableMarksOf(scan),
    useCase: [...(card?.facts ?? []), ...(service ? cardCellsOf(service, scan) : [])],
    gs1: gs1Fields.map(({ label, text }) => ({ label, value: text })),
    record: recordOf(scan, { serviceName, timeZone, phoneName }),
  };
}

function recordOf(scan, { serviceName, timeZone, phoneName }) {
  const { captureType, symbology } = scan;
  const mode = captureType === 'camera' ? ` · ${MODE_LABELS[scan.mode]}` : '';
  const moment = (instant) => instant && momentText(instant, timeZone);
  const facts = [
    { label: 'Other entry', value: otherEntryText(scan, timeZone) },
    { label: 'Service', value: serviceName },
    { label: 'Run', value: scan.runName },
    { label: 'Scanned by', value: scan.username },
    { label: 'Time', value: moment(scan.scannedAt) },
    { label: 'Station', value: scan.station },
    { label: 'Read with', value: CAPTURE_LABELS[captureType] + mode },
    { label: 'Barcode type', value: symbology !== UNKNOWN_SYMBOLOGY && symbologyLabel(symbology) },
    { label: 'Check', value: checkedText(scan, phoneName) },
    { label: 'Note', value: scan.note },
    { label: 'Received', value: moment(scan.receivedAt) },
    { label: 'Voided', value: moment(scan.voided?.at) },
  ];
  return facts.filter(({ value }) => value);
}
