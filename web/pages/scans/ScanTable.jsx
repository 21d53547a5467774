import { Group, Table, Text } from '@mantine/core';
import { useServices } from '@scanstead/client/admin/services.js';
import { momentText, notableMarksOf, responseText } from '@scanstead/client/scanFacts.js';
import { shortened } from '@scanstead/client/shortened.js';
import { valueSummary } from '@scanstead/client/valueText.js';
import { IoFlag } from 'react-icons/io5';
import { DataTable } from '../../components/DataTable.jsx';
import { ResultTag } from '../../components/ResultTag.jsx';
import { OpeningRow, RowLink } from '../../components/RowLink.jsx';
import { Tag } from '../../components/Tag.jsx';
import { useSession } from '../../session/useSession.js';

export function ScanTable({ scans, onOpen }) {
  const { timeZone } = useSession().organisation;
  const services = useServices().data;
  return (
    <DataTable
      label="Scans"
      headings={['Value', 'Result', 'Service and user', 'Time']}
      minWidth={760}
    >
      {scans.map((scan) => (
        <OpeningRow key={scan.id} onOpen={() => onOpen(scan.id)}>
          <Table.Td>
            <RowLink code>{valueSummary(scan.value)}</RowLink>
            <Text size="xs" c="dimmed" maw={{ base: 180, md: 320 }} className="wrapping">
              {[responseText(scan), scan.reason, scan.warning]
                .filter(Boolean)
                .map(shortened)
                .join(' · ')}
            </Text>
          </Table.Td>
          <Table.Td>
            <Group gap={4}>
              <ResultTag {...scan} />
              {notableMarksOf(scan).map(({ id, tone, label }) => (
                <Tag key={id} tone={tone} icon={IoFlag} label={label} />
              ))}
            </Group>
          </Table.Td>
          <Table.Td>
            <Text size="sm" maw={200} className="wrapping">
              {services?.find(({ id }) => id === scan.serviceId)?.name}
            </Text>
            <Text size="xs" c="dimmed" maw={200} className="wrapping">
              {scan.username}
            </Text>
          </Table.Td>
          <Table.Td style={{ whiteSpace: 'nowrap' }}>
            {momentText(scan.scannedAt, timeZone)}
          </Table.Td>
        </OpeningRow>
      ))}
    </DataTable>
  );
}
