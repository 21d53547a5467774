import { REPEAT_MS } from '@scanstead/core/lookout.js';
import { spellRead } from '@scanstead/core/reads.js';
import { UNKNOWN_SYMBOLOGY } from '@scanstead/core/symbologies.js';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../contexts/PhoneContext.js';
import { strings } from '../locales/index.js';

const words = strings.scan.nfc;

/**
 * Reads a tag after `start`, whenever Scan is `free` to take one. With `goesOn` it reads tag after
 * tag, until it is stopped or a read fails.
 */
export function useTagReader({ free, goesOn, onRead, onProblem }) {
  const { nfc, now } = useDevice();
  const { data: supported } = useQuery({ queryKey: ['nfc'], queryFn: () => nfc.isSupported() });
  const [started, setStarted] = useState(false);
  const [lastTag, setLastTag] = useState(null);
  const waiting = started && free;

  const finish = useEffectEvent(({ text, problem }) => {
    setStarted(goesOn && !problem);
    if (problem) {
      onProblem(words[problem]);
      return;
    }
    setLastTag({ text, seenAt: now() });
    const isStillThere = text === lastTag?.text && now() - lastTag.seenAt < REPEAT_MS;
    if (isStillThere) return;
    onRead({ ...spellRead({ text, symbology: UNKNOWN_SYMBOLOGY }), captureType: 'nfc' });
  });

  // An ignored tag leaves Scan free, so `lastTag` is what begins the next read.
  useEffect(() => {
    if (!waiting) return undefined;
    const stop = new AbortController();
    nfc.readTag({ prompt: words.waiting.message, signal: stop.signal }).then((result) => {
      if (!stop.signal.aborted) finish(result);
    });
    return () => stop.abort();
  }, [nfc, waiting, lastTag]);

  function start() {
    setLastTag(null);
    setStarted(true);
  }

  return { supported, started, start, stop: () => setStarted(false) };
}
