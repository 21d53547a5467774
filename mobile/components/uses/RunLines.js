import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, heights, spacing } from '../../constants/metrics.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { usePhone } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { removeLine } from '../../scanning/runs.js';
import { Banner } from '../Banner.js';
import { Button, IconButton } from '../Button.js';
import { ConfirmDialog } from '../ConfirmDialog.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { Tag } from '../Tag.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';

const words = strings.uses.run;
const LINES_A_PAGE = 50;

/** A run's lines, newest first. `onChangeQuantity` is given where lines have quantities. */
export function RunLines({ run, lines, onChangeQuantity, onRemoved }) {
  const phone = usePhone();
  const [shownCount, setShownCount] = useState(LINES_A_PAGE);
  const [unwanted, setUnwanted] = useState(null);
  const removal = useMutation({
    mutationFn: () => removeLine(phone, run, unwanted.code, unwanted.price),
    onSuccess: onRemoved,
    onSettled: () => setUnwanted(null),
  });
  if (lines.length === 0) return <Banner tone="neutral" message={words.noLines} />;

  return (
    <>
      <Banner message={removal.isError && strings.uses.notSaved} />
      <ListSection>
        {lines
          .slice(-shownCount)
          .reverse()
          .map((line) => (
            <Line
              key={`${line.price} ${line.code}`}
              line={line}
              onChangeQuantity={onChangeQuantity}
              onRemove={() => setUnwanted(line)}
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
      {unwanted ? (
        <ConfirmDialog
          visible
          {...words.confirmRemove(unwanted.name || unwanted.code)}
          busy={removal.isPending}
          onConfirm={removal.mutate}
          onCancel={() => setUnwanted(null)}
        />
      ) : null}
    </>
  );
}

function Line({ line, onChangeQuantity, onRemove }) {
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
    <ListRow label={name} description={describe(line)} trailing={buttons}>
      {line.warning ? <Tag tone="caution" icon="warning" label={line.warning} /> : null}
    </ListRow>
  );
}

function describe(line) {
  if (line.amount) return words.lineAmount(line);
  return line.name ? line.code : null;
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
