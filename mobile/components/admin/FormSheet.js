import { failureOf } from '@scanstead/client/admin/fields.js';
import { useState } from 'react';
import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { ConfirmDialog } from '../ConfirmDialog.js';
import { Sheet } from '../Sheet.js';
import { Fields } from './Fields.js';

/** A form's `fields` in a sheet, with `children` below. Closing it with changes asks first. */
export function FormSheet({ title, form, submitLabel = strings.common.save, onClose, children }) {
  const [isAsking, setIsAsking] = useState(false);
  const footer = (
    <>
      <Banner message={failureOf(form)} />
      <Button label={submitLabel} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <>
      <Sheet
        title={title}
        footer={footer}
        onClose={() => (form.isDirty ? setIsAsking(true) : onClose())}
      >
        <Fields control={form.control} fields={form.fields} />
        {children}
      </Sheet>
      <ConfirmDialog
        visible={isAsking}
        {...strings.common.discardChanges}
        onConfirm={onClose}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
