import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@scanstead/core/common/days.js';
import { MAX_SCANS_PER_REQUEST } from '@scanstead/core/common/limits.js';
import sharp from 'sharp';
import { PICTURE } from './sampleData.js';

const SIGNATURE =
  '<path d="M60 200C140 20 170 60 120 210S230 90 240 170 300 110 320 170 380 130 430 140" fill="none" stroke="#12131A" stroke-width="5"/>';
const PHOTO =
  '<circle cx="360" cy="80" r="36" fill="#F2B655"/><path d="M0 300 150 110l110 130 70-70 150 130z" fill="#858B9B"/>';

/**
 * Posts a demo service's past `scans` and closed `runs` for the server to decide, oldest first.
 * Whatever would lie in the future is left out.
 */
export async function postHistory({ api, userIds }, serviceId, demo) {
  const recordOf = ({ by = 'sam', answers = {}, ...fields }) => ({
    id: randomUUID(),
    serviceId,
    userId: userIds[by],
    answers: Object.entries(answers).map(answerOf),
    ...fields,
  });
  const runs = (demo.runs ?? []).map(runOf);
  const scans = [...(demo.scans ?? []), ...runs.flatMap((run) => run.scans)]
    .filter(({ scannedAt }) => Date.parse(scannedAt) < Date.now())
    .sort((one, other) => one.scannedAt.localeCompare(other.scannedAt));

  await postRecords(
    api,
    'scan',
    scans.map((scan) => recordOf({ captureType: 'camera', ...scan })),
  );
  await postRecords(
    api,
    'run',
    runs.map(({ scans: own, ...run }) => recordOf({ ...run, scanCount: own.length })),
  );
}

function answerOf([questionId, value]) {
  return value === PICTURE
    ? { questionId, value: '', mediaPath: `${questionId}.png` }
    : { questionId, value: String(value) };
}

function runOf({ startedAt, start, end, scans }) {
  const id = randomUUID();
  const minutesIn = (minutes) =>
    new Date(Date.parse(startedAt) + minutes * MINUTE_MS).toISOString();
  return {
    id,
    name: Object.values(start)
      .filter((answer) => typeof answer === 'string')
      .join(' · '),
    startedAt,
    closedAt: minutesIn(scans.length + 1),
    answers: { ...start, ...end },
    scans: scans.map((scan, index) => ({
      ...scan,
      runId: id,
      scannedAt: minutesIn(index + 1),
      input: { ...start, ...scan.input },
    })),
  };
}

/** `kind` is scan or run. */
async function postRecords(api, kind, records) {
  const plural = `${kind}s`;
  for (let start = 0; start < records.length; start += MAX_SCANS_PER_REQUEST) {
    const reply = await api.post(`/${plural}`, {
      [plural]: records.slice(start, start + MAX_SCANS_PER_REQUEST),
    });
    const refused = reply[plural].find(({ error }) => error);
    if (refused) throw new Error(`The server refused a demo ${kind}: ${refused.error.message}`);
  }
  for (const { id, answers } of records) {
    for (const answer of answers.filter(({ mediaPath }) => mediaPath)) {
      await postPicture(api, `${kind}Id`, id, answer);
    }
  }
}

async function postPicture(api, ownerField, ownerId, { questionId, mediaPath }) {
  const drawing = questionId === 'signature' ? SIGNATURE : PHOTO;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="300">${drawing}</svg>`;
  const png = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).png().toBuffer();
  const form = new FormData();
  form.append(ownerField, ownerId);
  form.append('questionId', questionId);
  form.append('file', new Blob([png], { type: 'image/png' }), mediaPath);
  await api.post('/media', form);
}
