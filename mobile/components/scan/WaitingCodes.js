import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { strings } from '../../locales/index.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { Text } from '../Text.js';

const words = strings.scan.waitingCodes;

/** Codes that a keyboard scanner sent with no ending, and the offer to scan such codes from now on. */
export function WaitingCodes({ lines, onAccept }) {
  return (
    <Card role="alert" aria-live="polite" style={styles.card}>
      <Text kind="title" tone="warning">
        {words.title(lines.length)}
      </Text>
      <Text kind="code" numberOfLines={1}>
        {lines.join(', ')}
      </Text>
      <Text kind="detail" muted>
        {words.message}
      </Text>
      <Button label={strings.scan.endOnPause.label} onPress={onAccept} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: spacing.betweenSections },
});
