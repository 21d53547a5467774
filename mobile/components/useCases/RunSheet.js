import { inputOfRun, questionsAtRunEnd } from '@scanstead/core/useCases/runLines.js';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { usePhone } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { cancelRun, closeRun } from '../../scanning/runs.js';
import { reportError } from '../../state/reportError.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { ChipRow } from '../ChipRow.js';
import { ConfirmDialog } from '../ConfirmDialog.js';
import { showNotice } from '../Notices.js';
import { Sheet } from '../Sheet.js';
import { Text } from '../Text.js';
import { ProgressSummary, RowsLeft } from './Progress.js';
import { RunLines } from './RunLines.js';

const words = strings.useCases.run;

/** The open run: its progress, its lines, what is left, and the ways to close or cancel it. */
export function RunSheet({ service, controls, onChanged, onClose }) {
  const { useCase, run, contents, openSheet } = controls;
  const { noun, hasQuantities } = useCase.run;
  const progress = controls.progress?.expected > 0 ? controls.progress : null;
  const phone = usePhone();
  const [tab, setTab] = useState('lines');
  const [isWarned, setWarned] = useState(false);
  const [isConfirming, setConfirming] = useState(false);
  const expectsAll = Boolean(useCase.run.expectsAll?.(inputOfRun(run)));
  const missing = expectsAll && progress ? progress.left : 0;
  const isEmpty = contents.lines.length === 0;
  const ending = useMutation({
    mutationFn: (end) => end(),
    onSuccess() {
      onChanged();
      onClose();
    },
    onError(error) {
      setConfirming(false);
      reportError(phone, error);
    },
  });

  async function close() {
    if (questionsAtRunEnd(service, { input: inputOfRun(run), missing }).length > 0) {
      router.navigate({ pathname: '/runs/close', params: { serviceId: service.id, missing } });
    } else {
      await closeRun(phone, run);
      showNotice(words.closed(noun));
    }
  }

  async function cancel() {
    await cancelRun(phone, run);
    showNotice(words.cancelled(noun));
  }

  function showMissing() {
    setTab('left');
    setWarned(true);
  }

  const footer = (
    <>
      {contents.total ? <Total amount={contents.total} /> : null}
      <View style={styles.row}>
        <Button
          kind="secondary"
          label={words.cancel(noun)}
          onPress={isEmpty ? () => ending.mutate(cancel) : () => setConfirming(true)}
          style={styles.wide}
        />
        <Button
          label={isWarned ? words.closeAnyway : words.close(noun)}
          busy={ending.isPending}
          disabled={isEmpty && !expectsAll}
          onPress={missing > 0 && !isWarned ? showMissing : () => ending.mutate(close)}
          style={styles.wide}
        />
      </View>
    </>
  );
  const tabs = [
    { value: 'lines', label: words.linesTab(contents.lines.length) },
    { value: 'left', label: strings.useCases.left.tab(progress?.left ?? 0) },
  ];
  const changeQuantity = (line) => openSheet({ kind: 'line', line, behind: { kind: 'run' } });

  return (
    <Sheet title={run.name || words.unnamed(noun)} onClose={onClose} footer={footer}>
      {progress ? <ProgressSummary progress={progress} /> : null}
      <Banner tone="warning" message={isWarned && words.notScanned(missing)} />
      <Banner message={ending.isError && strings.useCases.notSaved} />
      {progress ? <ChipRow options={tabs} value={tab} onChange={setTab} /> : null}
      {progress && tab === 'left' ? (
        <RowsLeft progress={progress} />
      ) : (
        <RunLines
          run={run}
          lines={contents.lines}
          onChangeQuantity={hasQuantities ? changeQuantity : null}
          onRemoved={onChanged}
        />
      )}
      {isConfirming ? (
        <ConfirmDialog
          visible
          {...words.confirmCancel(noun)}
          busy={ending.isPending}
          onConfirm={() => ending.mutate(cancel)}
          onCancel={() => setConfirming(false)}
        />
      ) : null}
    </Sheet>
  );
}

function Total({ amount }) {
  return (
    <View accessible style={[styles.row, styles.total]}>
      <Text muted style={styles.wide}>
        {words.total}
      </Text>
      <Text kind="heading">{amount}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  total: { alignItems: 'center', paddingHorizontal: 4, paddingTop: spacing.gap },
  wide: { flex: 1 },
});
