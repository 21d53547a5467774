import {
  Button,
  FileButton,
  Group,
  Modal,
  Progress,
  ScrollArea,
  SimpleGrid,
  Stack,
  Table,
  Text,
  Title,
} from '@mantine/core';
import { useCsvImport } from '@scanstead/client/admin/csvImport.js';
import { importWords as words } from '@scanstead/client/admin/words.js';
import { valueText } from '@scanstead/client/valueText.js';
import { useRef } from 'react';
import { Banner } from '../../components/Banner.jsx';
import { DataTable } from '../../components/DataTable.jsx';
import { Figure } from '../../components/Figure.jsx';
import { Tag } from '../../components/Tag.jsx';
import { ColumnGuide } from './ColumnGuide.jsx';
import { Cell, CellsAfterValue, valueHeadings } from './ValueTable.jsx';

export function ImportDialog({ databaseId, columns, onClose }) {
  const { choose, confirm, fileName, progress, failure, summary, isDone } =
    useCsvImport(databaseId);
  const forgetFile = useRef(null);

  function pick(file) {
    choose(file && { name: file.name, size: file.size, body: file });
    // Otherwise the same file, once corrected, could not be chosen again.
    forgetFile.current();
  }

  return (
    <Modal
      opened
      size={820}
      title={fileName ?? words.title}
      closeOnClickOutside={false}
      onClose={onClose}
    >
      <Stack>
        <Banner message={failure} />
        {isDone ? <Banner tone="good" message={summary.outcome} /> : null}
        {summary ? (
          <Summary {...summary} />
        ) : (
          <>
            <Text size="sm" c="dimmed">
              {words.intro}
            </Text>
            <ColumnGuide columns={columns} />
          </>
        )}
        <Group justify="flex-end" gap="xs" pos="sticky" bottom={0} py="xs" bg="var(--card)">
          {progress ? (
            <Stack gap={4} flex="1 1 200px">
              <Text size="sm" role="status">
                {progress.label}
              </Text>
              <Progress aria-label={progress.label} value={100 * progress.share} animated />
            </Stack>
          ) : null}
          <FileButton accept=".csv,.tsv,.txt,text/csv" resetRef={forgetFile} onChange={pick}>
            {(picker) => (
              <Button
                {...picker}
                variant={summary ? 'default' : 'filled'}
                disabled={Boolean(progress)}
              >
                {fileName ? words.chooseAnother : words.choose}
              </Button>
            )}
          </FileButton>
          {summary && !isDone ? (
            <Button disabled={!summary.hasChanges} loading={Boolean(progress)} onClick={confirm}>
              {summary.confirmLabel}
            </Button>
          ) : null}
          {isDone ? <Button onClick={onClose}>Done</Button> : null}
        </Group>
      </Stack>
    </Modal>
  );
}

function Summary({ figures, skipped, moreSkipped, sample, columnNames }) {
  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="xs">
        {figures.map((figure) => (
          <Figure key={figure.label} {...figure} />
        ))}
      </SimpleGrid>
      {skipped.length > 0 ? (
        <>
          <Title order={3}>{words.skipped}</Title>
          <ScrollArea.Autosize mah={180} type="auto">
            {skipped.map(({ line, reason }) => (
              <Text key={line} size="sm" mb={4}>
                <b>{words.line(line)}:</b> {reason}
              </Text>
            ))}
            <Text size="sm" c="dimmed">
              {moreSkipped}
            </Text>
          </ScrollArea.Autosize>
        </>
      ) : null}
      {sample.length > 0 ? (
        <>
          <Title order={3}>{words.sample}</Title>
          <DataTable label={words.sample} headings={['Change', ...valueHeadings(columnNames)]}>
            {sample.map((row) => (
              <Table.Tr key={row.line}>
                <Table.Td>
                  <Tag {...words.changes[row.change]} />
                </Table.Td>
                <Cell ff="monospace">{valueText(row.value)}</Cell>
                <CellsAfterValue row={row} columnNames={columnNames} />
              </Table.Tr>
            ))}
          </DataTable>
        </>
      ) : null}
    </>
  );
}
