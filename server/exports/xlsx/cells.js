import { DAY_MS, MINUTE_MS } from '@scanstead/core/common/days.js';
import { STYLES } from './workbookParts.js';

/** A sheet holds a time as the days since this one. Programs disagree on days before March 1900. */
const DAY_ZERO = Date.parse('1899-12-30');
const FIRST_SAFE_DAY = '1900-03-01';
const LONGEST_TEXT = 32_767;
const LONGEST_TEXT_IN_FORMULA = 255;

/** Markup, characters that XML cannot hold or would change, and text that looks like their escape. */
const NEEDS_ESCAPE = /[&<>]|[^\t\n -\uFFFD]|_(?=x[\dA-Fa-f]{4}_)/g;
const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' };

/** The XML of one cell at a place such as "B7". `type` is from `typeOfCell`. */
export function cellXml(place, type, cell, readWallClock) {
  switch (type) {
    case 'empty':
      return '';
    case 'number':
    case 'money':
      return numberXml(place, type, cell);
    case 'percent':
      return numberXml(place, type, cell / 100);
    case 'minutes':
      return numberXml(place, type, (cell * MINUTE_MS) / DAY_MS);
    case 'time':
      return numberXml(place, type, (readWallClock(cell).local - DAY_ZERO) / DAY_MS);
    case 'day':
      return dayXml(place, cell);
    case 'link':
      return linkXml(place, cell);
    default:
      return textXml(place, type, String(cell));
  }
}

function numberXml(place, style, number) {
  return `<c r="${place}" s="${STYLES[style]}"><v>${number}</v></c>`;
}

function textXml(place, style, text) {
  const keepSpaces = text.trim() === text ? '' : ' xml:space="preserve"';
  const content = escaped(text.slice(0, LONGEST_TEXT));
  return `<c r="${place}" s="${STYLES[style]}" t="inlineStr"><is><t${keepSpaces}>${content}</t></is></c>`;
}

function dayXml(place, day) {
  const date = new Date(day);
  const isSafe = day >= FIRST_SAFE_DAY && date.toJSON()?.startsWith(day);
  return isSafe ? numberXml(place, 'day', (date - DAY_ZERO) / DAY_MS) : textXml(place, 'text', day);
}

/** As a formula, since a sheet takes only 65,530 links of the other kind. */
function linkXml(place, address) {
  if (address.length > LONGEST_TEXT_IN_FORMULA) return textXml(place, 'text', address);
  const text = escaped(address);
  return `<c r="${place}" s="${STYLES.link}" t="str"><f>HYPERLINK("${text}")</f><v>${text}</v></c>`;
}

function escaped(text) {
  return text.replace(NEEDS_ESCAPE, (character) => ENTITIES[character] ?? escapeOf(character));
}

/** U+001D as "_x001D_". */
function escapeOf(character) {
  return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}
