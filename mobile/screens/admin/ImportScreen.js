import { useCsvImport } from '@scanstead/client/admin/csvImport.js';
import { useDatabaseGuide } from '@scanstead/client/admin/databases.js';
import { importWords as words } from '@scanstead/client/admin/words.js';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { ColumnGuide } from '../../components/admin/ColumnGuide.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { ListSection } from '../../components/ListSection.js';
import { showNotice } from '../../components/Notices.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { goBack, Screen } from '../../components/Screen.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { useDevice } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';

export function ImportScreen() {
  const { id } = useLocalSearchParams();
  const { files } = useDevice();
  const { columns } = useDatabaseGuide(id);
  const { choose, confirm, fileName, progress, failure, summary, isDone } = useCsvImport(id);
  const pick = () => files.pickCsv().then(choose, ({ message }) => showNotice(message, 'bad'));

  function nextStep() {
    if (isDone) return { label: strings.common.done, onPress: goBack };
    if (!summary) return { label: words.choose, icon: 'document-outline', onPress: pick };
    return { label: summary.confirmLabel, disabled: !summary.hasChanges, onPress: confirm };
  }

  const footer = (
    <>
      <Banner message={failure} />
      {progress ? <ProgressBar label={progress.label} done={progress.share} total={1} /> : null}
      {progress ? <Button busy label={progress.label} /> : <Button {...nextStep()} />}
    </>
  );
  return (
    <Screen title={words.title} footer={footer}>
      {summary ? (
        <>
          <ListSection>
            <ListRow
              icon="document-text-outline"
              label={fileName}
              description={words.chooseAnother}
              disabled={Boolean(progress)}
              onPress={pick}
            />
          </ListSection>
          {isDone ? <Banner tone="good" message={summary.outcome} /> : null}
          <Summary {...summary} />
        </>
      ) : (
        <>
          <Text muted>{words.intro}</Text>
          <ColumnGuide columns={columns} />
        </>
      )}
    </Screen>
  );
}

function Summary({ figures, skipped, moreSkipped, sample }) {
  return (
    <>
      <Card style={styles.figures}>
        {figures.map(({ label, value, tone }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
            <Text kind="heading" tone={tone}>
              {value}
            </Text>
            <Text kind="detail" muted>
              {label}
            </Text>
          </View>
        ))}
      </Card>
      {skipped.length > 0 ? (
        <ListSection title={words.skipped} note={moreSkipped}>
          {skipped.map(({ line, reason }) => (
            <ListRow key={line} label={words.line(line)} description={reason} />
          ))}
        </ListSection>
      ) : null}
      {sample.length > 0 ? (
        <ListSection title={words.sample}>
          {sample.map(({ line, value, response, change }) => (
            <ListRow
              key={line}
              label={value}
              labelKind="code"
              description={response}
              trailing={
                <View>
                  <Tag {...words.changes[change]} />
                </View>
              }
            />
          ))}
        </ListSection>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row' },
  figure: { flex: 1, alignItems: 'center' },
});
