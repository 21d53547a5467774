import { Card, Text } from '@mantine/core';

/** One headline number in a card. */
export function Figure({ label, value, tone, children }) {
  return (
    <Card role="group" aria-label={label}>
      <Text size="sm" fw={600} c="dimmed">
        {label}
      </Text>
      <Text fz={28} fw={700} lh={1.3} c={tone ?? undefined}>
        {value}
      </Text>
      {children}
    </Card>
  );
}
