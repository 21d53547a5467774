import { useOrderedList } from '@scanstead/client/admin/useOrderedList.js';
import { listWords } from '@scanstead/client/admin/words/lists.js';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../locales/index.js';
import { IconButton } from '../Button.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { Text } from '../Text.js';
import { FormSheet } from './FormSheet.js';

/** The checks, questions or rules in a service's form. */
export function OrderedList({ form, kind }) {
  const { rows, add, editing } = useOrderedList(form, kind);
  return (
    <>
      <ListSection note={kind.words.about}>
        {rows.map((row, index) => (
          <Item key={index} {...row} />
        ))}
        {add ? <ListRow icon="add" label={kind.words.add} onPress={add} trailing={null} /> : null}
      </ListSection>
      {editing ? <ItemSheet {...kind} editing={editing} editor={form} /> : null}
    </>
  );
}

function Item({ label, description, problem, open, moveUp, moveDown, remove }) {
  return (
    <View>
      <ListRow label={label} description={description} onPress={open}>
        {problem ? (
          <Text kind="detail" tone="bad" role="alert">
            {problem}
          </Text>
        ) : null}
      </ListRow>
      <View style={styles.actions}>
        <IconButton
          icon="arrow-up"
          label={listWords.moveUp(label)}
          disabled={!moveUp}
          onPress={moveUp}
        />
        <IconButton
          icon="arrow-down"
          label={listWords.moveDown(label)}
          disabled={!moveDown}
          onPress={moveDown}
        />
        <IconButton icon="trash-outline" label={listWords.remove(label)} onPress={remove} />
      </View>
    </View>
  );
}

function ItemSheet({ words, useItemForm, editing, editor }) {
  const form = useItemForm(editing, editor);
  return (
    <FormSheet
      title={editing.item ? words.edit : words.add}
      form={form}
      submitLabel={strings.common.done}
      onClose={editing.close}
    />
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginTop: -10,
    paddingHorizontal: 4,
  },
});
