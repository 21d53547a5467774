import { NOTHING } from './alphabet.js';
import { runModel } from './models.js';

/** The reader takes lines of this height, in pixels. */
const LINE_HEIGHT = 48;
/** The reader learnt mostly from Chinese, and seldom makes a space its first choice. */
const LEAST_CHANCE_OF_SPACE = 0.07;
const BEYOND_DOUBT = 0.9;

/** The `text` along a line, and the `chances` that its characters are right. */
export async function readLine({ reader, alphabet }, box, line, look) {
  const strip = withWholeLetters(line, look);
  const width = Math.round((LINE_HEIGHT * look.stretch * strip.length) / strip.height);
  const pixels = box.cut(strip, { width, height: LINE_HEIGHT }, look);
  const { data, dims } = await runModel(reader, pixels);

  const [, stepCount, chancesPerStep] = dims;
  const steps = Array.from({ length: stepCount }, (_, step) =>
    likeliestOf(alphabet, data.subarray(step * chancesPerStep)),
  );
  return spell(steps);
}

/** The finder learnt to shrink print by its area over its perimeter, so it is grown back by that. */
function withWholeLetters({ centre, angle, length, height }, { growth }) {
  const added = (growth * length * height) / (length + height);
  // The finder can stop short of a thin last letter, so the ends get more.
  return { centre, angle, length: length + added + height, height: height + added };
}

function likeliestOf(alphabet, chances) {
  const totals = new Map();
  for (const { character, place } of alphabet) {
    totals.set(character, (totals.get(character) ?? 0) + chances[place]);
  }
  const [[character, chance]] = [...totals].sort(([, a], [, b]) => b - a);
  const isSpace = character === NOTHING && totals.get(' ') >= LEAST_CHANCE_OF_SPACE;
  return { character: isSpace ? ' ' : character, chance };
}

/** One character can last several steps. A doubled one has a step of nothing in between. */
function spell(steps) {
  const runs = [];
  for (const { character, chance } of steps) {
    const run = runs.at(-1);
    if (run?.character === character) run.chance = Math.max(run.chance, chance);
    else runs.push({ character, chance });
  }
  const printed = runs.filter(({ character }) => character !== NOTHING);
  const text = printed.map(likeItsNeighbours).join('');
  return {
    text: text.trim().replace(/ +/g, ' '),
    chances: printed.filter(({ character }) => character !== ' ').map(({ chance }) => chance),
  };
}

/** A doubtful 0 between two capitals is an O, and a doubtful O between two digits is a 0. */
function likeItsNeighbours({ character, chance }, index, printed) {
  if (chance >= BEYOND_DOUBT) return character;
  const neighbours = [printed[index - 1]?.character, printed[index + 1]?.character].join('');
  if (character === '0' && /[A-Z]{2}/.test(neighbours)) return 'O';
  if (character === 'O' && /\d{2}/.test(neighbours)) return '0';
  return character;
}
