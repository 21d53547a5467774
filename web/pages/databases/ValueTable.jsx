import { Group, SegmentedControl, Table, Text, TextInput } from '@mantine/core';
import {
  cellOf,
  columnLabel,
  STATUS_FILTERS,
  useValueSearch,
} from '@scanstead/client/admin/values.js';
import { listWords, databaseWords as words } from '@scanstead/client/admin/words.js';
import { valueText } from '@scanstead/client/valueText.js';
import { formatCount } from '@scanstead/core/text.js';
import { IoSearchOutline } from 'react-icons/io5';
import { DataTable } from '../../components/DataTable.jsx';
import { MoreButton } from '../../components/MoreButton.jsx';
import { ResultTag } from '../../components/ResultTag.jsx';
import { OpeningRow, RowLink } from '../../components/RowLink.jsx';
import { EmptyState, Loaded } from '../../components/States.jsx';

export function ValueTable({ database: { id, columnNames }, onOpen }) {
  const { query, search, setSearch, status, setStatus } = useValueSearch(id);

  function list({ items, total }) {
    if (items.length === 0) return <EmptyState icon={IoSearchOutline} {...listWords.noMatches} />;
    return (
      <>
        <DataTable label="Values" headings={valueHeadings(columnNames)}>
          {items.map((row) => (
            <OpeningRow key={row.value} onOpen={() => onOpen(row)}>
              <Table.Td>
                <RowLink code>{valueText(row.value)}</RowLink>
              </Table.Td>
              <CellsAfterValue row={row} columnNames={columnNames} />
            </OpeningRow>
          ))}
        </DataTable>
        <Text size="sm" c="dimmed" ta="center">
          Showing {formatCount(items.length)} of {formatCount(total)}
        </Text>
        <MoreButton query={query} />
      </>
    );
  }

  return (
    <>
      <Group gap="xs">
        <TextInput
          type="search"
          flex="1 1 240px"
          aria-label={words.search}
          placeholder={words.search}
          leftSection={<IoSearchOutline />}
          value={search}
          onChange={({ target }) => setSearch(target.value)}
        />
        <SegmentedControl
          aria-label="Show"
          data={STATUS_FILTERS}
          value={status}
          onChange={setStatus}
        />
      </Group>
      <Loaded query={query}>{list}</Loaded>
    </>
  );
}

export function valueHeadings(columnNames) {
  return ['Value', 'Response', 'Status', ...columnNames.map(columnLabel)];
}

export function CellsAfterValue({ row, columnNames }) {
  return (
    <>
      <Cell>{row.response}</Cell>
      <Table.Td>
        <ResultTag result={row.status} />
      </Table.Td>
      {columnNames.map((name) => (
        <Cell key={name}>{cellOf(row, name)}</Cell>
      ))}
    </>
  );
}

export function Cell(text) {
  return (
    <Table.Td>
      <Text size="sm" maw={240} truncate {...text} />
    </Table.Td>
  );
}
