import { countsAsUse } from '@scanstead/core/results.js';
import { ScrollView, StyleSheet, View } from 'react-native';
import { corners, heights, spacing } from '../../constants/metrics.js';
import { verdictColours } from '../../constants/overCamera.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { usePhone } from '../../contexts/PhoneContext.js';
import { offersRecordAnyway } from '../../hooks/useAutoNext.js';
import { useStored } from '../../hooks/useStored.js';
import { strings } from '../../locales/index.js';
import { recordAnyway, undoScan } from '../../scanning/changeScans.js';
import { retryScan } from '../../scanning/saveReads.js';
import { findScans } from '../../storage/scans.js';
import { Button, IconButton } from '../Button.js';
import { Card } from '../Card.js';
import { Icon } from '../Icon.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { UseCardBody } from '../uses/UseCardBody.js';
import { verdictOf } from './outcomeFacts.js';
import { RefusalDetails, ScanDetails } from './ResultDetails.js';

const words = strings.scan;

/** The outcome in `results`, and what can be done about it. A kiosk's visitor can change nothing. */
export function ResultCard({ service, workflow, kiosk, results }) {
  const phone = usePhone();
  const outcome = useAsStored(results.outcome);
  const { scan, canRetry } = outcome;
  const busy = results.savesUnderWay > 0;
  const changeScan = (changing) => results.change(changing.then((changed) => ({ scan: changed })));
  const mayUndo = !kiosk && scan && countsAsUse(scan);

  return (
    <Card style={styles.card}>
      <Headline
        verdict={verdictOf(outcome)}
        isFresh={results.holding}
        onUndo={mayUndo ? () => changeScan(undoScan(phone, scan.id)) : null}
        onClose={kiosk ? null : results.clear}
      />
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.body}>
        {scan ? (
          <ScanDetails service={service} scan={scan}>
            <UseCardBody key={scan.id} service={service} scan={scan} workflow={workflow} />
          </ScanDetails>
        ) : (
          <RefusalDetails read={outcome.read} refusal={outcome.refusal} />
        )}
      </ScrollView>
      {!kiosk && offersRecordAnyway(service, outcome) ? (
        <Choice
          label={words.recordAnyway}
          busy={busy}
          onPress={() => changeScan(recordAnyway(phone, service, scan.id))}
          onSkip={results.clear}
        />
      ) : null}
      {canRetry ? (
        <Choice
          label={strings.common.retry}
          busy={busy}
          onPress={() => results.change(retryScan(phone, service, results.outcome))}
          onSkip={results.clear}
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
      <Button
        kind="secondary"
        label={words.skip}
        disabled={button.busy}
        onPress={onSkip}
        style={styles.skip}
      />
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
