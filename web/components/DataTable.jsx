import { Card, Group, Pagination, Table, Text } from '@mantine/core';
import { formatCount } from '@scanstead/core/text.js';

/** A table in a card, which scrolls sideways on a narrow screen. `children` are its rows. */
export function DataTable({ label, headings, minWidth = 640, children, ...table }) {
  return (
    <Card padding={0}>
      <Table.ScrollContainer minWidth={minWidth} type="native">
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
