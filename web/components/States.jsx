import { Box, Button, Center, Loader, Stack, Text, Title } from '@mantine/core';
import { listWords } from '@scanstead/client/admin/words/lists.js';
import { IoAlertCircleOutline, IoCloudOfflineOutline } from 'react-icons/io5';
import { Banner } from './Banner.jsx';

/** Stands where there is nothing to list. `action` is the button for the next step. */
export function EmptyState({ icon: Icon, title, message, action }) {
  return (
    <Stack align="center" gap={6} py={64} px="md" ta="center">
      <Icon size={48} color="var(--mantine-color-dimmed)" aria-hidden />
      <Title order={2} mt={6}>
        {title}
      </Title>
      <Text c="dimmed" size="sm" maw={400}>
        {message}
      </Text>
      {action ? <Box mt="sm">{action}</Box> : null}
    </Stack>
  );
}

export function LoadingState() {
  return (
    <Center py={96} role="status" aria-label="Loading">
      <Loader />
    </Center>
  );
}

/** Shows a TanStack query's loading or failed state, and `children(data)` once there is data. */
export function Loaded({ query: { data, error, isRefetchError, refetch }, children }) {
  if (data !== undefined) {
    return (
      <>
        <Banner tone="warning" message={isRefetchError && listWords.outOfDate(error)} />
        {children(data)}
      </>
    );
  }
  if (!error) return <LoadingState />;
  return (
    <EmptyState
      icon={error.kind === 'unavailable' ? IoCloudOfflineOutline : IoAlertCircleOutline}
      title="Could not load this"
      message={error.message}
      action={<Button onClick={() => refetch()}>Try again</Button>}
    />
  );
}
