import { StyleSheet, View } from 'react-native';
import { corners, heights, spacing } from '../../constants/metrics.js';
import { strings } from '../../locales/index.js';
import { Icon } from '../Icon.js';
import { smoked } from '../scan/Pill.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { FoundBar } from './Progress.js';

const words = strings.uses;

/** How far the work has got: "412 of 900 in", or the open run. It opens the details, if there are any. */
export function Standing({ workflow: { use, run, contents, progress, openSheet }, kiosk }) {
  if (run && contents) {
    const { lines, total } = contents;
    const held = [words.run.lineCount(lines.length), total].filter(Boolean).join(' · ');
    return (
      <Frame onPress={() => openSheet({ kind: 'run' })}>
        <Text inBar kind="caption" muted numberOfLines={1}>
          {run.name || words.run.unnamed(use.run.noun)}
        </Text>
        <Text inBar kind="strong" numberOfLines={1}>
          {progress ? words.progress(progress) : held}
        </Text>
      </Frame>
    );
  }
  if (!progress || kiosk) return null;

  return (
    <Frame onPress={progress.rowsLeft ? () => openSheet({ kind: 'left' }) : null}>
      <Text inBar kind="strong" numberOfLines={1} style={styles.aboveBar}>
        {words.progress(progress)}
      </Text>
      <FoundBar progress={progress} />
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
    ...smoked,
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
