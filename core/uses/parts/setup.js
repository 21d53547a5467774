/** Columns, settings and inputs that several uses share. */

export function column(name, type, help, example = '') {
  return { name, type, help, example };
}

export const STATUS = column('status', 'text', 'valid or invalid. Empty means valid.', 'valid');

export const VALID_DAYS = [
  column('validFrom', 'date', 'The first day, such as 2027-07-10. Empty means from the start.'),
  column('validUntil', 'date', 'The last day. Empty means that it never expires.'),
];

export const SAME_AS = column(
  'sameAs',
  'text',
  'Makes this row another code for the row with that value.',
);

export const PACK = column('pack', 'number', 'How many units this code stands for. Empty means 1.');

export function findByName(initial) {
  return {
    name: 'findByName',
    type: 'switch',
    label: 'Find by name',
    help: 'Operators may pick a row from the list when its code will not read.',
    initial,
  };
}

export const DIRECTION = {
  name: 'direction',
  label: 'Direction',
  type: 'choice',
  options: ['In', 'Out'],
};

export const QUANTITY = { name: 'quantity', label: 'Quantity', type: 'number' };
