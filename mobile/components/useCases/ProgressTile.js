import { StyleSheet, View } from 'react-native';
import { corners, heights, spacing } from '../../constants/metrics.js';
import { useHasRoomInBar } from '../../hooks/useRoom.js';
import { strings } from '../../locales/index.js';
import { Icon } from '../Icon.js';
import { darkBackground } from '../scan/Pill.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { FoundBar } from './Progress.js';

const words = strings.useCases;

/** How far the work has got: "412 of 900 in", or the open run. It opens the details, if there are any. */
export function ProgressTile({ controls: { useCase, run, contents, progress, openSheet }, kiosk }) {
  if (run && contents) {
    const { lines, total } = contents;
    const held = [words.run.lineCount(lines.length), total].filter(Boolean).join(' · ');
    return (
      <Frame onPress={() => openSheet({ kind: 'run' })}>
        <Text inBar kind="caption" muted numberOfLines={1}>
          {run.name || words.run.unnamed(useCase.run.noun)}
        </Text>
        <Text inBar kind="strong" numberOfLines={2}>
          {progress?.expected > 0 ? words.progress(progress) : held}
        </Text>
      </Frame>
    );
  }
  if (!progress || kiosk) return null;
  if (progress.capacity !== undefined) return <InsideTile progress={progress} />;

  return (
    <Frame onPress={progress.rowsLeft ? () => openSheet({ kind: 'left' }) : null}>
      <Text inBar kind="strong" style={styles.aboveBar}>
        {words.progress(progress)}
      </Text>
      <FoundBar progress={progress} />
    </Frame>
  );
}

function InsideTile({ progress }) {
  const { inside, capacity } = progress;
  const hasRoom = useHasRoomInBar();
  const isFull = capacity > 0 && inside >= capacity;
  return (
    <Frame>
      <Text inBar kind="caption" muted numberOfLines={1}>
        {words.progress(progress)}
      </Text>
      <Text inBar kind={hasRoom ? 'strong' : 'section'} tone={isFull ? 'warning' : undefined}>
        {isFull ? words.full(inside) : words.inside(progress)}
      </Text>
    </Frame>
  );
}

function Frame({ onPress, children }) {
  const content = <View style={styles.content}>{children}</View>;
  if (!onPress) return <View style={styles.frame}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={styles.frame}>
      {content}
      <Icon name="chevron-up" size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...darkBackground,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: heights.mainButton,
    paddingHorizontal: spacing.betweenSections,
    paddingVertical: 4,
    borderRadius: corners.button,
  },
  content: { flex: 1 },
  aboveBar: { marginBottom: 4 },
});
