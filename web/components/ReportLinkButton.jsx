import { Button, Code, Divider, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import {
  linkPeriodOptions,
  useNewReportLink,
  useReportLinks,
} from '@scanstead/client/admin/reportLinks.js';
import { useState } from 'react';
import { IoLinkOutline } from 'react-icons/io5';
import { Banner } from './Banner.jsx';
import { Copyable } from './Copyable.jsx';
import { Dialog } from './Dialog.jsx';
import { SelectField } from './Form.jsx';
import { ReportLinkList } from './ReportLinkList.jsx';
import { Loaded } from './States.jsx';

/** Makes a link to the table that the `report` shows, and lists the service's links. */
export function ReportLinkButton({ service, report }) {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button
        variant="default"
        leftSection={<IoLinkOutline aria-hidden />}
        disabled={!report}
        onClick={open}
      >
        Link
      </Button>
      {isOpen ? <LinkDialog service={service} report={report} onClose={close} /> : null}
    </>
  );
}

function LinkDialog({ service, report, onClose }) {
  const making = useNewReportLink();
  const { title } = report.views.find(({ id }) => id === report.view);

  function contents(allLinks) {
    const links = allLinks.filter(({ serviceId }) => serviceId === service.id);
    const hasNewLink = links.some(({ id }) => id === making.data?.id);
    return (
      <>
        {hasNewLink ? (
          <NewLink url={making.data.url} />
        ) : (
          <LinkForm service={service} report={report} making={making} />
        )}
        {links.length > 0 ? <Divider label="Links in use" labelPosition="left" /> : null}
        <ReportLinkList links={links} />
      </>
    );
  }
  return (
    <Dialog title={`Link a spreadsheet to ${title}`} size={600} onClose={onClose}>
      <Stack>
        <Loaded query={useReportLinks()}>{contents}</Loaded>
      </Stack>
    </Dialog>
  );
}

function LinkForm({ service, report, making }) {
  const [days, setDays] = useState(null);
  const make = () => making.mutate({ serviceId: service.id, view: report.view, days });
  return (
    <>
      <Text size="sm">
        Google Sheets and Excel can keep this table up to date from a link. Anyone who has the link
        can read what the table&rsquo;s download holds, without signing in, until you revoke it.
      </Text>
      <Group gap="xs" align="flex-end">
        <SelectField
          flex={1}
          label="Days"
          options={linkPeriodOptions(service, report.today)}
          value={days}
          onChange={setDays}
        />
        <Button loading={making.isPending} onClick={make}>
          Make a link
        </Button>
      </Group>
      <Banner message={making.error?.message} />
    </>
  );
}

function NewLink({ url }) {
  return (
    <>
      <Banner tone="warning" message="Copy this link now. It is not shown again." />
      <Copyable text={url} title="Link" copy="Copy the link" />
      <Text size="sm">
        In Google Sheets, type <Code>=IMPORTDATA(&quot;the link&quot;)</Code>. In Excel, choose
        Data, then From Web.
      </Text>
    </>
  );
}
