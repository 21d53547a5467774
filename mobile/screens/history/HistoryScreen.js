import { MAX_NAME_LENGTH } from '@scanstead/core/common/limits.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/ChipRow.js';
import { EmptyState, Loaded, LoadingState } from '../../components/EmptyState.js';
import { RetryBanner } from '../../components/history/RetryBanner.js';
import { ScanList } from '../../components/history/ScanList.js';
import { Screen } from '../../components/Screen.js';
import { OfflineNote } from '../../components/SyncStatus.js';
import { SearchField } from '../../components/TextField.js';
import { spacing } from '../../constants/metrics.js';
import { useAccount, useStatus } from '../../contexts/PhoneContext.js';
import { useConflictCounts } from '../../hooks/history/useConflictCounts.js';
import { useHistory } from '../../hooks/history/useHistory.js';
import { strings } from '../../locales/index.js';

const words = strings.history;
const ALL = { value: 'all', label: words.all, filter: {} };
const FAILED = { value: 'failed', label: words.failedOnly, filter: { failedOnly: true } };
const CONFLICTS = {
  value: 'conflicts',
  label: words.conflictsOnly,
  filter: { conflictsOnly: true },
};

export function HistoryScreen() {
  const services = useAccount((account) => account.services) ?? [];
  const failures = useStatus(({ unsent }) => unsent.failed);
  const hasConflicts = Object.keys(useConflictCounts()).length > 0;
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState(ALL.value);

  const chips = [
    ALL,
    ...(failures > 0 ? [FAILED] : []),
    ...(hasConflicts ? [CONFLICTS] : []),
    ...services.map(({ id, name }) => ({ value: id, label: name, filter: { serviceId: id } })),
  ];
  const chip = chips.find(({ value }) => value === chosen) ?? ALL;
  const search = typed.trim().normalize();
  const { query, loadMore } = useHistory({ ...chip.filter, search });

  function showAll() {
    setTyped('');
    setChosen(ALL.value);
  }

  const empty = search || chip !== ALL ? <NoMatches onShowAll={showAll} /> : <NothingYet />;
  const banners = (
    <View style={styles.banners}>
      <OfflineNote />
      {failures > 0 ? <RetryBanner message={words.refused(failures)} /> : null}
    </View>
  );

  return (
    <Screen tab title={strings.common.tabs.history} scrolls={false}>
      <View style={styles.filters}>
        <SearchField
          label={words.search}
          value={typed}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={setTyped}
        />
        {chips.length > 1 ? (
          <ChipRow options={chips} value={chip.value} onChange={setChosen} />
        ) : null}
      </View>
      <Loaded query={query}>
        {(scans) => (
          <ScanList
            key={chip.value}
            scans={scans}
            ListHeaderComponent={banners}
            ListEmptyComponent={query.isPlaceholderData ? <LoadingState /> : empty}
            onEndReached={loadMore}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function NothingYet() {
  const action = { label: words.startScanning, onPress: () => router.navigate('/') };
  return <EmptyState icon="time-outline" {...words.nothingYet} action={action} />;
}

function NoMatches({ onShowAll }) {
  const action = { kind: 'secondary', label: words.showAll, onPress: onShowAll };
  return <EmptyState icon="search-outline" {...words.noMatches} action={action} />;
}

const styles = StyleSheet.create({
  filters: { gap: 6, paddingHorizontal: spacing.gutter, paddingVertical: 4 },
  banners: { gap: spacing.gap },
});
