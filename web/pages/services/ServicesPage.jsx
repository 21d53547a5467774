import { Button, Group, Table } from '@mantine/core';
import { serviceKind, useServices } from '@scanstead/client/admin/services.js';
import { serviceWords as words } from '@scanstead/client/admin/words/services.js';
import { IoAdd, IoArchive, IoCheckmarkCircle, IoScanOutline } from 'react-icons/io5';
import { Link, useNavigate } from 'react-router';
import { DataTable } from '../../components/DataTable.jsx';
import { Page } from '../../components/Page.jsx';
import { OpeningRow, RowLink } from '../../components/RowLink.jsx';
import { EmptyState, Loaded } from '../../components/States.jsx';
import { Tag } from '../../components/Tag.jsx';
import { ServiceIcon } from './ServiceIcon.jsx';

export function ServicesPage() {
  return (
    <Page
      title={words.title}
      description={words.summary}
      actions={
        <Button component={Link} to="/services/new" leftSection={<IoAdd size={18} />}>
          {words.create}
        </Button>
      }
    >
      <Loaded query={useServices()}>{(services) => <Services services={services} />}</Loaded>
    </Page>
  );
}

function Services({ services }) {
  const navigate = useNavigate();
  if (services.length === 0) return <EmptyState icon={IoScanOutline} {...words.empty} />;
  return (
    <DataTable label={words.title} headings={['Service', 'Kind', 'Questions', 'Status']}>
      {services.map((service) => (
        <OpeningRow key={service.id} onOpen={() => navigate(`/services/${service.id}`)}>
          <Table.Td>
            <Group gap="sm" wrap="nowrap">
              <ServiceIcon use={service.use} archived={service.archived} />
              <RowLink>{service.name}</RowLink>
            </Group>
          </Table.Td>
          <Table.Td>{serviceKind(service)}</Table.Td>
          <Table.Td>{service.questions.length}</Table.Td>
          <Table.Td>
            {service.archived ? (
              <Tag icon={IoArchive} label={words.archived} />
            ) : (
              <Tag tone="good" icon={IoCheckmarkCircle} label="Active" />
            )}
          </Table.Td>
        </OpeningRow>
      ))}
    </DataTable>
  );
}
