import { Box, Button, Group } from '@mantine/core';
import { failureOf } from '@scanstead/client/admin/fields.js';
import { Banner } from '../../components/Banner.jsx';
import { DiscardGuard } from '../../components/DiscardGuard.jsx';
import { Form } from '../../components/Form.jsx';

/** A page-long form whose button stays in view. */
export function ServiceForm({ form, submitLabel, children }) {
  return (
    <Form form={form} maw={760}>
      {children}
      <Group pos="sticky" bottom={0} py="sm" bg="var(--ground)" style={{ zIndex: 2 }}>
        <Box flex={1}>
          <Banner message={failureOf(form)} />
        </Box>
        <Button type="submit" loading={form.isSubmitting}>
          {submitLabel}
        </Button>
      </Group>
      <DiscardGuard when={form.isDirty} />
    </Form>
  );
}
