import { describe, expect, test } from 'vitest';
import { GROUP_SEPARATOR as GS } from './gs1.js';
import { spellCameraRead, spellTypedRead } from './reads.js';
import { spellTagId } from './tagIds.js';

const LABEL = `010952000000001110L7${GS}17271231`;
const FIELDS = { '01': '09520000000011', 10: 'L7', 17: '271231' };

const CODES = [
  {
    read: { value: '042100005264', symbology: 'upc_a', gs1: null },
    android: { type: 'upc_a', raw: '042100005264' },
    ios: { type: 'ean13', data: '042100005264' },
    typed: ']E00042100005264',
  },
  {
    read: { value: '04252614', symbology: 'upc_e', gs1: null },
    android: { type: 'upc_e', raw: '04252614' },
    ios: { type: 'upc_e', data: '04252614' },
    typed: ']E004252614',
  },
  {
    read: { value: '9781565812314', symbology: 'ean13', gs1: null },
    android: { type: 'ean13', raw: '9781565812314' },
    ios: { type: 'ean13', data: '9781565812314' },
    typed: ']E3978156581231452250',
  },
  {
    read: { value: LABEL, symbology: 'code128', gs1: FIELDS },
    android: { type: 'code128', raw: `]C1${LABEL}` },
    ios: { type: 'code128', data: LABEL },
    typed: `]C1${LABEL}`,
  },
  {
    read: { value: LABEL, symbology: 'datamatrix', gs1: FIELDS },
    android: { type: 'datamatrix', raw: GS + LABEL },
    ios: { type: 'datamatrix', data: LABEL },
    typed: `]d2${LABEL}`,
  },
  {
    read: { value: 'T1', symbology: 'pdf417', gs1: null },
    android: { type: 'pdf417', raw: 'T1' },
    ios: { type: 'org.iso.PDF417', data: 'T1' },
    typed: ']L2T1',
  },
  {
    read: { value: '+A123', symbology: 'code39', gs1: null },
    android: { type: 'code39', raw: '+A123' },
    ios: { type: 'org.iso.Code39', data: '+A123' },
    typed: ']A0+A123',
  },
  {
    read: { value: '09520000000011', symbology: 'itf', gs1: null },
    android: { type: 'itf14', raw: '09520000000011' },
    ios: { type: 'itf14', data: '09520000000011' },
    typed: ']I109520000000011',
  },
];

describe.each(CODES)('$read.symbology', ({ read, android, ios, typed }) => {
  test("Android's camera gives the one spelling", () => {
    expect(spellCameraRead({ data: 'for display', ...android })).toEqual(read);
  });

  test("iOS's camera gives the one spelling", () => {
    expect(spellCameraRead(ios)).toEqual(read);
  });

  test('a keyboard scanner gives the one spelling', () => {
    expect(spellTypedRead(typed)).toEqual(read);
  });
});

describe('camera events', () => {
  test("a contact code keeps its whole card, not Android's summary", () => {
    const card = 'MECARD:N:Okafor,Ben;TEL:+15550100;;';

    expect(spellCameraRead({ type: 'qr', data: 'Ben Okafor', raw: card }).value).toBe(card);
  });

  test('a Codabar without its start and stop letters is partial', () => {
    expect(spellCameraRead({ type: 'Codabar', data: '123456' }).partial).toBe(true);
  });

  test.each([
    ['0CSSBD', ['code32'], 'A012345676', 'code32'],
    ['0CSSBD', [], '0CSSBD', 'code39'],
    ['-12345678', ['pzn'], '-12345678', 'pzn'],
    ['-12345679', ['pzn'], '-12345679', 'code39'],
  ])('Code 39 %s in a service naming %j is %s, a %s', (data, named, value, symbology) => {
    expect(spellCameraRead({ type: 'code39', data }, named)).toMatchObject({ value, symbology });
  });
});

describe('typed lines', () => {
  test.each(['B77', 'B77\r', 'B77\n', '\nB77\r\n'])('%j is B77, of unknown type', (line) => {
    expect(spellTypedRead(line)).toEqual({ value: 'B77', symbology: 'unknown', gs1: null });
  });

  test('the chosen character stands for the separator in GS1 data', () => {
    const read = spellTypedRead(LABEL.replace(GS, '~'), '~');

    expect(read).toMatchObject({ value: LABEL, gs1: FIELDS });
  });

  test('the chosen character stays itself in other codes', () => {
    expect(spellTypedRead('A~1', '~').value).toBe('A~1');
  });
});

describe('tag ids', () => {
  test.each([
    ['Android', { id: '44332211000104E0', techTypes: ['android.nfc.tech.NfcV'] }],
    ['iOS', { id: 'E004010011223344', tech: 'iso15693' }],
  ])('an ISO 15693 id from %s starts with E0', (_, tag) => {
    expect(spellTagId(tag)).toBe('E004010011223344');
  });

  test('the id of another kind of tag keeps its order', () => {
    const tag = { id: '04A2B3C4D5E6E0', techTypes: ['android.nfc.tech.NfcA'] };

    expect(spellTagId(tag)).toBe('04A2B3C4D5E6E0');
  });
});

test("a scanner's STX and ETX are no part of the value", () => {
  expect(spellTypedRead('\u0002K41\u0003\r').value).toBe('K41');
});
