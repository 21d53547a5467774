export const answerParts = {};
