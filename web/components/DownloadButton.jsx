import { Button, Menu } from '@mantine/core';
import { useApi } from '@scanstead/client/ApiContext.js';
import { useMutation } from '@tanstack/react-query';
import { IoChevronDown, IoDownloadOutline } from 'react-icons/io5';
import { showFailure } from './notices.js';
import { saveDownload } from './saveFile.js';

/**
 * Offers a table as XLSX, and as CSV in its menu. `requestFor(format)` gives that download's
 * `{ path, params, fileName }`.
 */
export function DownloadButton({ requestFor, label = 'Download', disabled }) {
  const api = useApi();
  const saving = useMutation({
    mutationFn: (format) => saveDownload(api, requestFor(format)),
    onError: showFailure,
  });

  return (
    <Button.Group>
      <Button
        variant="default"
        leftSection={<IoDownloadOutline aria-hidden />}
        disabled={disabled}
        loading={saving.isPending}
        onClick={() => saving.mutate('xlsx')}
      >
        {label} XLSX
      </Button>
      <Menu position="bottom-end">
        <Menu.Target>
          <Button
            variant="default"
            px="sm"
            aria-label="Other formats"
            disabled={disabled || saving.isPending}
          >
            <IoChevronDown aria-hidden />
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item onClick={() => saving.mutate('csv')}>{label} CSV</Menu.Item>
        </Menu.Dropdown>
      </Menu>
    </Button.Group>
  );
}
