import { Button } from '@mantine/core';
import { hasUsableDays } from '@scanstead/client/admin/days.js';
import { useScans } from '@scanstead/client/admin/scans.js';
import { useActiveServices } from '@scanstead/client/admin/services.js';
import { exportWords } from '@scanstead/client/admin/words/exports.js';
import { listWords } from '@scanstead/client/admin/words/lists.js';
import { exportFileName } from '@scanstead/core/schemas/export.js';
import { IoAdd, IoBarcodeOutline, IoSearchOutline } from 'react-icons/io5';
import { DownloadButton } from '../../components/DownloadButton.jsx';
import { MoreButton } from '../../components/MoreButton.jsx';
import { Page } from '../../components/Page.jsx';
import { EmptyState, Loaded } from '../../components/States.jsx';
import { useAddressState } from '../../components/useAddressState.js';
import { EraseButton } from './EraseButton.jsx';
import { MissedScanDialog } from './ScanDialogs.jsx';
import { ScanDrawer } from './ScanDrawer.jsx';
import { ScanFilters } from './ScanFilters.jsx';
import { ScanTable } from './ScanTable.jsx';

const FILTER_NAMES = ['q', 'serviceId', 'userId', 'result', 'flag', 'from', 'to'];

/** The address holds the filters, the open `scan`, and `missed` while one is being added. */
export function ScansPage() {
  const [{ scan: openId, missed, ...filters }, change] = useAddressState([
    ...FILTER_NAMES,
    'scan',
    'missed',
  ]);
  const services = useActiveServices().data;
  const query = useScans(filters);
  const open = (scan) => change({ scan });

  function exportRequest(format) {
    const params = { ...filters, q: filters.q.trim(), format };
    return { path: '/export', params, fileName: exportFileName(params) };
  }

  function list({ items }) {
    if (items.length > 0) return <ScanTable scans={items} onOpen={open} />;
    if (Object.values(filters).some(Boolean)) {
      return <EmptyState icon={IoSearchOutline} {...listWords.noMatches} />;
    }
    return (
      <EmptyState
        icon={IoBarcodeOutline}
        title="No scans yet"
        message="Sign in to the phone app and scan a code. It shows here at once."
      />
    );
  }

  const actions = (
    <>
      <EraseButton />
      <Button
        variant="default"
        leftSection={<IoAdd size={18} />}
        disabled={!services?.length}
        onClick={() => change({ missed: 'true' })}
      >
        Add a missed scan
      </Button>
      <DownloadButton
        label={exportWords.title}
        requestFor={exportRequest}
        disabled={!hasUsableDays(filters)}
      />
    </>
  );
  return (
    <Page
      title="Scans"
      description={
        filters.q
          ? 'Clear the search to see new scans as they arrive'
          : 'New scans show here as they arrive'
      }
      actions={actions}
    >
      <ScanFilters filters={filters} onChange={change} />
      {hasUsableDays(filters) ? (
        <>
          <Loaded query={query}>{list}</Loaded>
          <MoreButton query={query} />
        </>
      ) : null}
      {openId ? (
        <ScanDrawer id={openId} onOpen={open} onClose={() => change({ scan: '' })} />
      ) : null}
      {missed && services ? (
        <MissedScanDialog
          services={services}
          serviceId={filters.serviceId}
          onAdded={({ id }) => change({ scan: id, missed: '' })}
          onClose={() => change({ missed: '' })}
        />
      ) : null}
    </Page>
  );
}
