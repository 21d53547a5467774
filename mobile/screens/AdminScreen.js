import {
  databaseWords,
  developerWords,
  exportWords,
  serviceWords,
  userWords,
} from '@scanstead/client/admin/words.js';
import { PLAN_LABELS } from '@scanstead/client/labels.js';
import { monthlyLimit, scansUsed } from '@scanstead/core/quota.js';
import { formatCount } from '@scanstead/core/text.js';
import { router } from 'expo-router';
import { Card } from '../components/Card.js';
import { ListRow } from '../components/ListRow.js';
import { ListSection } from '../components/ListSection.js';
import { ProgressBar } from '../components/ProgressBar.js';
import { Screen } from '../components/Screen.js';
import { Text } from '../components/Text.js';
import { useAccount, usePhone } from '../contexts/PhoneContext.js';
import { strings } from '../locales/index.js';
import { correctedNow } from '../state/clock.js';

const words = strings.admin;

export function AdminScreen() {
  return (
    <Screen tab title={strings.common.tabs.admin}>
      <Usage />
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
      onPress={() => router.push(`/manage/${path}`)}
    />
  );
}

function Usage() {
  const organisation = useAccount((account) => account.organisation);
  const used = scansUsed(organisation, correctedNow(usePhone()));
  const limit = monthlyLimit(organisation.plan);
  const usage = words.usage(formatCount(used), limit);
  return (
    <Card>
      <Text kind="title">{organisation.name}</Text>
      <Text kind="detail" muted>
        {PLAN_LABELS[organisation.plan]} · {usage}
      </Text>
      {limit ? (
        <ProgressBar
          label={usage}
          done={used}
          total={limit}
          tone={used < limit ? 'accent' : 'bad'}
        />
      ) : null}
    </Card>
  );
}
