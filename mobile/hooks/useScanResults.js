import { countsAsUse, isAccepted } from '@scanstead/core/results.js';
import { passesRules } from '@scanstead/core/rules.js';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, useStore } from 'zustand';
import { openQuestions } from '../components/questions/openQuestions.js';
import { countVerdicts, spokenText } from '../components/scan/outcomeFacts.js';
import { usePhone } from '../contexts/PhoneContext.js';
import { strings } from '../locales/index.js';
import { giveFeedback } from '../scanning/giveFeedback.js';
import { giveUpRetry } from '../scanning/saveReads.js';

const { problems } = strings.scan;

const AT_OPENING = {
  /** The outcome on the card. */
  outcome: null,
  /** Whether that card keeps the camera from reading by itself. */
  holding: false,
  savesUnderWay: 0,
  problem: null,
  tally: { accepted: 0, refused: 0 },
};

/** Saves reads through the service's workflow, and holds what Scan shows of their outcomes. */
export function useScanResults({ service, workflow, mode, currentPlace }) {
  const phone = usePhone();
  // Frames come faster than renders, so they must be able to ask for the state of this instant.
  const [store] = useState(() => createStore(() => AT_OPENING));
  const [tallied] = useState(() => ({ accepted: new Set(), refused: new Set() }));
  const countSaves = (change) =>
    store.setState(({ savesUnderWay }) => ({ savesUnderWay: savesUnderWay + change }));

  function signal(tone, words) {
    giveFeedback(phone, tone);
    AccessibilityInfo.announceForAccessibility(words);
  }

  /** Takes the last card away, so that it cannot pass for the verdict on a read that was not saved. */
  function fail(problem) {
    clear();
    store.setState({ problem });
    signal('bad', problem);
    return [];
  }

  function tally(scans) {
    const { accepted, refused } = tallied;
    for (const scan of scans) {
      accepted.delete(scan.id);
      refused.delete(scan.id);
      if (countsAsUse(scan)) accepted.add(scan.id);
      if (!isAccepted(scan)) refused.add(scan.id);
    }
    store.setState({ tally: { accepted: accepted.size, refused: refused.size } });
  }

  async function save(reads) {
    store.setState({ problem: null, outcome: null, holding: false });
    countSaves(1);
    try {
      return await workflow.save({ mode, place: currentPlace() }, reads);
    } catch {
      return fail(problems.save);
    } finally {
      countSaves(-1);
    }
  }

  /** One sound and one announcement for the outcomes of one capture. */
  function announce(outcomes) {
    if (outcomes.length === 0) return;
    tally(scansOf(outcomes));
    signal(countVerdicts(outcomes)[0].tone, spokenText(outcomes));
  }

  function askQuestions(outcomes) {
    const unanswered = scansOf(outcomes).filter((scan) => scan.unanswered);
    if (unanswered.length === 0) return;
    const scanIds = unanswered.map(({ id }) => id);
    openQuestions({ serviceId: service.id, scanIds, askAt: 'scan' });
  }

  function show(outcomes) {
    if (outcomes.length === 0) return;
    store.setState({ outcome: outcomes.at(-1), holding: true, problem: null });
    announce(outcomes);
    askQuestions(outcomes);
  }

  async function record(read) {
    if (!workflow.ready) fail(problems.notReady);
    else if (!passesRules(service, read)) fail(strings.scan.objections.filtered);
    else show(await save([read]));
  }

  /** Shows the outcome that `changing` gives for the scan on the card, unless a newer has come. */
  async function change(changing) {
    const { outcome } = store.getState();
    store.setState({ holding: true });
    countSaves(1);
    try {
      const changed = { read: outcome.read, ...(await changing) };
      if (store.getState().outcome === outcome) show([changed]);
      else tally(scansOf([changed]));
    } catch {
      store.setState({ problem: problems.change });
    } finally {
      countSaves(-1);
    }
  }

  function clear() {
    if (phone.awaitingRetry.size > 0) giveUpRetry(phone);
    store.setState({ outcome: null, holding: false, problem: null });
  }

  return {
    ...useStore(store),
    save,
    announce,
    askQuestions,
    show,
    change,
    clear,
    record,
    release: () => store.setState({ holding: false }),
    report: (problem) => store.setState({ problem }),
    isIdle: () => !store.getState().holding && store.getState().savesUnderWay === 0,
  };
}

function scansOf(outcomes) {
  return outcomes.map(({ scan }) => scan).filter(Boolean);
}
