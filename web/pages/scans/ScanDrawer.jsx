import { Button, SimpleGrid, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useScan } from '@scanstead/client/admin/scans.js';
import { SideDialog } from '../../components/Dialog.jsx';
import { Loaded } from '../../components/States.jsx';
import { EraseButton } from './EraseButton.jsx';
import { ScanDetail } from './ScanDetail.jsx';
import { VoidDialog } from './ScanDialogs.jsx';

/** `onOpen(id)` shows another scan in this one's place. */
export function ScanDrawer({ id, onOpen, onClose }) {
  const [isVoiding, voiding] = useDisclosure();
  return (
    <SideDialog title="Scan" size={520} onClose={onClose}>
      <Loaded query={useScan(id)}>
        {(scan) => (
          <Stack key={scan.id}>
            <ScanDetail scan={scan} onOpen={onOpen} />
            <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs">
              {scan.erased ? null : <EraseButton value={scan.code} />}
              {scan.voided ? null : (
                <Button variant="light" color="bad" onClick={voiding.open}>
                  Void this scan
                </Button>
              )}
            </SimpleGrid>
            {isVoiding ? <VoidDialog scan={scan} onClose={voiding.close} /> : null}
          </Stack>
        )}
      </Loaded>
    </SideDialog>
  );
}
