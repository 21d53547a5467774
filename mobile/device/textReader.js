import { textLink } from './decoderLink.js';

export const textReader = {
  /**
   * Reads the printed text inside `crop`, which is in fractions of the picture.
   *
   * @returns {Promise<{ text: string, confidence: number }>} empty text when there is none
   */
  readText: ({ base64 }, { crop } = {}) => textLink.askPage('readText', { base64, crop }),
};
