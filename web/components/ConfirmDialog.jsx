import { Button, Group, Stack, Text } from '@mantine/core';
import { Banner } from './Banner.jsx';
import { Dialog } from './Dialog.jsx';

/** Guards something that cannot be undone. */
export function ConfirmDialog({ visible = true, cancelLabel = 'Cancel', ...props }) {
  const { title, message, confirmLabel, busy, failure, onConfirm, onCancel } = props;
  return (
    <Dialog opened={visible} title={title} onClose={onCancel} centered>
      <Stack>
        <Text size="sm" c="dimmed">
          {message}
        </Text>
        <Banner message={failure} />
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={onCancel} data-autofocus>
            {cancelLabel}
          </Button>
          <Button color="bad" loading={busy} onClick={() => onConfirm()}>
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
