import { isStillAccepted } from '@scanstead/core/verdict/results.js';
import { ScrollView, StyleSheet, View } from 'react-native';
import { corners, heights, spacing } from '../../constants/metrics.js';
import { verdictColours } from '../../constants/overCamera.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { useScanService, useScanSession, useScanState } from '../../contexts/ScanSessionContext.js';
import { useStored } from '../../hooks/useStored.js';
import { strings } from '../../locales/index.js';
import { needsChoice, offersRecordAnyway, verdictOf } from '../../scanning/outcomeFacts.js';
import { clearResult } from '../../scanning/session/card.js';
import {
  recordOutcomeAnyway,
  retryOutcome,
  undoOutcome,
} from '../../scanning/session/corrections.js';
import { PHASE } from '../../scanning/session/state.js';
import { findScans } from '../../storage/scans.js';
import { Button, IconButton } from '../Button.js';
import { Card } from '../Card.js';
import { Icon } from '../Icon.js';
import { Tappable } from '../Tappable.js';
import { FullSizeText, Text } from '../Text.js';
import { UseCaseCardBody } from '../useCases/UseCaseCardBody.js';
import { RefusalDetails, ScanDetails } from './ResultDetails.js';

const words = strings.scan;

/** An outcome, and what can be done about it. A kiosk's visitor can change nothing. */
export function ResultCard({ outcome: asDecided }) {
  const session = useScanSession();
  const service = useScanService();
  const phase = useScanState((state) => state.phase);
  const outcome = useAsStored(asDecided);
  const { scan, canRetry } = outcome;
  const { kiosk } = service;
  const busy = phase === PHASE.checking;
  const close = () => clearResult(session);
  const mayUndo = !kiosk && scan && isStillAccepted(scan);

  return (
    <Card style={styles.card}>
      <Headline
        verdict={verdictOf(outcome)}
        isFresh={phase !== PHASE.ready}
        onUndo={mayUndo ? () => undoOutcome(session, outcome) : null}
        onClose={kiosk ? null : close}
      />
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.body}>
        <FullSizeText>
          {scan ? (
            <ScanDetails service={service} scan={scan}>
              <UseCaseCardBody key={scan.id} service={service} scan={scan} />
            </ScanDetails>
          ) : (
            <RefusalDetails read={outcome.read} refusal={outcome.refusal} />
          )}
        </FullSizeText>
      </ScrollView>
      {!kiosk && offersRecordAnyway(service, outcome) ? (
        <Choice
          label={words.recordAnyway}
          busy={busy}
          onPress={() => recordOutcomeAnyway(session, outcome)}
          onSkip={close}
        />
      ) : null}
      {canRetry ? (
        <Choice
          label={strings.common.retry}
          busy={busy}
          onPress={() => retryOutcome(session, asDecided)}
          onSkip={needsChoice(service, outcome) ? close : null}
        />
      ) : null}
    </Card>
  );
}

/** The outcome with its scan as it is stored now, since answers or the server's word may follow. */
function useAsStored(outcome) {
  const id = outcome.scan?.id;
  const { data } = useStored(['card', id], ({ db }) => findScans(db, id ? [id] : []));
  const stored = data?.find((scan) => scan.id === id);
  return stored ? { ...outcome, scan: stored } : outcome;
}

/** It fades once the camera has re-armed, so that an old green cannot let the next person in. */
function Headline({ verdict: { word, tone, icon }, isFresh, onUndo, onClose }) {
  const { tint, ink } = usePalette()[tone];
  const { fill, onFill: color } = isFresh ? verdictColours[tone] : { fill: tint, onFill: ink };
  return (
    <View style={[styles.headline, { backgroundColor: fill }]}>
      <Icon name={icon} size={30} color={color} />
      <Text
        inBar
        kind="tabTitle"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.wide, { color }]}
      >
        {word}
      </Text>
      <View style={styles.headlineButtons}>
        {onUndo ? (
          <Tappable onPress={onUndo} style={[styles.undo, { borderColor: color }]}>
            <Text inBar kind="strong" style={{ color }}>
              {words.undo}
            </Text>
          </Tappable>
        ) : null}
        {onClose ? (
          <IconButton icon="close" label={words.closeResult} color={color} onPress={onClose} />
        ) : null}
      </View>
    </View>
  );
}

function Choice({ onSkip, ...button }) {
  return (
    <View style={styles.choice}>
      {onSkip ? (
        <Button
          kind="secondary"
          label={words.skip}
          disabled={button.busy}
          onPress={onSkip}
          style={styles.skip}
        />
      ) : null}
      <Button {...button} style={styles.wide} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: 0, gap: 0, overflow: 'hidden' },
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: heights.twoLineRow,
    paddingLeft: spacing.gutter,
    paddingRight: 4,
  },
  headlineButtons: { flexDirection: 'row', alignItems: 'center' },
  wide: { flex: 1 },
  undo: {
    minHeight: heights.touch,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: corners.input,
    borderWidth: 1,
  },
  body: { gap: 6, paddingHorizontal: spacing.inCard, paddingVertical: 14 },
  choice: {
    flexDirection: 'row',
    gap: spacing.gap,
    padding: spacing.betweenSections,
    paddingTop: 0,
  },
  skip: { minWidth: 96 },
});
