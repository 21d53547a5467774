import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useScans } from '@scanstead/client/admin/scans.js';
import { useActiveServices } from '@scanstead/client/admin/services.js';
import { exportWords, listWords } from '@scanstead/client/admin/words.js';
import { useState } from 'react';
import { IoAdd, IoBarcodeOutline, IoDownloadOutline, IoSearchOutline } from 'react-icons/io5';
import { useSearchParams } from 'react-router';
import { MoreButton } from '../../components/MoreButton.jsx';
import { Page } from '../../components/Page.jsx';
import { EmptyState, Loaded } from '../../components/States.jsx';
import { ExportDialog, MissedScanDialog } from './ScanDialogs.jsx';
import { ScanDrawer } from './ScanDrawer.jsx';
import { ScanFilters } from './ScanFilters.jsx';
import { ScanTable } from './ScanTable.jsx';

const FILTER_NAMES = ['q', 'serviceId', 'userId', 'result', 'flag', 'from', 'to'];

/** A link may set any filter, open a scan with `scan`, or start a missed scan with `missed`. */
export function ScansPage() {
  const [link] = useSearchParams();
  const [filters, setFilters] = useState(() =>
    Object.fromEntries(FILTER_NAMES.map((name) => [name, link.get(name) ?? ''])),
  );
  const [openId, setOpenId] = useState(link.get('scan'));
  const [isAdding, adding] = useDisclosure(link.has('missed'));
  const [isExporting, exporting] = useDisclosure();
  const services = useActiveServices().data;
  const query = useScans(filters);

  function list({ items }) {
    if (items.length > 0) return <ScanTable scans={items} onOpen={setOpenId} />;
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
      <Button
        variant="default"
        leftSection={<IoAdd size={18} />}
        disabled={!services?.length}
        onClick={adding.open}
      >
        Add a missed scan
      </Button>
      <Button leftSection={<IoDownloadOutline size={18} />} onClick={exporting.open}>
        {exportWords.title}
      </Button>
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
      <ScanFilters filters={filters} onChange={(change) => setFilters({ ...filters, ...change })} />
      <Loaded query={query}>{list}</Loaded>
      <MoreButton query={query} />
      {openId ? <ScanDrawer id={openId} onClose={() => setOpenId(null)} /> : null}
      {isExporting ? <ExportDialog filters={filters} onClose={exporting.close} /> : null}
      {isAdding && services ? (
        <MissedScanDialog
          services={services}
          serviceId={filters.serviceId}
          onAdded={setOpenId}
          onClose={adding.close}
        />
      ) : null}
    </Page>
  );
}
