export const accountParts = {};
