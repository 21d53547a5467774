import { MAX_MEDIA_BYTES } from '@scanstead/core/common/limits.js';
import { mediaFieldsSchema } from '@scanstead/core/schemas/media.js';
import { invalidField, parseOrRefuse, Refusal, tooLarge } from '../errors.js';

/** How each kind of file starts, in hexadecimal. The sender's own word is never taken for it. */
const IMAGE_STARTS = {
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e470d0a1a0a/,
  'image/webp': /^52494646.{8}57454250/,
};
const START_BYTES = 12;

/** Reads a multipart request into its checked fields and its `picture`. */
export async function readUpload(request) {
  const { fields, bytes } = await readParts(request).catch(explainUnreadable);
  const checked = parseOrRefuse(mediaFieldsSchema, {
    scanId: fields.getAll('scanId'),
    runId: fields.get('runId'),
    questionId: fields.get('questionId'),
  });
  if (!bytes) throw invalidField('file', 'Attach the picture.');
  return { ...checked, picture: { bytes, contentType: imageTypeOf(bytes) } };
}

async function readParts(request) {
  const fields = new URLSearchParams();
  let bytes;
  for await (const part of request.parts()) {
    if (part.type === 'file') bytes = await part.toBuffer();
    else fields.append(part.fieldname, part.value);
  }
  return { fields, bytes };
}

function explainUnreadable(error) {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge('A picture', MAX_MEDIA_BYTES);
  const message = 'Send multipart/form-data with scanId or runId, questionId and one file.';
  throw new Refusal(400, 'bad_request', message);
}

function imageTypeOf(bytes) {
  const start = bytes.toString('hex', 0, START_BYTES);
  const type = Object.keys(IMAGE_STARTS).find((name) => IMAGE_STARTS[name].test(start));
  if (!type) throw new Refusal(415, 'not_an_image', 'Send a JPEG, PNG or WebP picture.');
  return type;
}
