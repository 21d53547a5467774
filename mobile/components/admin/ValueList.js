import { describeRow, STATUS_FILTERS, useValueSearch } from '@scanstead/client/admin/rows.js';
import { databaseWords as words } from '@scanstead/client/admin/words/databases.js';
import { listWords } from '@scanstead/client/admin/words/lists.js';
import { ChipRow } from '../ChipRow.js';
import { EmptyState, Loaded } from '../EmptyState.js';
import { resultTag } from '../history/scanTags.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { Tag } from '../Tag.js';
import { SearchField } from '../TextField.js';
import { MoreButton } from './MoreButton.js';
import { PrintLabelsButton } from './PrintLabelsButton.js';

export function ValueList({ databaseId, onOpen }) {
  const valueSearch = useValueSearch(databaseId);
  const { query, search, setSearch, status, setStatus } = valueSearch;

  function list({ items, total }) {
    if (items.length === 0) return <EmptyState icon="search-outline" {...listWords.noMatches} />;
    return (
      <>
        <ListSection title={words.count(total)}>
          {items.map((row) => (
            <ListRow
              key={row.value}
              label={row.value}
              labelKind="code"
              description={describeRow(row)}
              aside={<Tag {...resultTag({ result: row.status })} />}
              trailing={null}
              onPress={() => onOpen(row)}
            />
          ))}
        </ListSection>
        <MoreButton query={query} />
      </>
    );
  }

  return (
    <>
      <SearchField label={words.search} value={search} onChangeText={setSearch} />
      <ChipRow options={STATUS_FILTERS} value={status} onChange={setStatus} />
      <PrintLabelsButton databaseId={databaseId} valueSearch={valueSearch} />
      <Loaded query={query}>{list}</Loaded>
    </>
  );
}
