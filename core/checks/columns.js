import { namesRead } from './conditions.js';

/** The names of the database's columns that a service's checks and questions read. */
export function columnsReadByConditions({ checks, questions }) {
  const conditions = [...checks, ...questions].flatMap(({ when }) => when);
  return [...new Set(namesRead(conditions, 'column'))];
}

/** Those, and the columns that its card shows. */
export function columnsNamedBy(service) {
  return [...columnsReadByConditions(service), ...service.cardColumns];
}

/** A service's `checks`, `questions` and `cardColumns` once a column has another name. */
export function withColumnRenamed({ checks, questions, cardColumns }, from, to) {
  const renamed = (side) =>
    side?.subject === 'column' && side.name === from ? { ...side, name: to } : side;
  const withNewName = (item) => ({
    ...item,
    when: item.when.map((condition) => ({
      ...renamed(condition),
      other: renamed(condition.other),
    })),
  });
  return {
    checks: checks.map(withNewName),
    questions: questions.map(withNewName),
    cardColumns: cardColumns.map((name) => (name === from ? to : name)),
  };
}

/** Why a check or question does not fit this database, or undefined. */
export function missingColumnProblem({ when }, database) {
  return unknownNameProblem(namesRead(when, 'column'), database);
}

/** Names the first of these columns that the database lacks. An empty one may get any column yet. */
export function unknownNameProblem(names, { rowCount, columnNames }) {
  const missing = names.find((name) => !columnNames.includes(name));
  return missing && rowCount > 0 ? `The database has no column "${missing}".` : undefined;
}
