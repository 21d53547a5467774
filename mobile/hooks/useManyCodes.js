import { useEffect, useRef, useState } from 'react';
import { strings } from '../locales/index.js';
import { readManyCodes } from '../scanning/readManyCodes.js';

const { problems } = strings.scan;

/**
 * Batch and Selecting. `found` is what `readManyCodes` has reported, with `finished` once the
 * decoder is done and `choosing` until the operator has ticked the codes to scan.
 */
export function useManyCodes({ service, workflow, mode, camera, results }) {
  const [found, setFound] = useState(null);
  const stopRef = useRef(null);
  const update = (changes) => setFound((before) => before && { ...before, ...changes });

  useEffect(() => () => stopRef.current?.abort(), []);

  /** Every pass of a batch is saved with the input, such as a quantity, that was set at the press. */
  async function savePass(reads) {
    workflow.setInput(workflow.input);
    const outcomes = await results.save(reads);
    results.announce(outcomes);
    return outcomes;
  }

  async function start() {
    stopRef.current = new AbortController();
    const { signal } = stopRef.current;
    const choosing = mode === 'selecting';
    const save = choosing ? null : savePass;
    setFound({ reads: [], outcomes: [], choosing });

    const last = await readManyCodes({ service, camera, save, signal, onChange: update });
    if (signal.aborted) return;
    if (last.reads.length > 0) {
      update({ finished: true, problem: last.problem });
      return;
    }
    setFound(null);
    results.report(last.problem ?? (last.leftOut > 0 ? problems.allFiltered : problems.noCode));
  }

  async function scanChosen(reads) {
    stopRef.current.abort();
    if (reads.length === 1) {
      setFound(null);
      await results.record(reads[0]);
      return;
    }
    update({ reads, choosing: false, finished: true, tooMany: false, leftOut: 0 });
    update({ outcomes: await savePass(reads) });
  }

  /** Puts the scan that `changing` gives in the place of the one with its id. */
  async function change(changing) {
    try {
      const scan = await changing;
      const replaced = (outcome) => (outcome.scan?.id === scan.id ? { ...outcome, scan } : outcome);
      setFound((before) => before && { ...before, outcomes: before.outcomes.map(replaced) });
      results.announce([{ scan }]);
    } catch {
      update({ problem: problems.change });
    }
  }

  function close() {
    stopRef.current.abort();
    setFound(null);
    results.clear();
    results.askQuestions(found.outcomes);
  }

  const hasCodes = found?.reads.length > 0;
  return { found: hasCodes ? found : null, busy: Boolean(found), start, scanChosen, change, close };
}
