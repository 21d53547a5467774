import { Anchor, Code, Group, Image, Table, Text, Title } from '@mantine/core';
import { useServices } from '@scanstead/client/admin/services.js';
import { detailOf, SECTION_TITLES } from '@scanstead/client/scanDetail.js';
import { describeAnswers, placeText } from '@scanstead/client/scanFacts.js';
import { valueText } from '@scanstead/client/valueText.js';
import { useState } from 'react';
import { Banner } from '../../components/Banner.jsx';
import { ResultTag } from '../../components/ResultTag.jsx';
import { useSession } from '../../session/useSession.js';

export function ScanDetail({ scan, onOpen }) {
  const { timeZone } = useSession().organisation;
  const service = useServices().data?.find(({ id }) => id === scan.serviceId);
  const detail = detailOf(scan, { service, serviceName: scan.serviceName, timeZone });
  const answers = describeAnswers(scan.answers, scan).map((answer) => ({
    label: answer.prompt,
    value: shownAnswer(answer, scan.media),
  }));

  return (
    <>
      <Group gap="xs">
        <ResultTag {...scan} />
        <Text size="sm" fw={600}>
          {detail.headline}
        </Text>
      </Group>
      <Code block fz="md" mah={200} style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
        {valueText(scan.value)}
      </Code>
      {detail.response ? <Title order={2}>{detail.response}</Title> : null}
      {detail.notes.length > 0 ? (
        <Text size="sm" fw={500} c={detail.tone} style={{ whiteSpace: 'pre-line' }}>
          {detail.notes.join('\n')}
        </Text>
      ) : null}
      {detail.marks.map(({ id, tone, explanation }) => (
        <Banner key={id} tone={tone} message={explanation} />
      ))}
      {scan.conflictWith ? (
        <Anchor
          component="button"
          size="sm"
          fw={600}
          ta="left"
          onClick={() => onOpen(scan.conflictWith.id)}
        >
          Open the other entry
        </Anchor>
      ) : null}
      <Facts title={SECTION_TITLES.useCase} facts={detail.useCase} />
      <Facts title={SECTION_TITLES.gs1} facts={detail.gs1} />
      <Facts title={SECTION_TITLES.answers} facts={answers} />
      <Facts
        title={SECTION_TITLES.record}
        facts={[...detail.record, { label: SECTION_TITLES.place, value: placeText(scan) }]}
      />
    </>
  );
}

function shownAnswer({ questionId, prompt, value, mediaPath }, media) {
  if (!mediaPath) return valueText(value);
  const url = media.find((picture) => picture.questionId === questionId)?.url;
  return url ? <Picture url={url} alt={prompt} /> : 'The picture has not arrived yet.';
}

function Picture({ url, alt }) {
  // Each refresh of the scan signs the link anew, and the browser would load the picture again.
  const [firstUrl] = useState(url);
  return (
    <Anchor href={url} target="_blank" rel="noreferrer">
      <Image src={firstUrl} alt={alt} mah={240} fit="contain" radius="md" bg="white" />
    </Anchor>
  );
}

function Facts({ title, facts }) {
  const known = facts.filter(({ value }) => value);
  if (known.length === 0) return null;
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
          {known.map(({ label, value }, index) => (
            <Table.Tr key={index}>
              <Table.Th scope="row" w="36%" pr="sm" fw={400} c="dimmed">
                {label}
              </Table.Th>
              <Table.Td>{value}</Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}
