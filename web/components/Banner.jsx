import { Alert, Group, Text } from '@mantine/core';
import { IoAlertCircle, IoCheckmarkCircle, IoInformationCircle, IoWarning } from 'react-icons/io5';

const ICONS = { good: IoCheckmarkCircle, warning: IoWarning, bad: IoAlertCircle };

/** A notice that stays, with an optional `action` at its end. Without a message, nothing. */
export function Banner({ tone = 'bad', message, action }) {
  if (!message) return null;
  const Icon = ICONS[tone] ?? IoInformationCircle;
  return (
    <Alert color={tone} icon={<Icon size={20} aria-hidden />} py="sm">
      <Group justify="space-between" gap="xs">
        <Text c={tone} size="sm" fw={500} flex="1 1 200px">
          {message}
        </Text>
        {action}
      </Group>
    </Alert>
  );
}
