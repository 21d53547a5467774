import { Group, SegmentedControl, Table, Text, TextInput } from '@mantine/core';
import { STATUS_FILTERS, useValueSearch } from '@scanstead/client/admin/rows.js';
import { databaseWords as words } from '@scanstead/client/admin/words/databases.js';
import { listWords } from '@scanstead/client/admin/words/lists.js';
import { columnLabel } from '@scanstead/client/columnLabel.js';
import { shortened } from '@scanstead/client/shortened.js';
import { valueText } from '@scanstead/client/valueText.js';
import { cellOf } from '@scanstead/core/cells/readCell.js';
import { formatCount } from '@scanstead/core/common/text.js';
import { IoSearchOutline } from 'react-icons/io5';
import { DataTable } from '../../components/DataTable.jsx';
import { MoreButton } from '../../components/MoreButton.jsx';
import { ResultTag } from '../../components/ResultTag.jsx';
import { OpeningRow, RowLink } from '../../components/RowLink.jsx';
import { EmptyState, Loaded } from '../../components/States.jsx';
import { PrintLabelsButton } from './PrintLabelsButton.jsx';

/** `children` are further controls beside the search. */
export function ValueTable({ database: { id, columnNames }, onOpen, children }) {
  const valueSearch = useValueSearch(id);
  const { query, search, setSearch, status, setStatus } = valueSearch;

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
        <PrintLabelsButton databaseId={id} valueSearch={valueSearch} />
        {children}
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
        <Group gap="xs" wrap="nowrap">
          <ResultTag result={row.status} />
          <Text size="sm" c="dimmed" maw={180} truncate>
            {row.reason}
          </Text>
        </Group>
      </Table.Td>
      {columnNames.map((name) => (
        <Cell key={name}>{cellOf(row, name)}</Cell>
      ))}
    </>
  );
}

export function Cell({ children = '', ...text }) {
  return (
    <Table.Td>
      <Text size="sm" className="wrapping" maw={280} {...text}>
        {shortened(children)}
      </Text>
    </Table.Td>
  );
}
