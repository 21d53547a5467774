import { Button, Checkbox, Group, Stack, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { describeMatch, useErasure } from '@scanstead/client/admin/erasure.js';
import { useState } from 'react';
import { Banner } from '../../components/Banner.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { AS_CODE } from '../../components/Form.jsx';
import { showNotice } from '../../components/notices.js';
import { Loaded } from '../../components/States.jsx';

/** Erases the data of the person with this `value`, after showing it. Without a value, it asks for one. */
export function EraseButton({ value, onErased }) {
  const [isOpen, { open, close }] = useDisclosure();

  function finish() {
    close();
    showNotice('Erased');
    onErased?.();
  }
  const actions = { onErased: finish, onCancel: close };

  return (
    <>
      <Button variant="default" onClick={open}>
        {value ? "Erase this person's data" : 'Erase a person'}
      </Button>
      {isOpen ? (
        <Dialog title="Erase a person's data" size={520} onClose={close}>
          <Stack>{value ? <Matches value={value} {...actions} /> : <Search {...actions} />}</Stack>
        </Dialog>
      ) : null}
    </>
  );
}

function Search(actions) {
  const [typed, setTyped] = useState('');
  const [sought, setSought] = useState('');
  const value = typed.trim();

  function find(event) {
    event.preventDefault();
    setSought(value);
  }
  return (
    <>
      <Group component="form" gap="xs" align="flex-end" onSubmit={find}>
        <TextInput
          {...AS_CODE}
          data-autofocus
          flex={1}
          label="Their whole code, or a lead's e-mail address"
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
        />
        <Button type="submit" variant="default" disabled={!value}>
          Find
        </Button>
      </Group>
      {value && value === sought ? <Matches value={value} {...actions} /> : null}
    </>
  );
}

function Matches({ value, onErased, onCancel }) {
  const { query, isChosen, toggle, erase } = useErasure(value, onErased);

  function choices({ matches }) {
    if (matches.length === 0) {
      return <Banner tone="neutral" message="No row or scan has this code." />;
    }
    return (
      <>
        {matches.map((match) => (
          <Checkbox
            key={match.id}
            {...describeMatch(match)}
            style={{ overflowWrap: 'anywhere' }}
            checked={isChosen(match)}
            onChange={() => toggle(match)}
          />
        ))}
        <Text size="sm" c="dimmed">
          These rows, and these scans&rsquo; contents, answers and pictures, are removed here and
          from each phone when it next syncs. The code then counts as never scanned. This cannot be
          undone.
        </Text>
        <Banner message={erase.error?.message} />
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={onCancel}>
            Cancel
          </Button>
          <Button
            color="bad"
            disabled={!matches.some(isChosen)}
            loading={erase.isPending}
            onClick={() => erase.mutate()}
          >
            Erase
          </Button>
        </Group>
      </>
    );
  }
  return <Loaded query={query}>{choices}</Loaded>;
}
