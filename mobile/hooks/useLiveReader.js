import { needsStills } from '@scanstead/core/symbologies.js';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useDevice } from '../contexts/PhoneContext.js';
import { createLiveReader } from '../scanning/liveReader.js';

/** How often a still is taken for a service with types that the live camera cannot read. */
const STILL_PACE_MS = 1_000;

/** A live reader that follows `{ aim, camera, isArmed, onRead, onProblem }` and the camera's state. */
export function useLiveReader(setting, { secondary = false } = {}) {
  const device = useDevice();
  const [reader] = useState(() => createLiveReader(device, { secondary }));
  const { running, symbologies } = setting.camera;
  const isPaced = running && needsStills(symbologies);

  useLayoutEffect(() => reader.follow(setting));

  useEffect(() => (running ? reader.start() : undefined), [reader, running]);

  useEffect(() => {
    if (!isPaced) return undefined;
    const pace = setInterval(reader.lookAtStill, STILL_PACE_MS);
    return () => clearInterval(pace);
  }, [reader, isPaced]);

  return reader;
}
