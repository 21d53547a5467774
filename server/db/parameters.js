/**
 * Collects one statement's `values`. `bind(value, type)` returns the placeholder to write in its
 * text. PostgreSQL refuses a statement that does not use every placeholder that was made for it.
 */
export function createParameters() {
  const values = [];
  const placeholders = new Map();

  function bind(value, type = 'text') {
    const key = JSON.stringify([type, value]);
    if (!placeholders.has(key)) {
      values.push(value);
      placeholders.set(key, `$${values.length}::${type}`);
    }
    return placeholders.get(key);
  }

  return { values, bind };
}
