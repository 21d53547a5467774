import { hasValuesToPrint, usePrintForm } from '@scanstead/client/admin/printLabels.js';
import { labelWords as words } from '@scanstead/client/admin/words/labels.js';
import { useState } from 'react';
import { useDevice } from '../../contexts/PhoneContext.js';
import { Button } from '../Button.js';
import { Text } from '../Text.js';
import { FormSheet } from './FormSheet.js';

/** `valueSearch` is what `useValueSearch` returns. */
export function PrintLabelsButton({ databaseId, valueSearch }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        icon="print-outline"
        label={words.print}
        disabled={!hasValuesToPrint(valueSearch)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <PrintSheet
          databaseId={databaseId}
          valueSearch={valueSearch}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

function PrintSheet({ databaseId, valueSearch, onClose }) {
  const form = usePrintForm(databaseId, valueSearch, useDevice().printDocument);
  return (
    <FormSheet title={words.print} form={form} submitLabel={form.submitLabel} onClose={onClose}>
      <Text kind="caption" muted>
        {form.advice}
      </Text>
    </FormSheet>
  );
}
