import { MAX_VALUE_LENGTH } from '@scanstead/core/common/limits.js';
import { Platform } from 'react-native';
import { strings } from '../../locales/index.js';
import { ChipRow } from '../ChipRow.js';
import { AS_TYPED, TextField } from '../TextField.js';

const words = strings.questions;
const MOST_SUGGESTIONS = 20;
/** The decimal pad has no minus sign. */
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function TextAnswer(props) {
  const { question, answer, onChange } = props;
  const typed = answer.value.trim().toLowerCase();
  const options = (question.suggestions ?? [])
    .filter((suggestion) => suggestion.toLowerCase().includes(typed))
    .slice(0, MOST_SUGGESTIONS)
    .map((suggestion) => ({ value: suggestion, label: suggestion }));
  const isProse = !question.validateRegex && !question.suggestions;

  return (
    <>
      <TextField {...fieldProps(props)} {...(!isProse && AS_TYPED)} label={words.yourAnswer} />
      {options.length > 0 ? (
        <ChipRow options={options} value={answer.value} onChange={(value) => onChange({ value })} />
      ) : null}
    </>
  );
}

export function NumberAnswer(props) {
  const { min, max } = props.question;
  const keypad = min !== null && min >= 0 ? 'decimal-pad' : SIGNED_KEYPAD;
  return <TextField {...fieldProps(props)} label={words.range(min, max)} keyboardType={keypad} />;
}

function fieldProps({ question, answer, problem, onChange, onEnter }) {
  return {
    'aria-label': question.prompt,
    autoFocus: true,
    value: answer.value,
    error: problem,
    maxLength: MAX_VALUE_LENGTH,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onChangeText: (value) => onChange({ value }),
    onSubmitEditing: onEnter,
  };
}
