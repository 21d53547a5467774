import { templateFile } from '@scanstead/client/admin/databases.js';
import { databaseWords as words } from '@scanstead/client/admin/words/databases.js';
import { useDevice } from '../../contexts/PhoneContext.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { showFailure } from '../Notices.js';

/** Explains a database's columns, and shares a CSV file that has them. */
export function ColumnGuide({ columns, note }) {
  const { files } = useDevice();
  const share = () => files.shareText(templateFile(columns)).catch(showFailure);
  return (
    <ListSection title={words.columns} note={note}>
      <ListRow icon="download-outline" label={words.template} onPress={share} />
      {columns.map(({ name, help }) => (
        <ListRow key={name} label={name} labelKind="code" description={help} />
      ))}
    </ListSection>
  );
}
