import { Anchor, Button, SimpleGrid, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useRead } from '@scanstead/client/admin/calls.js';
import { usePlanOffer, usePlanOrderForm } from '@scanstead/client/admin/plan.js';
import { PLAN_LABELS } from '@scanstead/client/labels.js';
import { momentText } from '@scanstead/client/scanFacts.js';
import { FREE_SCANS_PER_MONTH } from '@scanstead/core/intake/quota.js';
import { accountSchema } from '@scanstead/core/schemas/auth.js';
import { webAddressSchema } from '@scanstead/core/schemas/common.js';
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
      <Loaded query={useRead('/account', { schema: accountSchema })}>
        {(account) => <Plans account={account} />}
      </Loaded>
    </Page>
  );
}

function Plans({ account }) {
  const isFree = account.organisation.plan === 'free';
  const offer = usePlanOffer();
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
          {isFree ? (
            <Loaded query={offer}>
              {(loaded) => <Ordering account={account} offer={loaded} />}
            </Loaded>
          ) : null}
        </Section>
      </SimpleGrid>
    </>
  );
}

function Ordering({ account, offer }) {
  const [isOrdering, { open, close }] = useDisclosure();
  const order = offer.orders.find(({ isOpen }) => isOpen);
  return (
    <>
      <Offer {...offer} />
      {order ? (
        <Banner
          tone="good"
          message={`Ordered on ${momentText(order.orderedAt, account.organisation.timeZone)}. The invoice will go to ${order.email}.`}
        />
      ) : null}
      {order && !offer.isMailed ? (
        <Banner
          tone="warning"
          message="The order is stored, but this server mails no orders. Tell whoever runs it."
        />
      ) : null}
      <Button variant={order ? 'default' : 'filled'} onClick={open}>
        {order ? 'Send other billing details' : 'Order the paid plan'}
      </Button>
      {isOrdering ? (
        <OrderDialog account={account} offer={offer} order={order} onClose={close} />
      ) : null}
    </>
  );
}

function Offer({ price, terms }) {
  const isLink = webAddressSchema.safeParse(terms).success;
  return (
    <div>
      <Text fw={600}>{price || 'No price is set here. Ask whoever runs this server for it.'}</Text>
      <Text size="sm" c="dimmed">
        {isLink ? (
          <Anchor href={terms} target="_blank" rel="noreferrer" inherit>
            Read the terms
          </Anchor>
        ) : (
          terms
        )}
      </Text>
    </div>
  );
}

function OrderDialog({ account, offer, order, onClose }) {
  return (
    <FormDialog
      title="Order the paid plan"
      form={usePlanOrderForm(account, order, onClose)}
      submitLabel="Place order"
      footer={<Offer {...offer} />}
      onClose={onClose}
    />
  );
}
