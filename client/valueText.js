import { readContact } from '@scanstead/core/barcodes/contact.js';
import { GROUP_SEPARATOR } from '@scanstead/core/barcodes/gs1.js';

/** A scanned value for display. Fonts have no sign for GS1's separator, and draw an empty box. */
export function valueText(value) {
  return value.replaceAll(GROUP_SEPARATOR, '‹GS›');
}

/** For lists and cards, which show only a value's start. All contact cards start alike. */
export function valueSummary(value) {
  const { name, email, phone, organisation } = readContact(value) ?? {};
  const whose = [name ?? email ?? phone, organisation].filter(Boolean).join(', ');
  return whose || valueText(value);
}
