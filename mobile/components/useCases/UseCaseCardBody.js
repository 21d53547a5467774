import { cardFor } from '@scanstead/core/useCases/cards.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';
import { lineOfScan } from '@scanstead/core/useCases/runLines.js';
import { isStillAccepted } from '@scanstead/core/verdict/results.js';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { heights, spacing } from '../../constants/metrics.js';
import { useTimeZone } from '../../contexts/PhoneContext.js';
import { useScanSession } from '../../contexts/ScanSessionContext.js';
import { useOpenRun, useRunContents } from '../../hooks/useCases/useUseCaseControls.js';
import { strings } from '../../locales/index.js';
import { openSheet } from '../../scanning/session/sheets.js';
import { Button } from '../Button.js';
import { CardFacts } from '../scan/CardFacts.js';
import { Text } from '../Text.js';

const words = strings.useCases;

/** What the service's use case shows on a result card: the name, what to do, some facts, and its buttons. */
export function UseCaseCardBody({ service, scan }) {
  const session = useScanSession();
  const run = useOpenRun();
  const contents = useRunContents();
  const timeZone = useTimeZone();
  const card = cardFor(service, scan, { timeZone, lines: contents?.lines });
  const buttons = service.kiosk ? [] : buttonsFor(service, scan, { session, run, contents });
  return (
    <>
      {card ? <Facts card={card} scan={scan} /> : null}
      {buttons.length > 0 ? (
        <View style={styles.buttons}>
          {buttons.map((button) => (
            <Button key={button.label} kind="secondary" style={styles.button} {...button} />
          ))}
        </View>
      ) : null}
    </>
  );
}

function Facts({ card: { title, headline, facts }, scan }) {
  const isSaidAlready = [scan.value, scan.reason].includes(title);
  return (
    <View style={styles.facts}>
      <View style={styles.headings}>
        {isSaidAlready ? null : (
          <Text kind="heading" numberOfLines={5} style={styles.shrinks}>
            {title}
          </Text>
        )}
        {headline ? (
          <Text kind="heading" tone={scan.warning ? 'warning' : 'good'} style={styles.shrinks}>
            {headline}
          </Text>
        ) : null}
      </View>
      <CardFacts facts={facts} />
    </View>
  );
}

function buttonsFor(service, scan, { session, run, contents }) {
  const useCase = findUseCase(service);
  const open = (pathname, params) =>
    router.navigate({ pathname, params: { serviceId: service.id, ...params } });
  const buttons = [];

  // A listed item that was refused, as for its multiple, can be given another quantity too.
  if (
    useCase?.run?.hasQuantities &&
    scan.runId === run?.id &&
    (isStillAccepted(scan) || scan.response)
  ) {
    const line = lineOfScan(contents?.lines ?? [], scan) ?? {
      code: scan.code,
      name: scan.response,
      units: 0,
    };
    buttons.push({
      icon: 'keypad-outline',
      label: words.run.changeQuantity,
      onPress: () => openSheet(session, { kind: 'line', line }),
    });
  }
  if (!isStillAccepted(scan)) return buttons;

  // An edit would mark the scan as answered, and its other questions would never be asked.
  if (!scan.unanswered && service.questions.some(({ id }) => useCase?.editable?.includes(id))) {
    buttons.push({
      icon: 'create-outline',
      label: words.editContact,
      onPress: () => open('/contact', { scanId: scan.id }),
    });
  }
  const onRequest = service.questions
    .filter(({ askAt }) => askAt === 'request')
    .map(({ id }) => id);
  if (onRequest.length > 0) {
    const isAnswered = scan.answers.some(({ questionId }) => onRequest.includes(questionId));
    buttons.push({
      icon: isAnswered ? 'checkmark-circle' : 'flag-outline',
      label: isAnswered ? words.editReport : (useCase?.requestLabel ?? words.addDetails),
      onPress: () => open('/questions', { scanIds: scan.id, askAt: 'request' }),
    });
  }
  return buttons;
}

const styles = StyleSheet.create({
  facts: { gap: 4 },
  headings: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
    rowGap: 2,
  },
  shrinks: { flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: spacing.gap, marginTop: 2 },
  button: { flex: 1, minHeight: heights.touch },
});
