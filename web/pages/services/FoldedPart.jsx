import { Box, Card, Group, Stack, Text, UnstyledButton } from '@mantine/core';
import { useFold } from '@scanstead/client/admin/serviceParts.js';
import { IoChevronDown, IoChevronUp } from 'react-icons/io5';

/** A card that shows only its title and summary until it is unfolded. */
export function FoldedPart({ title, summary, hasError, children }) {
  const { isOpen, toggle } = useFold(hasError);
  const Chevron = isOpen ? IoChevronUp : IoChevronDown;
  return (
    <Card component="section" p={0}>
      <UnstyledButton
        px="lg"
        py="sm"
        aria-expanded={isOpen}
        onClick={toggle}
        style={{ outlineOffset: -4, borderRadius: 'inherit' }}
      >
        <Group wrap="nowrap">
          <Box flex={1} miw={0}>
            <Text fw={600}>{title}</Text>
            <Text size="sm" c="dimmed" truncate>
              {summary}
            </Text>
          </Box>
          <Chevron size={18} aria-hidden />
        </Group>
      </UnstyledButton>
      {isOpen ? (
        <Stack px="lg" pb="lg">
          {children}
        </Stack>
      ) : null}
    </Card>
  );
}
