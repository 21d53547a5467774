export const captureParts = {};
