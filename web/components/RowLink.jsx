import { Anchor, Table } from '@mantine/core';

/** A table row that opens something. Its RowLink gives the keyboard the same way in. */
export function OpeningRow({ onOpen, children }) {
  return (
    <Table.Tr onClick={onOpen} style={{ cursor: 'pointer' }}>
      {children}
    </Table.Tr>
  );
}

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
      maw={{ base: 150, md: 280 }}
      truncate
    >
      {children}
    </Anchor>
  );
}
