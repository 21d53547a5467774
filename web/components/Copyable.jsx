import { Button, CopyButton, Group, TextInput } from '@mantine/core';
import { developerWords } from '@scanstead/client/admin/words/developer.js';
import { AS_CODE } from './Form.jsx';

/** A key or an address beside a button, labelled `copy`, that copies it. */
export function Copyable({ text, title, copy: label }) {
  return (
    <Group gap="xs">
      <TextInput
        {...AS_CODE}
        readOnly
        flex="1 1 280px"
        aria-label={title}
        value={text}
        onFocus={({ target }) => target.select()}
      />
      <CopyButton value={text}>
        {({ copied, copy }) => (
          <Button variant="default" onClick={copy}>
            {copied ? developerWords.copied : label}
          </Button>
        )}
      </CopyButton>
    </Group>
  );
}
