import { PLAN_LABELS } from '@scanstead/client/labels.js';
import {
  isQuotaSpent,
  monthlyLimit,
  QUOTA_REFUSAL,
  scansUsed,
} from '@scanstead/core/intake/quota.js';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { corners, spacing } from '../../constants/metrics.js';
import { useAccount, usePhone } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { correctedNow } from '../../state/clock.js';
import { Card } from '../Card.js';
import { IconTile } from '../Icon.js';
import { ProgressBar } from '../ProgressBar.js';
import { UnsentTags } from '../SyncStatus.js';
import { Text } from '../Text.js';

const words = strings.services;
const LOGO_WIDTH = 44;

export function OrganisationCard() {
  const organisation = useAccount((account) => account.organisation);
  const { name, brand, plan } = organisation;
  const used = scansUsed(organisation, correctedNow(usePhone()));
  const hasLimit = monthlyLimit(plan) !== null;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Logo key={brand?.logoUrl} brand={brand} />
        <View style={styles.fill}>
          <Text inBar kind="title">
            {brand?.name ?? name}
          </Text>
          <Text inBar kind="detail" muted>
            {hasLimit ? PLAN_LABELS[plan] : `${PLAN_LABELS[plan]} · ${words.unlimitedUsage(used)}`}
          </Text>
        </View>
      </View>
      {hasLimit ? <Usage plan={plan} used={used} /> : null}
      <UnsentTags />
    </Card>
  );
}

function Logo({ brand }) {
  const [failed, setFailed] = useState(false);
  if (!brand?.logoUrl || failed) return <IconTile name="business" size={LOGO_WIDTH} />;
  return (
    <Image
      alt={brand.name}
      source={{ uri: brand.logoUrl }}
      resizeMode="contain"
      onError={() => setFailed(true)}
      style={styles.logo}
    />
  );
}

function Usage({ plan, used }) {
  const limit = monthlyLimit(plan);
  const isSpent = isQuotaSpent(plan, used);
  const tone = isSpent ? 'bad' : undefined;

  return (
    <View style={styles.usage}>
      <View style={styles.row}>
        <Text kind="section" muted style={styles.fill}>
          {words.scansThisMonth}
        </Text>
        <Text kind="strong" tone={tone}>
          {words.usage(used, limit)}
        </Text>
      </View>
      <ProgressBar label={words.scansThisMonth} done={used} total={limit} tone={tone} />
      {isSpent ? (
        <Text kind="detail" tone="bad">{`${QUOTA_REFUSAL.message}. ${words.limitResets}`}</Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.betweenSections },
  fill: { flex: 1 },
  usage: { gap: 6 },
  // Logos are drawn for white paper, and many vanish on a dark card.
  logo: {
    width: LOGO_WIDTH,
    height: LOGO_WIDTH,
    borderRadius: corners.tile,
    backgroundColor: 'white',
  },
});
