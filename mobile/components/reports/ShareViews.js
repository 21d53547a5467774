import { csvDownload } from '@scanstead/client/reports/useReport.js';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext.js';
import { useShareDownload } from '../../hooks/useShareDownload.js';
import { strings } from '../../locales/index.js';
import { Icon } from '../Icon.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { showNotice } from '../Notices.js';

const words = strings.reports;

/** One row for each of a report's tables, which hands its CSV to the share sheet. */
export function ShareViews({ service, report, days }) {
  const { accent } = usePalette();
  const sharing = useShareDownload();
  const busyView = sharing.isPending ? sharing.variables.params.view : null;

  function share(view) {
    sharing.mutate(csvDownload(service, { ...report, view }, days), {
      onError: ({ message }) => showNotice(message, 'bad'),
    });
  }

  return (
    <ListSection title={words.share} note={words.shareNote}>
      {report.views.map(({ id, title }) => (
        <ListRow
          key={id}
          icon="document-text-outline"
          label={title}
          aria-label={words.shareView(title)}
          disabled={sharing.isPending}
          onPress={() => share(id)}
          trailing={
            id === busyView ? (
              <ActivityIndicator color={accent.ink} />
            ) : (
              <Icon name="share-outline" />
            )
          }
        />
      ))}
    </ListSection>
  );
}
