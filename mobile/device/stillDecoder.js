import { spellRead } from '@scanstead/core/barcodes/reads.js';
import { MAX_CODES_PER_BATCH } from '@scanstead/core/common/limits.js';
import { codesLink } from './decoderLink.js';

export const stillDecoder = {
  /**
   * Reads every code in a picture. `crop` and each code's `box` are in fractions of the whole
   * picture. `onProgress` gets all codes so far after each step, and later steps only add to them.
   * `signal` ends the search early. `unread` has the boxes of codes that were found and not read.
   *
   * @returns `{ codes, unread, tooMany, width, height }`
   */
  async readCodes({ base64 }, { crop, symbologies, thumbnails, onProgress, signal } = {}) {
    const byValue = new Map();

    function addCodes({ codes, ...rest }) {
      for (const { content, ...place } of codes) {
        const read = spellRead(content, symbologies);
        if (!byValue.has(read.value)) byValue.set(read.value, { ...read, ...place });
      }
      const tooMany = byValue.size > MAX_CODES_PER_BATCH;
      return { codes: [...byValue.values()].slice(0, MAX_CODES_PER_BATCH), tooMany, ...rest };
    }

    function onUpdate(update) {
      const found = addCodes(update);
      onProgress?.(found);
    }

    const input = { base64, crop, thumbnails };
    return addCodes(await codesLink.askPage('readCodes', input, { onUpdate, signal }));
  },
};
