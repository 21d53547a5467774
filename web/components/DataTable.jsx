import { ActionIcon, Card, Group, Pagination, Table, Text } from '@mantine/core';
import { useScroller } from '@mantine/hooks';
import { formatCount } from '@scanstead/core/common/text.js';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';

const SCROLL_STEP = 480;

/** A table in a card. When it is too wide, it says so and scrolls sideways. `children` are its rows. */
export function DataTable({ label, headings, minWidth = 640, children, ...table }) {
  const { ref, ...scroller } = useScroller({ scrollAmount: SCROLL_STEP });
  return (
    <Card padding={0}>
      <ScrollCue {...scroller} />
      <Table.ScrollContainer ref={ref} minWidth={minWidth} type="native">
        <Table aria-label={label} highlightOnHover {...table}>
          <Table.Thead>
            <Table.Tr>
              {headings.map((heading, index) => (
                <Table.Th key={index}>{heading}</Table.Th>
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>{children}</Table.Tbody>
        </Table>
      </Table.ScrollContainer>
    </Card>
  );
}

/** Above the table, since its scroll bar lies below the last row, if the system shows one at all. */
function ScrollCue({ canScrollStart, canScrollEnd, scrollStart, scrollEnd }) {
  if (!canScrollStart && !canScrollEnd) return null;
  return (
    <Group justify="flex-end" gap="xs" px="sm" py={6} bg="var(--well)">
      <Text size="sm" fw={500}>
        More columns
      </Text>
      <ActionIcon
        variant="default"
        size="lg"
        aria-label="Scroll left"
        disabled={!canScrollStart}
        onClick={scrollStart}
      >
        <IoChevronBack aria-hidden />
      </ActionIcon>
      <ActionIcon
        variant="default"
        size="lg"
        aria-label="Scroll right"
        disabled={!canScrollEnd}
        onClick={scrollEnd}
      >
        <IoChevronForward aria-hidden />
      </ActionIcon>
    </Group>
  );
}

/** Pages count from 1. With one page only, nothing. */
export function Pager({ page, pageSize, total, onChange }) {
  if (total <= pageSize) return null;
  const first = (page - 1) * pageSize + 1;
  const last = Math.min(page * pageSize, total);
  return (
    <Group justify="space-between">
      <Text size="sm" c="dimmed">
        {formatCount(first)}–{formatCount(last)} of {formatCount(total)}
      </Text>
      <Pagination
        value={page}
        total={Math.ceil(total / pageSize)}
        onChange={onChange}
        getControlProps={(control) => ({ 'aria-label': `${control} page` })}
      />
    </Group>
  );
}
