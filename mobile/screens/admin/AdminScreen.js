import { databaseWords } from '@scanstead/client/admin/words/databases.js';
import { developerWords } from '@scanstead/client/admin/words/developer.js';
import { exportWords } from '@scanstead/client/admin/words/exports.js';
import { serviceWords } from '@scanstead/client/admin/words/services.js';
import { userWords } from '@scanstead/client/admin/words/users.js';
import { router } from 'expo-router';
import { ListRow } from '../../components/ListRow.js';
import { ListSection } from '../../components/ListSection.js';
import { Screen } from '../../components/Screen.js';
import { OrganisationCard } from '../../components/services/OrganisationCard.js';
import { strings } from '../../locales/index.js';

const words = strings.admin;

export function AdminScreen() {
  return (
    <Screen tab title={strings.common.tabs.admin}>
      <OrganisationCard />
      <ListSection title={words.setUp}>
        <Area path="services" icon="scan-outline" words={serviceWords} />
        <Area path="databases" icon="server-outline" words={databaseWords} />
        <Area path="users" icon="people-outline" words={userWords} />
      </ListSection>
      <ListSection title={words.results}>
        <Area path="reports" icon="bar-chart-outline" words={words.reports} />
        <Area path="export" icon="share-outline" words={exportWords} />
      </ListSection>
      <ListSection title={words.account}>
        <Area path="developer" icon="code-slash-outline" words={developerWords} />
        <Area path="organisation" icon="business-outline" words={words.organisation} />
      </ListSection>
    </Screen>
  );
}

function Area({ path, icon, words: { title, summary } }) {
  return (
    <ListRow
      icon={icon}
      label={title}
      aria-label={title}
      description={summary}
      onPress={() => router.navigate(`/manage/${path}`)}
    />
  );
}
