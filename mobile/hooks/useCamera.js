import { cropFor } from '@scanstead/core/boxes.js';
import { namedSymbologies } from '@scanstead/core/rules.js';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDevice } from '../contexts/PhoneContext.js';
import { strings } from '../locales/index.js';

const { problems } = strings.scan;

/**
 * The state of the camera in a `Viewfinder`, and what can be done with its stills. Each of those
 * fails with a message for the operator.
 */
export function useCamera(service) {
  const { stillDecoder, textReader } = useDevice();
  const { width, height } = useWindowDimensions();
  const [view, setView] = useState({ width, height });
  const [status, setStatus] = useState({});
  const symbologies = namedSymbologies(service);

  /** A picture with the `crop` that shows an area in the middle of the view. */
  function takeStill(area) {
    return orFailWith(problems.capture, async () => {
      const picture = await status.takeStill();
      return { ...picture, crop: cropFor(area, view, picture) };
    });
  }

  function readCodes({ base64, crop }, options) {
    return orFailWith(problems.decoder, () =>
      stillDecoder.readCodes({ base64 }, { crop, symbologies, ...options }),
    );
  }

  function readText({ base64, crop }) {
    return orFailWith(problems.decoder, () => textReader.readText({ base64 }, { crop }));
  }

  return {
    view,
    symbologies,
    running: Boolean(status.takeStill),
    problem: status.problem,
    setView,
    setStatus,
    takeStill,
    readCodes,
    readText,
  };
}

async function orFailWith(message, work) {
  try {
    return await work();
  } catch (cause) {
    throw new Error(message, { cause });
  }
}
