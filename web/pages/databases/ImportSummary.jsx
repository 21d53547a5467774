import { SimpleGrid, Stack, Table, Text, Title } from '@mantine/core';
import { importWords as words } from '@scanstead/client/admin/words/imports.js';
import { valueText } from '@scanstead/client/valueText.js';
import { DataTable } from '../../components/DataTable.jsx';
import { Figure } from '../../components/Figure.jsx';
import { Tag } from '../../components/Tag.jsx';
import { Cell, CellsAfterValue, valueHeadings } from './ValueTable.jsx';

/** An import's figures and its skipped rows, with `children` between them. */
export function ImportSummary({ figures, skipped, children }) {
  return (
    <>
      <SimpleGrid cols={{ base: 2, sm: 4 }} spacing="xs">
        {figures.map((figure) => (
          <Figure key={figure.label} {...figure} />
        ))}
      </SimpleGrid>
      {children}
      {skipped.length > 0 ? (
        <Stack gap={4}>
          <Title order={3}>{words.skipped}</Title>
          {skipped.map(({ lines, reason }) => (
            <Text key={reason} size="sm">
              <b>{lines}:</b> {reason}
            </Text>
          ))}
        </Stack>
      ) : null}
    </>
  );
}

export function FileSample({ columns }) {
  return (
    <>
      <Title order={3}>{words.file}</Title>
      <DataTable
        label={words.file}
        headings={columns.map(({ heading }) => heading)}
        verticalSpacing={6}
      >
        {columns[0].cells.map((_, row) => (
          <Table.Tr key={row}>
            {columns.map(({ heading, cells }) => (
              <Cell key={heading}>{cells[row]}</Cell>
            ))}
          </Table.Tr>
        ))}
      </DataTable>
    </>
  );
}

export function StoredSample({ sample, columnNames }) {
  if (sample.length === 0) return null;
  return (
    <>
      <Title order={3}>{words.sample}</Title>
      <DataTable
        label={words.sample}
        headings={['Change', ...valueHeadings(columnNames)]}
        verticalSpacing={6}
      >
        {sample.map((row) => (
          <Table.Tr key={row.value}>
            <Table.Td>
              <Tag {...words.changes[row.change]} />
            </Table.Td>
            <Cell ff="monospace">{valueText(row.value)}</Cell>
            <CellsAfterValue row={row} columnNames={columnNames} />
          </Table.Tr>
        ))}
      </DataTable>
    </>
  );
}
