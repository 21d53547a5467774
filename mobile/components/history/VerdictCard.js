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

/** `detail` is from `detailOf`. */
export function VerdictCard({ scan, detail }) {
  const { copyText } = useDevice();
  const { tone, headline, response, notes } = detail;

  async function copy() {
    await copyText(scan.value);
    showNotice(words.copied);
  }

  return (
    <Card>
      <TagRow tags={[resultTag(scan), syncTag(scan)]} />
      <Text kind="code" selectable style={scan.value.length <= LONGEST_LARGE_VALUE && styles.large}>
        {scan.value}
      </Text>
      {response ? <Text kind="title">{response}</Text> : null}
      {headline ? <Text kind="strong">{headline}</Text> : null}
      {notes.length > 0 ? <Text tone={tone}>{notes.join('\n')}</Text> : null}
      <Button kind="secondary" icon="copy-outline" label={words.copy} onPress={copy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  large: { fontSize: 22, lineHeight: 30 },
});
