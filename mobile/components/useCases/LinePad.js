import { isStillAccepted } from '@scanstead/core/verdict/results.js';
import { usePhone } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { correctLine } from '../../scanning/runs.js';
import { showNotice } from '../Notices.js';
import { NumberPad } from './NumberPad.js';

const words = strings.useCases.run;

/** Sets how many units a line of the run holds, whatever was scanned before. */
export function LinePad({ service, run, line, onCorrected, onClose }) {
  const phone = usePhone();
  const name = line.name || line.code;

  async function correct(units) {
    const { scan, refusal } = await correctLine(phone, { service, run, line }, units);
    if (refusal) throw new Error(refusal.message);
    if (!isStillAccepted(scan)) throw new Error(scan.reason);
    showNotice(words.corrected(name, scan.details.units));
    onCorrected();
    onClose();
  }

  return (
    <NumberPad
      title={name}
      label={words.lineQuantity}
      type="number"
      placeholder={String(line.units)}
      onDone={correct}
      onClose={onClose}
    />
  );
}
