import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { heights, spacing } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';
import { useHasRoomInRow } from '../hooks/useRoom.js';
import { Icon, IconTile } from './Icon.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';

/**
 * Icon tile, label and description, with `children` under them. At the end come `value` and
 * `trailing`, which is a chevron by default when the row has `onPress`. `aside` is for a tag or
 * buttons, which go under the words when large text leaves no room beside them.
 */
export function ListRow(props) {
  const {
    icon,
    tone,
    label,
    labelKind,
    description,
    value,
    aside,
    trailing,
    onPress,
    children,
    ...rest
  } = props;
  const hasRoom = useHasRoomInRow();
  const Row = onPress ? Tappable : View;
  const chevron = onPress ? <Icon name="chevron-forward" size={18} /> : null;
  return (
    <Row onPress={onPress} style={[styles.row, description && styles.twoLines]} {...rest}>
      {icon && hasRoom ? <IconTile name={icon} tone={tone} /> : null}
      <View style={styles.words}>
        {/* A code can be pages long. A name is shown whole, since its end may tell two apart. */}
        <Text kind={labelKind} numberOfLines={labelKind === 'code' ? 3 : undefined}>
          {label}
        </Text>
        {description ? (
          <Text kind="detail" muted>
            {description}
          </Text>
        ) : null}
        {children}
        {aside && !hasRoom ? <View style={styles.under}>{aside}</View> : null}
      </View>
      {aside && hasRoom ? <View>{aside}</View> : null}
      {value ? (
        <Text muted style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </Row>
  );
}

/** The whole row is the switch, because a bare one is too small for a thumb. */
export function SwitchRow({ value, onChange, ...row }) {
  const { accent } = usePalette();
  const picture = (
    <View aria-hidden style={styles.untouchable}>
      <Switch value={value} color={accent.ink} />
    </View>
  );
  return (
    <ListRow
      {...row}
      role="switch"
      aria-label={row.label}
      accessibilityHint={row.description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={picture}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.betweenSections,
    minHeight: heights.row,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  twoLines: { minHeight: heights.twoLineRow },
  words: { flex: 1, gap: 2 },
  under: { alignItems: 'flex-start', paddingTop: 4 },
  value: { maxWidth: '58%', textAlign: 'right' },
  untouchable: { pointerEvents: 'none' },
});
