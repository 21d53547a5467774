import { useDatabaseGuide } from '@scanstead/client/admin/databases.js';
import { useFileImport } from '@scanstead/client/admin/fileImport.js';
import { importWords as words } from '@scanstead/client/admin/words/imports.js';
import { useLocalSearchParams } from 'expo-router';
import { ColumnGuide } from '../../components/admin/ColumnGuide.js';
import { ImportColumns, ImportQuestions } from '../../components/admin/ImportChoices.js';
import { FileSample, ImportSummary, StoredSample } from '../../components/admin/ImportSummary.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { ListRow } from '../../components/ListRow.js';
import { ListSection } from '../../components/ListSection.js';
import { showFailure } from '../../components/Notices.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { goBack, Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useDevice } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';

export function ImportScreen() {
  const { id } = useLocalSearchParams();
  const { files } = useDevice();
  const { columns } = useDatabaseGuide(id);
  const importing = useFileImport(id);
  const { choose, confirm, retry, progress, failure, summary, isDone } = importing;
  const pick = () => files.pickTable().then(choose, showFailure);

  function nextStep() {
    if (isDone) return { label: strings.common.done, onPress: goBack };
    if (!confirm) return { label: words.choose, icon: 'document-outline', onPress: pick };
    return { label: confirm.label, disabled: confirm.disabled, onPress: confirm.run };
  }

  const footer = (
    <>
      <Banner message={failure} action={retry && { label: words.retry, onPress: retry }} />
      {progress ? <ProgressBar label={progress.label} done={progress.share} total={1} /> : null}
      {progress ? <Button busy label={progress.label} /> : <Button {...nextStep()} />}
    </>
  );
  return (
    <Screen title={words.title} footer={footer}>
      {summary ? (
        <ChosenFile importing={importing} onPickAnother={pick} />
      ) : (
        <>
          <Text muted>{words.intro}</Text>
          <ColumnGuide columns={columns} />
        </>
      )}
    </Screen>
  );
}

function ChosenFile({ importing, onPickAnother }) {
  const { fileName, progress, summary, preview, isStoring, isDone } = importing;
  return (
    <>
      <ListSection>
        <ListRow
          icon="document-text-outline"
          label={fileName}
          description={words.chooseAnother}
          disabled={Boolean(progress)}
          onPress={onPickAnother}
        />
      </ListSection>
      {isDone ? <Banner tone="good" message={summary.outcome} /> : null}
      <Banner
        tone="warning"
        message={preview?.question}
        action={{ label: words.agree, onPress: importing.agree }}
      />
      <ImportSummary {...summary}>
        {isStoring ? null : <ImportQuestions fields={importing.questions} />}
      </ImportSummary>
      {preview && !isStoring ? (
        <>
          <FileSample {...preview.file} />
          <ImportColumns fields={importing.columns} />
          <StoredSample {...preview} />
        </>
      ) : null}
    </>
  );
}
