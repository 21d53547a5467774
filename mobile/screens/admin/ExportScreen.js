import { useExportForm } from '@scanstead/client/admin/exportForm.js';
import { exportWords as words } from '@scanstead/client/admin/words/exports.js';
import { dayOf } from '@scanstead/core/common/days.js';
import { Fields } from '../../components/admin/Fields.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { usePhone, useTimeZone } from '../../contexts/PhoneContext.js';
import { useShareDownload } from '../../hooks/admin/useShareDownload.js';
import { strings } from '../../locales/index.js';
import { correctedNow } from '../../state/clock.js';

export function ExportScreen() {
  const timeZone = useTimeZone();
  const today = dayOf(correctedNow(usePhone()), timeZone);
  const form = useExportForm({ today, download: useShareDownload().mutateAsync });

  return (
    <Screen
      title={words.title}
      footer={
        <Button
          icon="share-outline"
          label={words.submit}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Text muted>{strings.admin.exportNote}</Text>
      <Fields control={form.control} fields={form.fields} />
      <Banner message={form.failure} />
    </Screen>
  );
}
