import { aimedLine } from './aimedLine.js';
import { findPrint } from './findPrint.js';
import { readLine } from './readLine.js';

/**
 * Ways to look at a guide box. The models err differently at each. The finder sees the box at
 * `scale`. The reader sees the line with margins set by `growth`, and widened by `stretch`. With
 * `bold`, both see only the boldest colour.
 */
const LOOKS = [
  { scale: 0.25, growth: 2.4, stretch: 1.3, bold: true },
  { scale: 0.33, growth: 2, stretch: 1.2, bold: false },
  { scale: 0.5, growth: 2, stretch: 1, bold: true },
  { scale: 0.25, growth: 2.3, stretch: 1, bold: false },
  { scale: 0.28, growth: 1.7, stretch: 1.1, bold: true },
];
/** Two fairly sure looks reach this, so clear print needs no more. */
const ENOUGH_VOTES = 1.5;
/** Edges and dirt come out as punctuation. */
const LETTER_OR_DIGIT = /[\p{L}\d]/u;
const NO_TEXT = { text: '', confidence: 0 };

/** The text that most looks at the box agree on. Each votes with the chance of its weakest character. */
export async function readBox(models, box) {
  const reads = new Map();
  for (const look of LOOKS) {
    const patches = await findPrint(models.finder, box, look);
    if (patches.length === 0) continue;
    const { text, chances } = await readLine(models, box, aimedLine(patches, box), look);
    if (!LETTER_OR_DIGIT.test(text)) continue;

    const earlier = reads.get(text) ?? { votes: 0, confidence: 0 };
    const votes = earlier.votes + Math.min(...chances);
    reads.set(text, { text, votes, confidence: Math.max(earlier.confidence, meanOf(chances)) });
    if (votes >= ENOUGH_VOTES) break;
  }
  const { text, confidence } = [...reads.values()].sort((a, b) => b.votes - a.votes)[0] ?? NO_TEXT;
  return { text, confidence };
}

function meanOf(numbers) {
  return numbers.reduce((sum, number) => sum + number) / numbers.length;
}
