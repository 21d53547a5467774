import { spellRead } from '@scanstead/core/reads.js';
import { UNKNOWN_SYMBOLOGY } from '@scanstead/core/symbologies.js';
import { useState } from 'react';
import { strings } from '../locales/index.js';

/** The guide box, which is all that the text reader sees. */
export const TEXT_GUIDE = { width: 300, height: 84 };

/** Text that the operator confirms before it is scanned. `draft` is `{ text, captureType }`. */
export function useTextEntry(camera, results) {
  const [draft, setDraft] = useState(null);
  const [busy, setBusy] = useState(false);

  async function readPrintedText() {
    setBusy(true);
    try {
      const { text } = await camera.readText(await camera.takeStill(TEXT_GUIDE));
      if (text) setDraft({ text: text.replaceAll('\n', ' '), captureType: 'ocr' });
      else results.report(strings.scan.problems.noText);
    } catch (error) {
      results.report(error.message);
    } finally {
      setBusy(false);
    }
  }

  function readOf(text) {
    const read = spellRead({ text: text.trim(), symbology: UNKNOWN_SYMBOLOGY });
    return { ...read, captureType: draft.captureType };
  }

  return {
    draft,
    readOf,
    printed: { busy, start: readPrintedText },
    typed: { start: () => setDraft({ text: '', captureType: 'manual' }) },
    close: () => setDraft(null),
  };
}
