import { useNumberedCodesForm } from '@scanstead/client/admin/numberedCodes.js';
import { labelWords as words } from '@scanstead/client/admin/words/labels.js';
import { showNotice } from '../Notices.js';
import { Text } from '../Text.js';
import { FormSheet } from './FormSheet.js';

export function NumberedCodesSheet({ databaseId, onClose }) {
  const form = useNumberedCodesForm(databaseId, (reply) => {
    showNotice(words.added(reply));
    onClose();
  });
  return (
    <FormSheet title={words.addNumbered} form={form} submitLabel={words.addCodes} onClose={onClose}>
      {form.preview ? <Text aria-live="polite">{form.preview}</Text> : null}
    </FormSheet>
  );
}
