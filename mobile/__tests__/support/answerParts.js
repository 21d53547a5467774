export function answerParts() {
  return {};
}
