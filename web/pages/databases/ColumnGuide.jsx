import { Button, Table } from '@mantine/core';
import { templateFile } from '@scanstead/client/admin/databases.js';
import { databaseWords as words } from '@scanstead/client/admin/words/databases.js';
import { IoDownloadOutline } from 'react-icons/io5';
import { Section } from '../../components/Page.jsx';
import { saveFile } from '../../components/saveFile.js';

/** Explains a database's columns, and offers a CSV file that has them. */
export function ColumnGuide({ columns, note }) {
  const { text, fileName } = templateFile(columns);
  return (
    <Section
      title={words.columns}
      description={note}
      actions={
        <Button
          variant="light"
          leftSection={<IoDownloadOutline size={18} />}
          onClick={() => saveFile(text, fileName)}
        >
          {words.template}
        </Button>
      }
    >
      <Table horizontalSpacing={0} verticalSpacing="xs">
        <Table.Tbody>
          {columns.map(({ name, help }) => (
            <Table.Tr key={name}>
              <Table.Th scope="row" ff="monospace" w={120} pr="md">
                {name}
              </Table.Th>
              <Table.Td c="dimmed">{help}</Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Section>
  );
}
