export const fileParts = {};
