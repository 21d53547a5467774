import { isStillAccepted } from '@scanstead/core/verdict/results.js';
import { submitAnswers } from '../../mobile/scanning/answerDrafts.js';
import { scanOf } from './callers.js';

const ANSWER_REFUSED = /^The answer to ".*?" is refused: /;

/** "valid", "valid: Too warm" or "invalid: Expired". */
const inWords = ({ result, reason, warning }) =>
  [result, warning || reason].filter(Boolean).join(': ');

/**
 * What a phone that is offline and the server each make of one scan, in words. An `answer` goes to the
 * service's first question, and gives "blocked: MESSAGE" if it is refused.
 */
export async function bothVerdicts({ admin, service, handset }, { value, station = '', answer }) {
  await handset.phone.preferences.setState({ station });
  const scan = await handset.scan(service, value);
  const isAnswered = answer !== undefined && isStillAccepted(scan);
  const answers = isAnswered ? [{ questionId: service.questions[0].id, value: answer }] : [];

  const {
    scans: [live],
  } = await admin.post('/scans', { scans: [scanOf(service, value, { station, answers })] });
  return {
    phone: isAnswered ? await answerOnPhone(handset, service, scan, answers) : inWords(scan),
    server: live.error ? live.error.message.replace(ANSWER_REFUSED, 'blocked: ') : inWords(live),
  };
}

async function answerOnPhone(handset, service, scan, answers) {
  const [refused] = await submitAnswers(
    handset.phone,
    { service, scans: [scan], askAt: 'scan' },
    answers,
  );
  return refused ? `blocked: ${refused.problem}` : inWords((await handset.storedScans()).at(-1));
}
