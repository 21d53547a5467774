import { inputOfRun, questionsAtRunEnd } from '@scanstead/core/runLines.js';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { usePhone } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { closeRun, discardRun } from '../../scanning/runs.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { ChipRow } from '../ChipRow.js';
import { showNotice } from '../Notices.js';
import { Sheet } from '../Sheet.js';
import { Text } from '../Text.js';
import { ProgressSummary, RowsLeft } from './Progress.js';
import { RunLines } from './RunLines.js';

const words = strings.uses.run;

/** The open run: its progress, its lines, what is left, and the way to close it. */
export function RunSheet({ service, workflow, onChanged, onClose }) {
  const { use, run, contents, progress, openSheet } = workflow;
  const { noun, hasQuantities } = use.run;
  const phone = usePhone();
  const [tab, setTab] = useState('lines');
  const [isWarned, setWarned] = useState(false);
  const missing = progress?.left ?? 0;
  const ending = useMutation({
    mutationFn: (end) => end(),
    onSuccess() {
      onChanged();
      onClose();
    },
  });

  async function close() {
    if (questionsAtRunEnd(service, { input: inputOfRun(run), missing }).length > 0) {
      router.push({ pathname: '/runs/close', params: { serviceId: service.id, missing } });
    } else {
      await closeRun(phone, run);
      showNotice(words.closed(noun));
    }
  }

  function showMissing() {
    setTab('left');
    setWarned(true);
  }

  const footer = (
    <>
      {contents.total ? <Total amount={contents.total} /> : null}
      <View style={styles.row}>
        {contents.hasScans ? null : (
          <Button
            kind="secondary"
            label={words.discard(noun)}
            onPress={() => ending.mutate(() => discardRun(phone, run))}
            style={styles.wide}
          />
        )}
        <Button
          label={isWarned ? words.closeAnyway : words.close(noun)}
          busy={ending.isPending}
          disabled={!contents.hasScans && !progress}
          onPress={missing > 0 && !isWarned ? showMissing : () => ending.mutate(close)}
          style={styles.wide}
        />
      </View>
    </>
  );
  const tabs = [
    { value: 'lines', label: words.linesTab(contents.lines.length) },
    { value: 'left', label: strings.uses.left.tab(missing) },
  ];
  const changeQuantity = (line) => openSheet({ kind: 'line', line, behind: { kind: 'run' } });

  return (
    <Sheet title={run.name || words.unnamed(noun)} onClose={onClose} footer={footer}>
      {progress ? <ProgressSummary progress={progress} /> : null}
      <Banner tone="caution" message={isWarned && words.notScanned(missing)} />
      <Banner message={ending.isError && strings.uses.notSaved} />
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
