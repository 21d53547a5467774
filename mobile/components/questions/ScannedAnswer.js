import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners } from '../../constants/metrics.js';
import { KioskFieldContext } from '../../hooks/kiosk/useKioskField.js';
import { strings } from '../../locales/index.js';
import { Button } from '../Button.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { CodeReader } from '../scan/CodeReader.js';

export function ScannedAnswer({ service, answer, onChange }) {
  const kiosk = useContext(KioskFieldContext);
  const answerWith = ({ value }) => onChange({ value });
  const take = kiosk ? (read) => kiosk.onSecondScan(read, answerWith) : answerWith;

  if (!answer.value) {
    return (
      <View style={styles.window}>
        <CodeReader service={service} onRead={take} />
      </View>
    );
  }

  return (
    <>
      <ListSection>
        <ListRow icon="barcode-outline" label={answer.value} labelKind="code" />
      </ListSection>
      <Button
        kind="secondary"
        icon="scan-outline"
        label={strings.questions.scanAgain}
        onPress={() => onChange({})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  window: { borderRadius: corners.rowGroup, overflow: 'hidden' },
});
