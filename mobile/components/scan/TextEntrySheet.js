import { passesRules } from '@scanstead/core/rules.js';
import { useState } from 'react';
import { strings } from '../../locales/index.js';
import { Button } from '../Button.js';
import { Sheet } from '../Sheet.js';
import { TextField } from '../TextField.js';

const words = strings.scan.entry;

/** The confirm-or-edit step for printed text, and the field for a code typed by hand. */
export function TextEntrySheet({ service, entry, onRead }) {
  const { text: firstText, captureType } = entry.draft;
  const { title, label, hint } = words[captureType];
  const [text, setText] = useState(firstText);
  const [error, setError] = useState(null);

  function submit() {
    const read = entry.readOf(text);
    if (!read.value) setError(words.empty);
    else if (!passesRules(service, read)) setError(strings.scan.objections.filtered);
    else {
      entry.close();
      onRead(read);
    }
  }

  return (
    <Sheet
      title={title}
      onClose={entry.close}
      footer={<Button label={words.submit} onPress={submit} />}
    >
      <TextField
        code
        autoFocus={!firstText}
        label={label}
        hint={hint}
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
