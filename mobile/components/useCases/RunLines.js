import { describeGs1Fields } from '@scanstead/core/barcodes/gs1Display.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, heights, spacing } from '../../constants/metrics.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { usePhone } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { removeLine } from '../../scanning/runs.js';
import { reportError } from '../../state/reportError.js';
import { Banner } from '../Banner.js';
import { Button, IconButton } from '../Button.js';
import { ConfirmDialog } from '../ConfirmDialog.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { Tag } from '../Tag.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';

const words = strings.useCases.run;
const LINES_A_PAGE = 50;

/** A run's lines, newest first. `onChangeQuantity` is given where lines have quantities. */
export function RunLines({ run, lines, onChangeQuantity, onRemoved }) {
  const phone = usePhone();
  const [shownCount, setShownCount] = useState(LINES_A_PAGE);
  const [lineToRemove, setLineToRemove] = useState(null);
  const removal = useMutation({
    mutationFn: () => removeLine(phone, run, lineToRemove),
    onSuccess: onRemoved,
    onError: (error) => reportError(phone, error),
    onSettled: () => setLineToRemove(null),
  });
  if (lines.length === 0) return <Banner tone="neutral" message={words.noLines} />;

  return (
    <>
      <Banner message={removal.isError && strings.useCases.notSaved} />
      <ListSection>
        {lines
          .slice(-shownCount)
          .reverse()
          .map((line) => (
            <Line
              key={line.key}
              run={run}
              line={line}
              onChangeQuantity={onChangeQuantity}
              onRemove={() => setLineToRemove(line)}
            />
          ))}
      </ListSection>
      {lines.length > shownCount ? (
        <Button
          kind="link"
          label={words.earlierLines}
          onPress={() => setShownCount(shownCount + LINES_A_PAGE)}
        />
      ) : null}
      {lineToRemove ? (
        <ConfirmDialog
          visible
          {...words.confirmRemove(lineToRemove.name || lineToRemove.code)}
          busy={removal.isPending}
          onConfirm={removal.mutate}
          onCancel={() => setLineToRemove(null)}
        />
      ) : null}
    </>
  );
}

function Line({ run, line, onChangeQuantity, onRemove }) {
  const { well, textMuted } = usePalette();
  const name = line.name || line.code;
  const buttons = (
    <View style={styles.buttons}>
      {onChangeQuantity ? (
        <Tappable
          aria-label={words.changeQuantityOf(name, line.units)}
          onPress={() => onChangeQuantity(line)}
          style={[styles.units, { backgroundColor: well }]}
        >
          <Text kind="title">{line.units}</Text>
        </Tappable>
      ) : null}
      <IconButton
        icon="trash-outline"
        label={words.remove(name)}
        color={textMuted}
        onPress={onRemove}
      />
    </View>
  );

  return (
    <ListRow label={name} description={describe(line, run)} aside={buttons}>
      {line.warning ? <Tag tone="warning" icon="warning" label={line.warning} /> : null}
    </ListRow>
  );
}

function describe(line, run) {
  const lot = describeGs1Fields(line.lot, run.startedAt).map(
    ({ label, text }) => `${label} ${text}`,
  );
  const first = line.amount ? words.lineAmount(line) : line.name && line.code;
  return [first, ...lot].filter(Boolean).join('\n') || null;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.betweenSections },
  units: {
    minWidth: heights.mainButton,
    minHeight: heights.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: corners.tile,
  },
});
