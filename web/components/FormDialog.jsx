import { Button, Group, Stack } from '@mantine/core';
import { useState } from 'react';
import { Banner } from './Banner.jsx';
import { Dialog } from './Dialog.jsx';
import { DiscardDialog } from './DiscardGuard.jsx';
import { Fields } from './Fields.jsx';
import { Form } from './Form.jsx';

/**
 * A form's `fields` in a dialog, with `children` below, and a `footer` that stays in view above the
 * buttons. Closing it with changes asks first.
 */
export function FormDialog({ title, form, submitLabel = 'Save', tone, onClose, footer, children }) {
  const [isAsking, setIsAsking] = useState(false);
  const close = () => (form.isDirty ? setIsAsking(true) : onClose());

  return (
    <>
      <Dialog title={title} onClose={close} size={520}>
        <Form form={form}>
          <Fields control={form.control} fields={form.fields ?? []} />
          {children}
          <Stack className="dialog-footer">
            {footer}
            <Banner message={form.failure} />
            <Group justify="flex-end" gap="xs">
              <Button variant="default" onClick={close}>
                Cancel
              </Button>
              <Button type="submit" color={tone} loading={form.isSubmitting}>
                {submitLabel}
              </Button>
            </Group>
          </Stack>
        </Form>
      </Dialog>
      {isAsking ? <DiscardDialog onConfirm={onClose} onCancel={() => setIsAsking(false)} /> : null}
    </>
  );
}
