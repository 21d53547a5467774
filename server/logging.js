/**
 * Fastify's logger options. Addresses, headers and PostgreSQL's error details can hold scanned
 * values and secrets, so a line names only the route's pattern and the kind of error.
 */
export function loggerOptions(level, stream) {
  return { level, stream, serializers: { req: describeRequest, err: describeError } };
}

function describeRequest({ method, routeOptions }) {
  return { method, route: routeOptions?.url };
}

function describeError(error) {
  const { name, code, table, constraint, stack = '' } = error;
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  return { name, code, message: safeMessage(error), table, constraint, stack: frames.join('\n') };
}

/** PostgreSQL's data errors (class 22) and JSON's syntax errors quote the text at fault. */
function safeMessage({ name, code, message }) {
  return name === 'SyntaxError' || /^22...$/.test(code) ? 'Unreadable data' : message;
}
