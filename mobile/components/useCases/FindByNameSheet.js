import { MAX_NAME_LENGTH } from '@scanstead/core/common/limits.js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhone } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { findByName, MOST_ROWS_FOUND } from '../../scanning/findByName.js';
import { Banner } from '../Banner.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { Sheet } from '../Sheet.js';
import { SearchField } from '../TextField.js';

const words = strings.useCases.find;

export function FindByNameSheet({ service, onPick, onClose }) {
  const phone = usePhone();
  const [text, setText] = useState('');
  const {
    data: rows = [],
    error,
    isFetching,
  } = useQuery({
    queryKey: ['findByName', service.id, text],
    queryFn: ({ signal }) => findByName(phone, service, text, signal),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const foundNothing = text.trim() !== '' && !isFetching;

  return (
    <Sheet title={words.title} onClose={onClose}>
      <SearchField
        label={words.field}
        value={text}
        onChangeText={setText}
        autoFocus
        maxLength={MAX_NAME_LENGTH}
      />
      <View style={styles.results}>
        <Banner message={error?.message} />
        {rows.length > 0 ? (
          <ListSection note={rows.length === MOST_ROWS_FOUND ? words.keepTyping : null}>
            {rows.map((row) => (
              <ListRow
                key={row.value}
                label={row.response || row.value}
                description={row.response ? row.value : null}
                onPress={() => onPick(row)}
              />
            ))}
          </ListSection>
        ) : (
          <Banner
            tone="neutral"
            message={!error && (foundNothing ? words.noMatches : words.hint)}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The field stays where it is while a few results come and go.
  results: { minHeight: 200 },
});
