import { Button, FileButton, Group, Progress, Stack, Text } from '@mantine/core';
import { useFileImport } from '@scanstead/client/admin/fileImport.js';
import { importWords as words } from '@scanstead/client/admin/words/imports.js';
import { useRef } from 'react';
import { Banner } from '../../components/Banner.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { ColumnGuide } from './ColumnGuide.jsx';
import { ImportColumns, ImportQuestions } from './ImportChoices.jsx';
import { FileSample, ImportSummary, StoredSample } from './ImportSummary.jsx';

export function ImportDialog({ databaseId, columns, onClose }) {
  const importing = useFileImport(databaseId);
  const { fileName, summary, preview, isStoring, isDone } = importing;

  return (
    <Dialog
      size={960}
      title={fileName ?? words.title}
      closeOnClickOutside={false}
      onClose={onClose}
    >
      <Stack>
        {isDone ? <Banner tone="good" message={summary.outcome} /> : null}
        <Banner
          tone="warning"
          message={preview?.question}
          action={<Button onClick={importing.agree}>{words.agree}</Button>}
        />
        {summary ? (
          <ImportSummary {...summary}>
            {isStoring ? null : <ImportQuestions fields={importing.questions} />}
          </ImportSummary>
        ) : (
          <>
            <Text size="sm" c="dimmed">
              {words.intro}
            </Text>
            <ColumnGuide columns={columns} />
          </>
        )}
        {preview && !isStoring ? (
          <>
            <FileSample {...preview.file} />
            <ImportColumns fields={importing.columns} />
            <StoredSample {...preview} />
          </>
        ) : null}
        <Footer {...importing} onClose={onClose} />
      </Stack>
    </Dialog>
  );
}

function Footer({ choose, confirm, retry, fileName, progress, failure, summary, isDone, onClose }) {
  const forgetFile = useRef(null);

  function pick(file) {
    choose(file && { name: file.name, size: file.size, body: file });
    // Otherwise the same file, once corrected, could not be chosen again.
    forgetFile.current();
  }

  return (
    <Stack className="dialog-footer">
      <Banner
        message={failure}
        action={
          retry ? (
            <Button variant="default" onClick={retry}>
              {words.retry}
            </Button>
          ) : null
        }
      />
      <Group justify="flex-end" gap="xs">
        {progress ? (
          <Stack gap={4} flex="1 1 200px">
            <Text size="sm" role="status">
              {progress.label}
            </Text>
            <Progress aria-label={progress.label} value={100 * progress.share} animated />
          </Stack>
        ) : null}
        <FileButton accept=".csv,.tsv,.txt,.xlsx,text/csv" resetRef={forgetFile} onChange={pick}>
          {(picker) => (
            <Button
              {...picker}
              variant={summary ? 'default' : 'filled'}
              disabled={Boolean(progress)}
            >
              {fileName ? words.chooseAnother : words.choose}
            </Button>
          )}
        </FileButton>
        {confirm ? (
          <Button disabled={confirm.disabled} loading={Boolean(progress)} onClick={confirm.run}>
            {confirm.label}
          </Button>
        ) : null}
        {isDone ? <Button onClick={onClose}>Done</Button> : null}
      </Group>
    </Stack>
  );
}
