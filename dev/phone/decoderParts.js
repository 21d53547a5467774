export const decoderParts = {};
