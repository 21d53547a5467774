import { addDays, dayOf, describeDay, spanOfDay, weekdayOf } from '@scanstead/core/common/days.js';
import { useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { useKnown, usePhone, useTimeZone } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { correctedNow } from '../../state/clock.js';
import { SectionTitle } from '../ListSection.js';
import { contentStyle } from '../Screen.js';
import { ScanRow } from './ScanRow.js';

/** Scans in one card for each day. Other props go to the list. */
export function ScanList({ scans, ...list }) {
  const timeZone = useTimeZone();
  const services = useKnown((known) => known.services);
  const today = dayOf(correctedNow(usePhone()), timeZone);
  const days = useMemo(() => splitIntoDays(scans, timeZone), [scans, timeZone]);

  return (
    <SectionList
      sections={days}
      renderSectionHeader={({ section }) => (
        <View style={styles.day}>
          <SectionTitle>{nameOfDay(section.day, today)}</SectionTitle>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <ScanRow
          scan={item}
          serviceName={services.find(({ id }) => id === item.serviceId)?.name}
          timeZone={timeZone}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        />
      )}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...list}
    />
  );
}

/** Time zones are slow to work with, so only a day's first scan is converted. */
function splitIntoDays(scans, timeZone) {
  const days = [];
  let current = null;
  for (const scan of scans) {
    if (!current || scan.scannedAt < current.from || scan.scannedAt >= current.to) {
      const day = dayOf(scan.scannedAt, timeZone);
      current = { day, ...spanOfDay(day, timeZone), data: [] };
      days.push(current);
    }
    current.data.push(scan);
  }
  return days;
}

function nameOfDay(day, today) {
  if (day === today) return strings.history.today;
  if (day === addDays(today, -1)) return strings.history.yesterday;
  return `${weekdayOf(day)}, ${describeDay(day, today)}`;
}

const styles = StyleSheet.create({
  content: { ...contentStyle, gap: 0, paddingTop: 0 },
  day: { paddingVertical: spacing.gap },
});
