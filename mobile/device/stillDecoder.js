import { MAX_CODES_PER_BATCH } from '@scanstead/core/limits.js';
import { spellRead } from '@scanstead/core/reads.js';
import { askPage } from './decoderLink.js';

export const stillDecoder = {
  /**
   * Reads every code in a picture. `crop` and each code's `box` are in fractions of the whole
   * picture. `onProgress` gets all codes so far after each pass, and later passes only add to them.
   * `quick` runs the first pass alone, and `signal` ends the search early.
   *
   * @returns {Promise<{ codes: object[], tooMany: boolean, width: number, height: number }>}
   */
  async readCodes({ base64 }, { crop, symbologies, quick, thumbnails, onProgress, signal } = {}) {
    const byValue = new Map();

    function addCodes({ codes, width, height }) {
      for (const { content, ...place } of codes) {
        const read = spellRead(content, symbologies);
        if (!byValue.has(read.value)) byValue.set(read.value, { ...read, ...place });
      }
      const tooMany = byValue.size > MAX_CODES_PER_BATCH;
      return { codes: [...byValue.values()].slice(0, MAX_CODES_PER_BATCH), tooMany, width, height };
    }

    function onUpdate(update) {
      const found = addCodes(update);
      onProgress?.({ ...found, progress: update.progress });
    }

    const input = { base64, crop, quick, thumbnails };
    return addCodes(await askPage('readCodes', input, { onUpdate, signal }));
  },
};
