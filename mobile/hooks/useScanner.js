import { isHandsFree } from '@scanstead/core/modes.js';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { WINDOW_SHAPES } from '../components/scan/FramingWindow.js';
import { useAutoNext } from './useAutoNext.js';
import { useCamera } from './useCamera.js';
import { useKiosk } from './useKiosk.js';
import { useLiveReader } from './useLiveReader.js';
import { useManyCodes } from './useManyCodes.js';
import { useScanResults } from './useScanResults.js';
import { useScanSurroundings } from './useScanSurroundings.js';
import { useTagReader } from './useTagReader.js';
import { useTextEntry } from './useTextEntry.js';
import { useTriggerPress } from './useTriggerPress.js';
import { useWorkflow } from './useWorkflow.js';

/** Wires the parts of the Scan screen together: each way of reading leads into `results`. */
export function useScanner(service) {
  const inFront = useIsFocused();
  const kiosk = useKiosk(service);
  const workflow = useWorkflow(service);
  const currentPlace = useScanSurroundings(service.id, inFront);
  const [chosen, setChosen] = useState({ mode: service.defaultMode, captureType: 'camera' });
  const { mode, captureType } = kiosk ? kioskChoice(service) : chosen;
  const [window, setWindow] = useState(WINDOW_SHAPES.square);
  const [choosingMode, setChoosingMode] = useState(false);

  const camera = useCamera(service);
  const results = useScanResults({ service, workflow, mode, currentPlace });
  const goesOn = useAutoNext({ service, kiosk, paused: !inFront || workflow.covered, results });
  const press = useTriggerPress(results);
  const many = useManyCodes({ service, workflow, mode, camera, results });
  const entry = useTextEntry(camera, results);

  const mayRead = inFront && workflow.ready && !choosingMode && !entry.draft && !many.busy;
  const handsFree = captureType === 'camera' && isHandsFree(mode);

  function record(read) {
    press.end();
    if (many.busy) many.close();
    return results.record(read);
  }

  const reader = useLiveReader({
    aim: { service, mode, view: camera.view, window },
    camera,
    isArmed: () => mayRead && (handsFree || press.busy) && results.isIdle(),
    onRead: record,
    onProblem: results.report,
  });
  const tags = useTagReader({
    free: mayRead && results.isIdle(),
    goesOn: service.autoNext && !kiosk,
    onRead: record,
    onProblem: results.report,
  });

  function choose(change) {
    press.end();
    tags.stop();
    results.clear();
    setChosen({ ...chosen, ...change });
    setChoosingMode(false);
  }

  /** What the big button starts, by `means`. Hands-free modes have none. */
  const triggers = {
    batch: many,
    selecting: many,
    triggering: press,
    ocr: entry.printed,
    keyboard: entry.typed,
    nfc: tags,
  };
  const means = captureType === 'camera' ? mode : captureType;

  return {
    service,
    workflow,
    kiosk,
    inFront,
    mode,
    captureType,
    means,
    usesCamera: captureType === 'camera' || captureType === 'ocr',
    choose,
    choosingMode,
    setChoosingMode,
    window,
    setWindow,
    camera,
    reader,
    trigger: triggers[means],
    many,
    entry,
    tags,
    record,
    results,
    goesOn,
  };
}

/** Nobody stands by a kiosk to press a trigger or close a list. */
function kioskChoice({ defaultMode }) {
  return { mode: isHandsFree(defaultMode) ? defaultMode : 'single', captureType: 'camera' };
}
