import { storableText } from '../common/text.js';

const VCARD = /^BEGIN:VCARD\s/i;
const MECARD = /^MECARD:/i;
const PROPERTY = /^(?:[\w-]+\.)?([\w-]+)(;(?:[^:"]|"[^"]*")*)?:([^]*)$/;
const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;

/**
 * Reads a vCard (2.1, 3.0 or 4.0) or a MeCard. A field that the card lacks is null.
 *
 * @returns {{ name, organisation, title, email, phone } | null} null if the text is neither
 */
export function readContact(text) {
  const card = text.trim();
  if (VCARD.test(card)) return readVCard(card);
  return MECARD.test(card) ? readMeCard(card) : null;
}

function readVCard(card) {
  const fields = firstOfEach(unfold(card));
  const [family, given, middle] = splitAt(';', fields.get('N'));
  return contactFrom(fields, plain(fields.get('FN')) ?? fullName([given, middle, family]));
}

function readMeCard(card) {
  const fields = firstOfEach(splitAt(';', card.replace(MECARD, '')));
  const [family, ...given] = splitAt(',', fields.get('N'));
  return contactFrom(fields, fullName([...given, family]));
}

function contactFrom(fields, name) {
  const [company] = splitAt(';', fields.get('ORG'));
  return {
    name,
    organisation: plain(company),
    title: plain(fields.get('TITLE')),
    email: plain(fields.get('EMAIL')?.replace(/^mailto:/i, '')),
    phone: plain(fields.get('TEL')?.replace(/^tel:/i, '')),
  };
}

/** A long line goes on after a leading space, or in quoted-printable text after a closing "=". */
function unfold(card) {
  const lines = [''];
  for (const line of card.split(/\r\n|\r|\n/)) {
    const last = lines.pop();
    if (last.endsWith('=') && QUOTED_PRINTABLE.test(last)) lines.push(last.slice(0, -1) + line);
    else if (/^[ \t]/.test(line)) lines.push(last + line.slice(1));
    else lines.push(last, line);
  }
  return lines;
}

/** The first filled value of each property, by its name in capitals. */
function firstOfEach(lines) {
  const fields = new Map();
  for (const line of lines) {
    const [, name, parameters = '', value] = PROPERTY.exec(line.trim()) ?? [];
    if (!value || fields.has(name.toUpperCase())) continue;
    fields.set(name.toUpperCase(), QUOTED_PRINTABLE.test(parameters) ? unquote(value) : value);
  }
  return fields;
}

function unquote(value) {
  return value.replace(/(?:=[0-9A-F]{2})+/gi, (bytes) => {
    const escaped = bytes.replaceAll('=', '%');
    try {
      return decodeURIComponent(escaped);
    } catch {
      // vCard 2.1 also allows Latin-1, in which each byte is one letter.
      return unescape(escaped);
    }
  });
}

/** Splits at each separator that has no backslash before it. The parts keep their backslashes. */
function splitAt(separator, text = '') {
  const parts = [''];
  for (const piece of text.match(/\\?[^]/g) ?? []) {
    if (piece === separator) parts.push('');
    else parts[parts.length - 1] += piece;
  }
  return parts;
}

function fullName(parts) {
  return parts.map(plain).filter(Boolean).join(' ') || null;
}

function plain(escaped = '') {
  const text = escaped.replace(/\\([^])/g, (found, letter) => (/n/i.test(letter) ? ' ' : letter));
  return storableText(text).trim() || null;
}
