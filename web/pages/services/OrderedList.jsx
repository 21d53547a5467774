import { ActionIcon, Button, Group, Paper, Text, UnstyledButton } from '@mantine/core';
import { useOrderedList } from '@scanstead/client/admin/useOrderedList.js';
import { listWords } from '@scanstead/client/admin/words/lists.js';
import { IoAdd, IoArrowDown, IoArrowUp, IoTrashOutline } from 'react-icons/io5';
import { FormDialog } from '../../components/FormDialog.jsx';

/** The checks, questions or rules in a service's form. */
export function OrderedList({ form, kind }) {
  const { rows, add, editing } = useOrderedList(form, kind);
  const { words } = kind;
  return (
    <>
      {rows.map((row, index) => (
        <Item key={index} {...row} />
      ))}
      <Group wrap="nowrap">
        <Button variant="light" leftSection={<IoAdd size={18} />} disabled={!add} onClick={add}>
          {words.add}
        </Button>
        <Text size="sm" c="dimmed" flex="1 1 240px">
          {words.about}
        </Text>
      </Group>
      {editing ? <ItemDialog {...kind} editing={editing} editor={form} /> : null}
    </>
  );
}

function Item({ label, description, problem, open, moveUp, moveDown, remove }) {
  return (
    <Paper withBorder px="md" py="xs">
      <Group gap={4} wrap="nowrap">
        <UnstyledButton flex={1} onClick={open} style={{ overflowWrap: 'anywhere' }}>
          <Text size="sm" fw={600} c="accent">
            {label}
          </Text>
          <Text size="xs" c="dimmed">
            {description}
          </Text>
          {problem ? (
            <Text size="sm" c="bad" role="alert">
              {problem}
            </Text>
          ) : null}
        </UnstyledButton>
        <Action icon={IoArrowUp} label={listWords.moveUp(label)} onClick={moveUp} />
        <Action icon={IoArrowDown} label={listWords.moveDown(label)} onClick={moveDown} />
        <Action icon={IoTrashOutline} label={listWords.remove(label)} onClick={remove} />
      </Group>
    </Paper>
  );
}

function Action({ icon: Icon, label, onClick }) {
  return (
    <ActionIcon
      variant="default"
      size={40}
      aria-label={label}
      disabled={!onClick}
      opacity={onClick ? 1 : 0.4}
      onClick={onClick}
    >
      <Icon size={18} aria-hidden />
    </ActionIcon>
  );
}

function ItemDialog({ words, useItemForm, editing, editor }) {
  const form = useItemForm(editing, editor);
  return (
    <FormDialog
      title={editing.item ? words.edit : words.add}
      form={form}
      submitLabel="Done"
      onClose={editing.close}
    />
  );
}
