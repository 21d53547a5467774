import { describeIssues } from '@scanstead/core/schemas/common.js';

/** A request that we refuse on purpose. Its message is written for the person who made it. */
export class Refusal extends Error {
  constructor(status, code, message, field) {
    super(message);
    Object.assign(this, { status, code, field });
  }
}

export function invalidField(field, message) {
  return new Refusal(400, 'invalid_input', `${field}: ${message}`, field);
}

export function notFound(thing) {
  return new Refusal(404, 'not_found', `That ${thing} does not exist.`);
}

/** The record, or a 404 that names what was looked for. */
export function found(record, thing) {
  if (!record) throw notFound(thing);
  return record;
}

export function parseOrRefuse(schema, input) {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const { code, message, field } = describeIssues(parsed.error.issues);
  throw new Refusal(400, code, message, field);
}

export function replyWithError(error, request, reply) {
  if (error instanceof Refusal) {
    const { status, code, message, field } = error;
    return reply.status(status).send({ code, message, field });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return reply.status(error.statusCode).send({ code: 'bad_request', message: error.message });
  }
  request.log.error({ err: error }, 'request failed');
  return reply
    .status(500)
    .send({ code: 'server_error', message: 'Something went wrong. Try again.' });
}
