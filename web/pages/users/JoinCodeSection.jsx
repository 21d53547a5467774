import { Box, Button, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import {
  describeJoinCode,
  useJoinCodeForm,
  useJoinCodes,
  useWithdrawal,
} from '@scanstead/client/admin/joinCodes.js';
import { joinCodeWords as words } from '@scanstead/client/admin/words/users.js';
import { drawQrCode } from '@scanstead/client/qrCode.js';
import { IoQrCodeOutline } from 'react-icons/io5';
import { Dialog } from '../../components/Dialog.jsx';
import { FormDialog } from '../../components/FormDialog.jsx';
import { GuardedButton } from '../../components/GuardedButton.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Section } from '../../components/Page.jsx';
import { Loaded } from '../../components/States.jsx';
import { useSession } from '../../session/useSession.js';

export function JoinCodeSection({ users }) {
  const { timeZone } = useSession().organisation;
  const { query, opened, open, openNew, close } = useJoinCodes();
  const [isMaking, making] = useDisclosure();

  function onMade(joinCode) {
    making.close();
    openNew(joinCode);
  }

  const make = (
    <Button variant="default" leftSection={<IoQrCodeOutline aria-hidden />} onClick={making.open}>
      {words.make}
    </Button>
  );
  const rowOf = (joinCode) => (
    <ListRow key={joinCode.id} {...describeJoinCode(joinCode, timeZone)}>
      <Button variant="default" onClick={() => open(joinCode)}>
        Open
      </Button>
    </ListRow>
  );
  return (
    <Section title={words.title} description={words.explanation} actions={make}>
      <Loaded query={query}>{(joinCodes) => joinCodes.map(rowOf)}</Loaded>
      {isMaking ? <NewCodeDialog users={users} onMade={onMade} onClose={making.close} /> : null}
      {opened ? <CodeDialog joinCode={opened} timeZone={timeZone} onClose={close} /> : null}
    </Section>
  );
}

function NewCodeDialog({ users, onMade, onClose }) {
  const form = useJoinCodeForm(users, onMade);
  return <FormDialog title={words.make} form={form} submitLabel={words.show} onClose={onClose} />;
}

function CodeDialog({ joinCode, timeZone, onClose }) {
  const { title, facts } = describeJoinCode(joinCode, timeZone);
  return (
    <Dialog title={title} size={480} onClose={onClose}>
      <Stack>
        {joinCode.code ? <QrCode text={joinCode.code} /> : null}
        <Text fw={600}>{facts}</Text>
        <Text size="sm" c="dimmed">
          {joinCode.code ? words.howTo : words.notShownAgain}
        </Text>
        <Group justify="space-between">
          <GuardedButton {...words.withdraw} change={useWithdrawal(joinCode)} />
          <Button onClick={onClose}>Done</Button>
        </Group>
      </Stack>
    </Dialog>
  );
}

/** Black on white in dark mode too, which every camera reads. */
function QrCode({ text }) {
  const { path, size } = drawQrCode(text);
  return (
    <Box
      component="svg"
      role="img"
      aria-label={words.picture}
      viewBox={`0 0 ${size} ${size}`}
      mah="55dvh"
      bg="white"
      bdrs="md"
    >
      <path d={path} fill="black" shapeRendering="crispEdges" />
    </Box>
  );
}
