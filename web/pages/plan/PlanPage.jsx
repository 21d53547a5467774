import { Button, SimpleGrid, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useRead } from '@scanstead/client/admin/calls.js';
import { usePlanOrderForm } from '@scanstead/client/admin/plan.js';
import { PLAN_LABELS } from '@scanstead/client/labels.js';
import { momentText } from '@scanstead/client/scanFacts.js';
import { FREE_SCANS_PER_MONTH } from '@scanstead/core/quota.js';
import { IoCheckmarkCircle } from 'react-icons/io5';
import { Banner } from '../../components/Banner.jsx';
import { FormDialog } from '../../components/FormDialog.jsx';
import { Page, Section } from '../../components/Page.jsx';
import { Loaded } from '../../components/States.jsx';
import { Tag } from '../../components/Tag.jsx';
import { Usage } from '../../components/Usage.jsx';

const YOURS = <Tag tone="good" icon={IoCheckmarkCircle} label="Your plan" />;

export function PlanPage() {
  return (
    <Page title="Plan" description="Usage starts again on the 1st of each month (UTC)">
      <Loaded query={useRead('/account')}>{(account) => <Plans account={account} />}</Loaded>
    </Page>
  );
}

function Plans({ account }) {
  const isFree = account.organisation.plan === 'free';
  return (
    <>
      <Usage organisation={account.organisation} />
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <Section title={PLAN_LABELS.free} actions={isFree && YOURS}>
          <Text size="sm">
            {FREE_SCANS_PER_MONTH} scans a month, with every feature. Past the limit, phones refuse
            new scans. Those already made offline are kept and marked.
          </Text>
        </Section>
        <Section title={PLAN_LABELS.paid} actions={!isFree && YOURS}>
          <Text size="sm">No limit on scans. It is paid by invoice.</Text>
          {isFree ? <Ordering account={account} /> : null}
        </Section>
      </SimpleGrid>
    </>
  );
}

function Ordering({ account }) {
  const [isOrdering, { open, close }] = useDisclosure();
  return (
    <Loaded query={useRead('/plan-orders')}>
      {({ orders: [latest], isMailed }) => (
        <>
          {latest ? (
            <Banner
              tone="good"
              message={`Ordered on ${momentText(latest.orderedAt, account.organisation.timeZone)}. The invoice will go to ${latest.email}.`}
            />
          ) : null}
          {latest && !isMailed ? (
            <Banner
              tone="caution"
              message="The order is stored, but this server mails no orders. Tell whoever runs it."
            />
          ) : null}
          <Button variant={latest ? 'default' : 'filled'} onClick={open}>
            {latest ? 'Send other billing details' : 'Order the paid plan'}
          </Button>
          {isOrdering ? <OrderDialog account={account} onClose={close} /> : null}
        </>
      )}
    </Loaded>
  );
}

function OrderDialog({ account, onClose }) {
  return (
    <FormDialog
      title="Order the paid plan"
      form={usePlanOrderForm(account, onClose)}
      submitLabel="Place order"
      onClose={onClose}
    />
  );
}
