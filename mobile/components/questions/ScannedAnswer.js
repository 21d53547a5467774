import { StyleSheet, View } from 'react-native';
import { corners } from '../../constants/metrics.js';
import { strings } from '../../locales/index.js';
import { Button } from '../Button.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { CodeReader } from '../scan/CodeReader.js';

export function ScannedAnswer({ service, answer, onChange }) {
  if (!answer.value) {
    return (
      <View style={styles.window}>
        <CodeReader service={service} onRead={({ value }) => onChange({ value })} />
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
