import { serviceKind, useServices } from '@scanstead/client/admin/services.js';
import { serviceWords as words } from '@scanstead/client/admin/words/services.js';
import { router } from 'expo-router';
import { Button } from '../../components/Button.js';
import { EmptyState, Loaded } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { ListSection } from '../../components/ListSection.js';
import { Screen } from '../../components/Screen.js';
import { iconOfService } from '../../components/services/iconOfService.js';
import { Tag } from '../../components/Tag.js';

export function ServiceListScreen() {
  return (
    <Screen
      title={words.title}
      footer={
        <Button
          icon="add"
          label={words.create}
          onPress={() => router.navigate('/manage/services/new')}
        />
      }
    >
      <Loaded query={useServices()}>{(services) => <Services services={services} />}</Loaded>
    </Screen>
  );
}

function Services({ services }) {
  if (services.length === 0) return <EmptyState icon="scan-outline" {...words.empty} />;
  return (
    <ListSection>
      {services.map((service) => (
        <ListRow
          key={service.id}
          icon={iconOfService(service)}
          tone={service.archived ? 'neutral' : 'accent'}
          label={service.name}
          description={serviceKind(service)}
          onPress={() => router.navigate(`/manage/services/${service.id}`)}
        >
          {service.archived ? <Tag icon="archive" label={words.archived} /> : null}
        </ListRow>
      ))}
    </ListSection>
  );
}
