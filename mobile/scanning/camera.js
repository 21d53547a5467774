import { namedSymbologies } from '@scanstead/core/barcodes/rules.js';
import { createStore } from 'zustand/vanilla';
import { strings } from '../locales/index.js';
import { reportError } from '../state/reportError.js';
import { cropFor } from './boxes.js';

const { problems } = strings.scan;

/**
 * The camera in a `Viewfinder`, and what can be done with its stills. Its `store` holds the size of
 * the `view`, and the `status` that the device's Camera last gave.
 */
export function createCamera(phone, view) {
  const { cutStill, stillDecoder, textReader } = phone.device;
  const store = createStore(() => ({ view, status: {} }));
  let lastReported = null;

  /** Reports what went wrong in `work`, and fails with a message for the operator. */
  async function orFailWith(message, work) {
    try {
      return await work();
    } catch (cause) {
      // A still is taken every second for some services, so a lasting fault is reported only once.
      if (cause.message !== lastReported) reportError(phone, cause);
      lastReported = cause.message;
      throw new Error(message, { cause });
    }
  }

  return {
    store,
    setView: (size) => store.setState({ view: size }),
    setStatus: (status) => store.setState({ status }),

    /** A picture, with the `crop` that shows the view or an `area` in its middle. */
    takeStill(area) {
      const { status, view: size } = store.getState();
      return orFailWith(problems.capture, async () => {
        const picture = await status.takeStill();
        return { ...picture, crop: cropFor(area ?? size, size, picture) };
      });
    },

    readCodes({ base64, crop }, service, options) {
      const symbologies = namedSymbologies(service);
      return orFailWith(problems.decoder, () =>
        stillDecoder.readCodes({ base64 }, { crop, symbologies, ...options }),
      );
    },

    /** The text reader's page is short of memory, so it gets only the crop. */
    readText({ uri, crop }) {
      return orFailWith(problems.decoder, async () =>
        textReader.readText(await cutStill(uri, crop)),
      );
    },
  };
}

/** Selects from a camera's store. */
export function isRunning({ status }) {
  return Boolean(status.takeStill);
}
