import { ActionIcon, Anchor, Box, Menu, Table, Text, VisuallyHidden } from '@mantine/core';
import { formatValue, isNumeric } from '@scanstead/client/reports/format.js';
import { IoCreateOutline, IoEllipsisHorizontal, IoFileTrayOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { DataTable, Pager } from '../../components/DataTable.jsx';
import { EmptyState } from '../../components/States.jsx';
import { Tag } from '../../components/Tag.jsx';

const ONE_LINE = { whiteSpace: 'nowrap', fontVariantNumeric: 'tabular-nums' };

export function ReportTable({ title, table, timeZone, onFilter, onCancelRun }) {
  const { columns, rows } = table;
  if (table.total === 0) {
    return (
      <EmptyState
        icon={IoFileTrayOutline}
        title="Nothing to list"
        message="Scans count here once their phones have synced. Try other days to see more."
      />
    );
  }

  const headings = [
    ...columns.map((column) => (
      <Box key={column.key} ta={alignmentOf(column)}>
        {column.label}
      </Box>
    )),
    <VisuallyHidden key="more">More</VisuallyHidden>,
  ];

  return (
    <>
      <DataTable
        label={title}
        headings={headings}
        horizontalSpacing="sm"
        className="pinned-last-column"
      >
        {rows.map((row, index) => (
          <Table.Tr key={index}>
            {columns.map((column) => (
              <Table.Td key={column.key} ta={alignmentOf(column)}>
                <Cell row={row} column={column} timeZone={timeZone} />
                {column === columns[0] ? <Correction words={row.correction} /> : null}
              </Table.Td>
            ))}
            <Table.Td w={1} py={0} px={6}>
              <LineMenu row={row} onFilter={onFilter} onCancelRun={onCancelRun} />
            </Table.Td>
          </Table.Tr>
        ))}
      </DataTable>
      <Pager {...table} onChange={(page) => onFilter({ page })} />
    </>
  );
}

function alignmentOf(column) {
  return isNumeric(column) ? 'right' : 'left';
}

function Cell({ row, column, timeZone }) {
  const value = row.cells[column.key] ?? '';
  const words = formatValue(value, column, timeZone);
  if (value === '') {
    return (
      <Text size="sm" c="dimmed" style={ONE_LINE}>
        {words}
      </Text>
    );
  }
  if (column.key === 'status') return <Tag tone={row.tone ?? 'neutral'} label={words} />;
  if (column.type === 'link') {
    return (
      <Anchor
        href={value}
        target="_blank"
        rel="noreferrer"
        size="sm"
        fw={600}
        aria-label={`Open: ${column.label}`}
      >
        Open
      </Anchor>
    );
  }
  if (column.type === 'text') {
    return (
      <Text
        size="sm"
        w="max-content"
        maw={240}
        lineClamp={3}
        title={words}
        style={{ overflowWrap: 'break-word', whiteSpace: 'pre-line' }}
      >
        {words}
      </Text>
    );
  }
  return (
    <Text size="sm" style={ONE_LINE}>
      {words}
    </Text>
  );
}

function Correction({ words }) {
  if (!words) return null;
  return (
    <Text size="xs" c="warning" fw={500} w={200} mt={2} lineClamp={6} title={words}>
      <IoCreateOutline aria-hidden /> {words}
    </Text>
  );
}

function LineMenu({ row: { code, runId, scanId }, onFilter, onCancelRun }) {
  if (!code && !runId && !scanId) return null;
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <ActionIcon variant="subtle" color="neutral" size="lg" aria-label="More about this line">
          <IoEllipsisHorizontal aria-hidden />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {scanId ? (
          <Menu.Item component={Link} to={`/scans?scan=${scanId}`}>
            Open the scan
          </Menu.Item>
        ) : null}
        {code ? (
          <Menu.Item onClick={() => onFilter({ code, view: 'log' })}>
            History of this code
          </Menu.Item>
        ) : null}
        {runId ? <Menu.Item onClick={() => onFilter({ runId })}>Only this run</Menu.Item> : null}
        {runId ? (
          <Menu.Item color="bad" onClick={() => onCancelRun(runId)}>
            Cancel this run
          </Menu.Item>
        ) : null}
      </Menu.Dropdown>
    </Menu>
  );
}
