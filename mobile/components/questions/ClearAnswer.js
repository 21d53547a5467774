import { strings } from '../../locales/index.js';
import { Button } from '../Button.js';

/** Takes back the answer to an optional question. */
export function ClearAnswer({ question, answer, onChange }) {
  if (question.required || !(answer.value || answer.mediaPath)) return null;
  return <Button kind="link" label={strings.questions.clear} onPress={() => onChange({})} />;
}
