import {
  Anchor,
  Button,
  Code,
  Drawer,
  Group,
  Image,
  Stack,
  Table,
  Text,
  Title,
} from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useScan } from '@scanstead/client/admin/scans.js';
import { useServices } from '@scanstead/client/admin/services.js';
import { CAPTURE_LABELS, MODE_LABELS } from '@scanstead/client/labels.js';
import {
  checkedText,
  describeAnswers,
  lastUseText,
  momentText,
  notableMarksOf,
  placeText,
  responseText,
} from '@scanstead/client/scanFacts.js';
import { valueText } from '@scanstead/client/valueText.js';
import { cardFor } from '@scanstead/core/cards.js';
import { describeGs1Fields } from '@scanstead/core/gs1Display.js';
import { symbologyLabel, UNKNOWN_SYMBOLOGY } from '@scanstead/core/symbologies.js';
import { Banner } from '../../components/Banner.jsx';
import { ResultTag } from '../../components/ResultTag.jsx';
import { Loaded } from '../../components/States.jsx';
import { useSession } from '../../session/useSession.js';
import { VoidDialog } from './ScanDialogs.jsx';

export function ScanDrawer({ id, onClose }) {
  const [isVoiding, voiding] = useDisclosure();
  return (
    <Drawer opened title="Scan" size={520} closeOnEscape={!isVoiding} onClose={onClose}>
      <Loaded query={useScan(id)}>
        {(scan) => (
          <Stack>
            <Detail scan={scan} />
            {scan.voided ? null : (
              <Button variant="light" color="bad" onClick={voiding.open}>
                Void this scan
              </Button>
            )}
            {isVoiding ? <VoidDialog scan={scan} onClose={voiding.close} /> : null}
          </Stack>
        )}
      </Loaded>
    </Drawer>
  );
}

function Detail({ scan }) {
  const { timeZone } = useSession().organisation;
  const service = useServices().data?.find(({ id }) => id === scan.serviceId);
  const card = service && cardFor(service, scan, { timeZone, lines: [] });
  return (
    <>
      <Group gap="xs">
        <ResultTag result={scan.result} warning={scan.warning} />
        <Text size="sm" fw={600}>
          {card?.headline}
        </Text>
      </Group>
      <Code block fz="md" mah={200} style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
        {valueText(scan.value)}
      </Code>
      <Banner tone="caution" message={scan.warning} />
      {notableMarksOf(scan).map(({ id, tone, explanation }) => (
        <Banner key={id} tone={tone} message={explanation} />
      ))}
      <Facts
        title="Verdict"
        rows={[
          ...verdictOf(scan, timeZone),
          ...(card?.facts ?? []).map(({ label, value }) => [label, value]),
        ]}
      />
      <Facts
        title="GS1 fields"
        rows={describeGs1Fields(scan.gs1, scan.scannedAt).map(({ label, text }) => [label, text])}
      />
      <Facts
        title="Answers"
        rows={describeAnswers(scan.answers, scan).map((answer) => [
          answer.prompt,
          shownAnswer(answer, scan.media),
        ])}
      />
      <Facts title="Capture" rows={captureOf(scan, timeZone)} />
    </>
  );
}

function verdictOf(scan, timeZone) {
  return [
    ['Response', responseText(scan)],
    ['Reason', scan.reason],
    ['Earlier use', lastUseText(scan, timeZone)],
    ['Check', checkedText(scan)],
  ];
}

function captureOf(scan, timeZone) {
  return [
    ['Service', scan.serviceName],
    ['Run', scan.runName],
    ['Scanned by', scan.username],
    ['Station', scan.station],
    ['Time', momentText(scan.scannedAt, timeZone)],
    ['Received', momentText(scan.receivedAt, timeZone)],
    ['Voided', scan.voided && momentText(scan.voided.at, timeZone)],
    ['Location', placeText(scan)],
    ['Read with', CAPTURE_LABELS[scan.captureType]],
    ['Mode', scan.captureType === 'camera' && MODE_LABELS[scan.mode]],
    ['Barcode type', scan.symbology !== UNKNOWN_SYMBOLOGY && symbologyLabel(scan.symbology)],
    ['Note', scan.note],
  ];
}

function shownAnswer({ questionId, prompt, value, mediaPath }, media) {
  const url = media.find((picture) => picture.questionId === questionId)?.url;
  if (!mediaPath) return valueText(value);
  if (!url) return 'The picture has not arrived yet.';
  return (
    <Anchor href={url} target="_blank" rel="noreferrer">
      <Image src={url} alt={prompt} mah={240} fit="contain" radius="md" bg="white" />
    </Anchor>
  );
}

/** `rows` are `[label, content]`. Those without content are left out. */
function Facts({ title, rows }) {
  const filled = rows.filter(([, content]) => content);
  if (filled.length === 0) return null;
  return (
    <div>
      <Title order={3}>{title}</Title>
      <Table
        aria-label={title}
        horizontalSpacing={0}
        verticalSpacing={6}
        layout="fixed"
        style={{ overflowWrap: 'anywhere' }}
      >
        <Table.Tbody>
          {filled.map(([label, content], index) => (
            <Table.Tr key={index}>
              <Table.Th scope="row" w="36%" pr="sm" fw={400} c="dimmed">
                {label}
              </Table.Th>
              <Table.Td>{content}</Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}
