import { passesRules } from '@scanstead/core/barcodes/rules.js';
import { useState } from 'react';
import { useScanService, useScanSession } from '../../contexts/ScanSessionContext.js';
import { useStored } from '../../hooks/useStored.js';
import { strings } from '../../locales/index.js';
import { scanRead } from '../../scanning/session/scanRead.js';
import { readOfText, rowsToOffer } from '../../scanning/typedReads.js';
import { Button } from '../Button.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { Sheet } from '../Sheet.js';
import { TextField } from '../TextField.js';

const words = strings.scan.entry;

/** The confirm-or-edit step for printed text, and the field for a code typed by hand. */
export function TextEntrySheet({ firstText, captureType, onClose }) {
  const session = useScanSession();
  const service = useScanService();
  const { title, label, hint } = words[captureType];
  const [text, setText] = useState(firstText);
  const [error, setError] = useState(null);
  const { data: offered = [] } = useStored(
    ['rowsToOffer', service.id, captureType, text],
    (phone) => rowsToOffer(phone, service, text.trim(), captureType),
  );

  function edit(typed) {
    setText(typed);
    setError(null);
  }

  function scan(value) {
    const read = readOfText(value.trim(), captureType);
    if (!read.value) setError(words.empty);
    else if (!passesRules(service, read)) setError(strings.scan.skipReasons.filtered);
    else {
      onClose();
      scanRead(session, read);
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={words.submit} onPress={() => scan(text)} />}
    >
      <TextField
        code
        autoFocus={!firstText}
        label={label}
        hint={hint}
        error={error}
        value={text}
        onChangeText={edit}
        onSubmitEditing={() => scan(text)}
      />
      {offered.length > 0 ? (
        <ListSection title={words.didYouMean}>
          {offered.map(({ value, response }) => (
            <ListRow
              key={value}
              label={value}
              labelKind="code"
              description={response || null}
              onPress={() => scan(value)}
            />
          ))}
        </ListSection>
      ) : null}
    </Sheet>
  );
}
