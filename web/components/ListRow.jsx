import { Box, Group, Text } from '@mantine/core';

/** A title above a line of facts, with `children` at the end. */
export function ListRow({ title, facts, children }) {
  return (
    <Group gap="sm" role="group" aria-label={title}>
      <Box flex="1 1 220px" style={{ overflowWrap: 'anywhere' }}>
        <Text size="sm" fw={600}>
          {title}
        </Text>
        <Text size="xs" c="dimmed">
          {facts}
        </Text>
      </Box>
      {children}
    </Group>
  );
}
