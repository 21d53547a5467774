import { valueOf } from './columns.js';

/** Whether a line of their relation is one of these `lines`. */
export function conditionOf({ only, details }, { bind, bindJson }) {
  const conditions = ['true'];
  if (only) conditions.push(`status = any(${bind(only, 'text[]')})`);
  if (details) conditions.push(`details @> ${bindJson(details)}`);
  return `(${conditions.join(' and ')})`;
}

/** What one line adds to a figure. */
export function shareOf({ lines, sum }, scope) {
  return `case when ${conditionOf(lines, scope)} then ${sum ? valueOf(sum, scope) : '1'} else 0 end`;
}

export function addedUp({ sum }, shares) {
  return sum?.type === 'money' ? `round(sum(${shares}), 2)` : `sum(${shares})`;
}

/** `[relation, its figures]` pairs, so that each relation is read once for all of them. */
export function byRelation(figures, { relationOf }) {
  const relations = new Set(figures.map(({ lines }) => relationOf(lines)));
  return [...relations].map((relation) => [
    relation,
    figures.filter(({ lines }) => relationOf(lines) === relation),
  ]);
}

/** One row with each figure, as exact text, under its id. */
export function figuresSql(figures, scope) {
  const sources = byRelation(figures, scope).map(([relation, own]) => {
    const fields = own.map((figure) => `(${figureSql(figure, scope)})::text as "${figure.id}"`);
    return `(select ${fields} from ${relation}) as of_${relation}`;
  });
  return `select * from ${sources}`;
}

function figureSql(figure, scope) {
  const total = `coalesce(${addedUp(figure, shareOf(figure, scope))}, 0)`;
  if (!figure.outOf) return total;
  const whole = `count(*) filter (where ${conditionOf(figure.outOf, scope)})`;
  return `round(100.0 * ${total} / nullif(${whole}, 0), 1)`;
}
