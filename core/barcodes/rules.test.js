import { describe, expect, test } from 'vitest';
import { ruleSchema, symbologySchema } from '../schemas/rule.js';
import { namedSymbologies, passesRules } from './rules.js';
import { liveTypesFor, needsStills } from './symbologies.js';

const TICKET = { value: '412TKT99', symbology: 'qr' };
const ONLY_EAN = { field: 'symbology', op: 'equals', value: 'EAN-13' };

const serviceWith = (settings) => ({ symbologies: [], rules: [], ...settings });

describe('passesRules', () => {
  test.each([
    ['symbology', 'equals', 'Code 128, QR Code', true],
    ['symbology', 'equals', 'aztec', false],
    ['prefix', 'startsWith', '412', true],
    ['prefix', 'startsWith', 'TKT', false],
    ['prefix', 'matches', '9|41', true],
    ['prefix', 'matches', '9|TKT', false],
    ['prefix', 'between', '400-440', true],
    ['prefix', 'between', '413-440', false],
    ['regex', 'matches', 'TKT\\d+$', true],
    ['regex', 'matches', '^TKT', false],
    ['length', 'between', '8-12', true],
    ['length', 'between', '9-12', false],
    ['length', 'equals', '8', true],
  ])('%s %s "%s" on the QR code 412TKT99 is %s', (field, op, value, passes) => {
    expect(passesRules(serviceWith({ rules: [{ field, op, value }] }), TICKET)).toBe(passes);
  });

  test('one failing rule is enough to leave a code out', () => {
    const rules = [{ field: 'prefix', op: 'startsWith', value: '412' }, ONLY_EAN];

    expect(passesRules(serviceWith({ rules }), TICKET)).toBe(false);
  });

  test('a type that the service does not list is left out', () => {
    expect(passesRules(serviceWith({ symbologies: ['ean13'] }), TICKET)).toBe(false);
  });

  test.each(['unknown', 'upc_a'])('a read of type %s passes where EAN-13 does', (symbology) => {
    const service = serviceWith({ symbologies: ['ean13'], rules: [ONLY_EAN] });

    expect(passesRules(service, { value: '042100005264', symbology })).toBe(true);
  });

  test('a partial read never passes', () => {
    expect(passesRules(serviceWith(), { ...TICKET, partial: true })).toBe(false);
  });
});

describe('ruleSchema', () => {
  test.each([
    ['length', 'startsWith', '8', 'A length rule takes between or equals.'],
    ['length', 'between', '12-8', 'Put the smaller number first.'],
    ['length', 'between', 'long', 'Enter two numbers'],
    ['prefix', 'between', '40-440', 'the same number of digits'],
    ['symbology', 'equals', 'QR Code, Code 11', '"Code 11" is not a barcode type'],
  ])('%s %s "%s" is refused with its cause', (field, op, value, message) => {
    expect(ruleSchema.safeParse({ field, op, value }).error.issues[0].message).toContain(message);
  });

  test('a pattern that does not compile is refused', () => {
    expect(ruleSchema.safeParse({ field: 'regex', op: 'matches', value: '(' }).success).toBe(false);
  });
});

describe("a service's types", () => {
  test('a name as people write it becomes an id', () => {
    expect(symbologySchema.parse('Data Matrix')).toBe('datamatrix');
  });

  test('a rule names the types when the list is empty', () => {
    expect(namedSymbologies(serviceWith({ rules: [ONLY_EAN] }))).toEqual(['ean13']);
  });

  test('with none named, the camera looks for all its 13', () => {
    expect(liveTypesFor([])).toHaveLength(13);
  });

  test('stills are needed only for a type that the camera lacks', () => {
    expect([[], ['qr'], ['qr', 'databar']].map(needsStills)).toEqual([false, false, true]);
  });
});
