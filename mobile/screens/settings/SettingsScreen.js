import { ROLE_LABELS } from '@scanstead/client/labels.js';
import { MAX_NAME_LENGTH } from '@scanstead/core/common/limits.js';
import { text } from '@scanstead/core/schemas/common.js';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import brand from '../../brand/brand.json';
import { ListRow, SwitchRow } from '../../components/ListRow.js';
import { ListSection } from '../../components/ListSection.js';
import { PrivacyLink } from '../../components/PrivacyLink.js';
import { Screen } from '../../components/Screen.js';
import { SignOutRow } from '../../components/settings/SignOutRow.js';
import { SyncSection } from '../../components/settings/SyncSection.js';
import { TextPreferenceRow } from '../../components/settings/TextPreferenceRow.js';
import { Text } from '../../components/Text.js';
import { useAccount, useDevice, usePhone, usePreferences } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';

const words = strings.settings;
const stationSchema = text(MAX_NAME_LENGTH).trim();

/** A character that can stand in a GS1 field would cut lots and serial numbers short. */
const NO_GS1_CHARACTER = /^[^\w!"#%&'()*+,\-./:;<=>?\]]?$/;
const separatorSchema = stationSchema.regex(NO_GS1_CHARACTER, words.separatorCharacter.problem);

export function SettingsScreen() {
  const { appVersion } = useDevice();
  const { displayName, username, role } = useAccount((account) => account.user);
  const organisation = useAccount((account) => account.organisation);

  return (
    <Screen tab title={strings.common.tabs.settings}>
      <ListSection>
        <ListRow
          icon="person"
          label={displayName || username}
          labelKind="strong"
          description={displayName && displayName !== username ? username : null}
        >
          <Text kind="detail" muted>{`${ROLE_LABELS[role]} · ${organisation.name}`}</Text>
        </ListRow>
      </ListSection>

      <SyncSection />

      <ListSection title={words.scanning}>
        <TextPreferenceRow name="station" icon="flag-outline" schema={stationSchema} />
        <PreferenceSwitch name="sound" icon="volume-high-outline" {...words.sound} />
        <PreferenceSwitch name="haptics" icon="pulse-outline" {...words.haptics} />
        <PreferenceSwitch
          name="scannerEndsOnPause"
          icon="timer-outline"
          {...strings.scan.endOnPause}
        />
        <TextPreferenceRow
          name="separatorCharacter"
          icon="barcode-outline"
          schema={separatorSchema}
          code
        />
      </ListSection>

      <ListSection title={words.account}>
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          tone="bad"
          label={words.deleteAccount}
          onPress={() => router.navigate('/delete-account')}
        />
      </ListSection>

      <PrivacyLink />
      <Text kind="caption" muted style={styles.version}>
        {words.version(brand.name, appVersion)}
      </Text>
    </Screen>
  );
}

function PreferenceSwitch({ name, ...row }) {
  const { preferences } = usePhone();
  const isOn = usePreferences((saved) => saved[name]);
  const save = (value) => preferences.setState({ [name]: value });
  return <SwitchRow {...row} value={isOn} onChange={save} />;
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
