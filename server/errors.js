import { describeByteLimit } from '@scanstead/core/common/text.js';
import { describeIssues } from '@scanstead/core/schemas/common.js';

const LOCK_TIMED_OUT = '55P03';

const OUR_FAULT = {
  status: 500,
  code: 'server_error',
  message: 'Something went wrong. Try again.',
};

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

export function tooLarge(thing, maxBytes) {
  return new Refusal(413, 'too_large', `${thing} can be at most ${describeByteLimit(maxBytes)}.`);
}

export function busy() {
  return new Refusal(503, 'busy', 'Your organisation has too much under way. Try again shortly.');
}

/** The record, or a 404 that names what was looked for. */
export function found(record, thing) {
  if (!record) throw notFound(thing);
  return record;
}

export function parseOrRefuse(schema, input) {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  throw refusalOfIssues(parsed.error.issues);
}

function refusalOfIssues(issues) {
  const { code, message, field } = describeIssues(issues);
  return new Refusal(400, code, message, field);
}

export function replyWithError(error, request, reply) {
  const refusal = asRefusal(error, request);
  // A request whose caller has left is cut short on purpose.
  const level = reply.raw.destroyed ? 'info' : 'error';
  if (!refusal) request.log[level]({ err: error, req: request }, 'request failed');
  const { status, code, message, field } = refusal ?? OUR_FAULT;
  return reply.status(status).type('application/json').send({ code, message, field });
}

function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    return refusalOfIssues([{ path: instancePath.split('/').filter(Boolean), message }]);
  }
  if (error.code === LOCK_TIMED_OUT) return busy();
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return tooLarge('An upload', request.routeOptions.bodyLimit);
  }
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    return new Refusal(415, 'bad_request', 'Send JSON, with Content-Type: application/json.');
  }
  const isSendersFault = error.statusCode >= 400 && error.statusCode < 500;
  return isSendersFault ? new Refusal(error.statusCode, 'bad_request', error.message) : null;
}
