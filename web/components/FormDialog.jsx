import { Button, Group, Modal, Stack } from '@mantine/core';
import { useState } from 'react';
import { Banner } from './Banner.jsx';
import { DiscardDialog } from './DiscardGuard.jsx';
import { Fields } from './Fields.jsx';
import { Form } from './Form.jsx';

/** A form's `fields` in a dialog, with `children` below. Closing it with changes asks first. */
export function FormDialog({ title, form, submitLabel = 'Save', tone, onClose, children }) {
  const [isAsking, setIsAsking] = useState(false);
  const close = () => (form.isDirty ? setIsAsking(true) : onClose());

  return (
    <>
      <Modal opened title={title} onClose={close} closeOnEscape={!isAsking} size={520}>
        <Form form={form}>
          <Fields control={form.control} fields={form.fields ?? []} />
          {children}
          <Stack className="dialog-footer">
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
      </Modal>
      {isAsking ? <DiscardDialog onConfirm={onClose} onCancel={() => setIsAsking(false)} /> : null}
    </>
  );
}
