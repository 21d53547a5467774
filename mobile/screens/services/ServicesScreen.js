import { isAdmin } from '@scanstead/core/common/roles.js';
import { router } from 'expo-router';
import { RefreshControl, ScrollView } from 'react-native';
import { IconButton } from '../../components/Button.js';
import { EmptyState, FailedState, LoadingState } from '../../components/EmptyState.js';
import { ListSection } from '../../components/ListSection.js';
import { contentStyle, Screen } from '../../components/Screen.js';
import { OrganisationCard } from '../../components/services/OrganisationCard.js';
import { ServiceRow, UnsupportedServiceRow } from '../../components/services/ServiceRow.js';
import { OfflineNote } from '../../components/SyncStatus.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { useAccount, useStatus } from '../../contexts/PhoneContext.js';
import { useConflictCounts } from '../../hooks/history/useConflictCounts.js';
import { useSyncNow } from '../../hooks/useSyncNow.js';
import { strings } from '../../locales/index.js';

const words = strings.services;

function createService() {
  router.navigate('/manage/services/new');
}

export function ServicesScreen() {
  const { accent, card } = usePalette();
  const mayCreate = useAccount(({ user }) => user !== null && isAdmin(user));
  const refresh = useSyncNow();

  const add = <IconButton icon="add" label={words.add} onPress={createService} />;
  const pullDown = (
    <RefreshControl
      refreshing={refresh.busy}
      onRefresh={refresh.start}
      tintColor={accent.ink}
      colors={[accent.ink]}
      progressBackgroundColor={card}
    />
  );
  return (
    <Screen tab title={strings.common.tabs.services} action={mayCreate && add} scrolls={false}>
      <ScrollView contentContainerStyle={contentStyle} refreshControl={pullDown}>
        <OfflineNote />
        <OrganisationCard />
        <Services mayCreate={mayCreate} refresh={refresh} />
      </ScrollView>
    </Screen>
  );
}

function Services({ mayCreate, refresh }) {
  const services = useAccount((account) => account.services);
  const unsupported = useAccount(({ unsupportedServices }) => unsupportedServices);
  const conflicts = useConflictCounts();
  const problem = useStatus(({ syncProblem }) => syncProblem);

  if (!services) {
    if (!problem || refresh.busy) return <LoadingState />;
    return <FailedState error={{ message: problem }} onRetry={refresh.start} />;
  }
  const isEmpty = services.length + unsupported.length === 0;
  if (isEmpty && mayCreate) {
    const action = { label: words.createFirst, icon: 'add', onPress: createService };
    return <EmptyState icon="scan-outline" {...words.noneForAdmin} action={action} />;
  }
  if (isEmpty) {
    const action = { label: words.checkAgain, busy: refresh.busy, onPress: refresh.start };
    return <EmptyState icon="scan-outline" {...words.noneForOperator} action={action} />;
  }
  return (
    <ListSection title={words.choose}>
      {services.map((service) => (
        <ServiceRow key={service.id} service={service} conflicts={conflicts[service.id]} />
      ))}
      {unsupported.map(({ id, name }) => (
        <UnsupportedServiceRow key={id} name={name} />
      ))}
    </ListSection>
  );
}
