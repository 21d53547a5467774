import { expect, test } from 'vitest';
import { readContact } from './contact.js';

const vCard = (...lines) => readContact(['BEGIN:VCARD', ...lines, 'END:VCARD'].join('\r\n'));

test('a vCard gives its five fields', () => {
  expect(
    vCard(
      'FN:Ada Lind',
      'ORG:Lind Bakery;Buying',
      'TITLE:Buyer',
      'item1.email;type=work:ada@lind.example',
      'TEL;type="work,cell":tel:+15550101',
    ),
  ).toEqual({
    name: 'Ada Lind',
    organisation: 'Lind Bakery',
    title: 'Buyer',
    email: 'ada@lind.example',
    phone: '+15550101',
  });
});

test('a name is put together from its parts when there is no full one', () => {
  expect(vCard('N:Lind;Ada;Maria;;').name).toBe('Ada Maria Lind');
});

test('a folded line is one value', () => {
  expect(vCard('EMAIL:ada@li', ' nd.example').email).toBe('ada@lind.example');
});

test('an escaped separator stays in its value', () => {
  expect(vCard('ORG:Salt\\; Rye\\, Ltd').organisation).toBe('Salt; Rye, Ltd');
});

test.each([
  ['UTF-8', '=C3=\r\n=85sa'],
  ['ISO-8859-1', '=C5sa'],
])('quoted-printable %s is decoded', (charset, name) => {
  expect(vCard(`FN;CHARSET=${charset};ENCODING=QUOTED-PRINTABLE:${name}`).name).toBe('Åsa');
});

test('the first filled value of a field is taken', () => {
  expect(vCard('TEL:', 'TEL:111', 'TEL:222').phone).toBe('111');
});

test('a MeCard gives null for what it lacks', () => {
  expect(readContact('MECARD:N:Lind,Ada;ORG:Salt\\; Rye;;')).toEqual({
    name: 'Ada Lind',
    organisation: 'Salt; Rye',
    title: null,
    email: null,
    phone: null,
  });
});

test('other text is no contact', () => {
  expect(readContact('BADGE-771')).toBeNull();
});
