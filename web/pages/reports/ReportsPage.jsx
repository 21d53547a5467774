import { Button } from '@mantine/core';
import { useServices } from '@scanstead/client/admin/services.js';
import { IoBarChartOutline } from 'react-icons/io5';
import { Link, Navigate, useParams } from 'react-router';
import { Page } from '../../components/Page.jsx';
import { EmptyState, Loaded } from '../../components/States.jsx';
import { ServiceReport } from './ServiceReport.jsx';

export function ReportsPage() {
  const { serviceId } = useParams();
  const query = useServices();
  const services = query.data ?? [];
  const service = services.find(({ id }) => id === serviceId);
  const first = services.find(({ archived }) => !archived) ?? services[0];

  if (service) return <ServiceReport services={services} service={service} />;
  if (first && !query.isFetching) return <Navigate to={`/reports/${first.id}`} replace />;
  return (
    <Page title="Reports">
      <Loaded query={query}>{() => (first ? null : <NoServices />)}</Loaded>
    </Page>
  );
}

function NoServices() {
  return (
    <EmptyState
      icon={IoBarChartOutline}
      title="No reports yet"
      message="Each service has its own report."
      action={
        <Button component={Link} to="/services/new">
          Create a service
        </Button>
      }
    />
  );
}
