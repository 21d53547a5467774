import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { valueSummary } from '@scanstead/client/valueText.js';
import { symbologyLabel } from '@scanstead/core/barcodes/symbologies.js';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { corners, spacing } from '../../constants/metrics.js';
import { overCamera, markColours } from '../../constants/overCamera.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { useScanSession } from '../../contexts/ScanSessionContext.js';
import { strings } from '../../locales/index.js';
import { scanChosen } from '../../scanning/session/batch.js';
import { Button } from '../Button.js';
import { Icon } from '../Icon.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { CodeNumber, NumberedPhoto } from './NumberedPhoto.js';
import { ReadingNotes } from './ReadingNotes.js';

const words = strings.scan.selecting;
const SHEET_HEIGHTS = ['52%', '100%'];

/** Selecting mode: the photo, and a sheet of thumbnails to tick. */
export function CodeChooser({ batch, photoSize }) {
  const session = useScanSession();
  const { accent, card } = usePalette();
  const { picture, reads } = batch;
  const [ticked, setTicked] = useState([]);
  const rows = reads.map((read) => {
    const isTicked = ticked.includes(read);
    return { read, isTicked, box: read.box, colours: isTicked ? accent : markColours.neutral };
  });
  const tickedInOrder = reads.filter((read) => ticked.includes(read));
  const hasAll = ticked.length === reads.length;

  function toggle(read) {
    const others = ticked.filter((other) => other !== read);
    setTicked(ticked.includes(read) ? others : [...others, read]);
  }

  return (
    <>
      <View style={styles.stage}>
        <NumberedPhoto picture={picture} marks={rows} unread={batch.unread} size={photoSize} />
        <BottomSheet
          snapPoints={SHEET_HEIGHTS}
          enableDynamicSizing={false}
          accessible={false}
          backgroundStyle={[styles.sheet, { backgroundColor: card }]}
          handleComponent={Grip}
        >
          <View style={styles.heading}>
            <Text inBar kind="title">
              {words.title}
            </Text>
            <Button
              kind="link"
              label={hasAll ? words.none : words.all}
              onPress={() => setTicked(hasAll ? [] : reads)}
            />
          </View>
          <BottomSheetFlatList
            data={rows}
            keyExtractor={({ read }) => read.value}
            keyboardShouldPersistTaps="always"
            contentContainerStyle={styles.list}
            ListFooterComponent={<ReadingNotes found={batch} />}
            ListFooterComponentStyle={styles.notes}
            renderItem={({ item, index }) => (
              <Thumbnail row={item} number={index + 1} onPress={() => toggle(item.read)} />
            )}
          />
        </BottomSheet>
      </View>
      <View style={[styles.footer, { backgroundColor: card }]}>
        <Button
          label={words.confirm(ticked.length)}
          disabled={ticked.length === 0}
          onPress={() => scanChosen(session, tickedInOrder)}
        />
      </View>
    </>
  );
}

/** Only a sign that the sheet moves: all of the sheet can be dragged. */
function Grip() {
  return <View style={[styles.grip, { backgroundColor: usePalette().outline }]} />;
}

function Thumbnail({ row: { read, isTicked, colours }, number, onPress }) {
  return (
    <Tappable
      role="checkbox"
      aria-label={valueSummary(read.value)}
      aria-checked={isTicked}
      onPress={onPress}
      style={styles.row}
    >
      <CodeNumber number={number} colours={colours} />
      <Image source={{ uri: read.thumbnail }} resizeMode="contain" style={styles.thumbnail} />
      <View style={styles.words}>
        <Text inBar kind="code" numberOfLines={3}>
          {valueSummary(read.value)}
        </Text>
        <Text inBar kind="detail" muted>
          {symbologyLabel(read.symbology)}
        </Text>
      </View>
      <Icon
        name={isTicked ? 'checkbox' : 'square-outline'}
        tone={isTicked ? 'accent' : null}
        size={24}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  grip: { alignSelf: 'center', width: 32, height: 4, marginTop: spacing.gap, borderRadius: 2 },
  stage: { flex: 1, alignItems: 'center' },
  sheet: { borderRadius: 0, borderTopLeftRadius: corners.card, borderTopRightRadius: corners.card },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.gutter,
  },
  list: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
  notes: { gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.betweenSections },
  thumbnail: { width: 64, height: 52, borderRadius: corners.tag, backgroundColor: overCamera.ink },
  words: { flex: 1 },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.betweenSections },
});
