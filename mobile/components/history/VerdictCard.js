import { lastUseText, responseText } from '@scanstead/client/scanFacts.js';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { showNotice } from '../Notices.js';
import { TagRow } from '../TagRow.js';
import { Text } from '../Text.js';
import { resultTag, syncTag } from './scanTags.js';

const words = strings.history;
const LONGEST_LARGE_VALUE = 60;

/** `headline` is what the service's use made of the scan, such as "In at 09:00". */
export function VerdictCard({ scan, headline, timeZone }) {
  const { copyText } = useDevice();
  const result = resultTag(scan);
  const response = responseText(scan);
  const notes = [scan.reason, scan.warning, lastUseText(scan, timeZone)].filter(Boolean);

  async function copy() {
    await copyText(scan.value);
    showNotice(words.copied);
  }

  return (
    <Card>
      <TagRow tags={[result, syncTag(scan)]} />
      <Text kind="code" selectable style={scan.value.length <= LONGEST_LARGE_VALUE && styles.large}>
        {scan.value}
      </Text>
      {response ? <Text kind="title">{response}</Text> : null}
      {headline ? <Text kind="strong">{headline}</Text> : null}
      {notes.length > 0 ? <Text tone={result.tone}>{notes.join('\n')}</Text> : null}
      <Button kind="secondary" icon="copy-outline" label={words.copy} onPress={copy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  large: { fontSize: 22, lineHeight: 30 },
});
