import { tableDownload } from '@scanstead/client/reports/useReport.js';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext.js';
import { useShareDownload } from '../../hooks/admin/useShareDownload.js';
import { strings } from '../../locales/index.js';
import { ChipRow } from '../ChipRow.js';
import { Icon } from '../Icon.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { showFailure } from '../Notices.js';

const words = strings.reports;

/** One row for each of a report's tables, which hands its file to the share sheet. */
export function ShareViews({ service, report, days }) {
  const { accent } = usePalette();
  const [format, setFormat] = useState('xlsx');
  const sharing = useShareDownload();
  const busyView = sharing.isPending ? sharing.variables.params.view : null;

  function share(view) {
    sharing.mutate(tableDownload(service, { ...report, view }, days, format), {
      onError: showFailure,
    });
  }

  return (
    <>
      <ChipRow options={words.formats} value={format} onChange={setFormat} />
      <ListSection title={words.share(format)} note={words.shareNote}>
        {report.views.map(({ id, title }) => (
          <ListRow
            key={id}
            icon="document-text-outline"
            label={title}
            aria-label={`${words.share(format)}: ${title}`}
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
    </>
  );
}
