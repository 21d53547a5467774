import { Anchor, Table } from '@mantine/core';
import { shortened } from '@scanstead/client/shortened.js';

/** A table row that opens something. Its RowLink gives the keyboard the same way in. */
export function OpeningRow({ onOpen, children }) {
  return (
    <Table.Tr onClick={onOpen} style={{ cursor: 'pointer' }}>
      {children}
    </Table.Tr>
  );
}

/** A long name wraps, and a long code loses its middle: it is often the end that tells two apart. */
export function RowLink({ code, children }) {
  return (
    <Anchor
      component="button"
      type="button"
      size="sm"
      fw={600}
      ta="left"
      c="var(--mantine-color-text)"
      ff={code ? 'monospace' : undefined}
      display="block"
      maw={{ base: 180, md: 320 }}
      className="wrapping"
    >
      {code ? shortened(children) : children}
    </Anchor>
  );
}
