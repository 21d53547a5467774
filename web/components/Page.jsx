import { Anchor, Box, Card, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { IoChevronBack } from 'react-icons/io5';
import { Link } from 'react-router';
import { useBrand } from '../session/useSession.js';

/** The frame of every page. `back` is `{ to, label }`, and `actions` stand beside the title. */
export function Page({ title, description, back, actions, children }) {
  useDocumentTitle(`${title} · ${useBrand().name}`);
  return (
    <Stack gap="lg">
      <Box>
        {back ? (
          <Anchor
            component={Link}
            to={back.to}
            size="sm"
            fw={600}
            aria-label={`Back to ${back.label}`}
          >
            <Group component="span" display="inline-flex" gap={2} mb={4}>
              <IoChevronBack aria-hidden /> {back.label}
            </Group>
          </Anchor>
        ) : null}
        <Heading order={1} title={title} description={description} actions={actions} />
      </Box>
      {children}
    </Stack>
  );
}

/** A titled card within a page. */
export function Section({ title, description, actions, children }) {
  return (
    <Card component="section" aria-label={title}>
      <Stack>
        <Heading order={2} title={title} description={description} actions={actions} />
        {children}
      </Stack>
    </Card>
  );
}

function Heading({ order, title, description, actions }) {
  return (
    <Group justify="space-between" align="flex-start">
      <Box flex="1 1 240px" miw={0}>
        <Title order={order}>{title}</Title>
        {description ? (
          <Text size="sm" c="dimmed" mt={2}>
            {description}
          </Text>
        ) : null}
      </Box>
      {actions ? <Group gap="xs">{actions}</Group> : null}
    </Group>
  );
}
