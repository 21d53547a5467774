import { inReadingOrder } from '../boxes.js';
import { CLOSE_LOOK, QUICK_LOOK, readBars } from './bars/readBars.js';
import { readStacked } from './bars/readStacked.js';
import { glance } from './glance.js';
import { readMaxiCode } from './maxicode/readMaxiCode.js';
import { boxOf } from './pixels/frames.js';
import { copiesOf } from './pixels/images.js';
import { bestFirst, findPlaces, likelyPlaces } from './places.js';
import { FURTHER_LOOKS, readSquare, USUAL_LOOK } from './squares/readSquare.js';
import { tryEach } from './tryEach.js';

const MOST_PIXELS_OF_SMALL_COPY = 1_000_000;
/** Turning a whole photo grey takes longer than reading its first codes from a reduced copy. */
const MOST_PIXELS_AT_FIRST = 4_000_000;
const FIRST_CODES = 12;
const MANY_CODES = 12;
const PATIENCE = { firstLook: 24, bars: 4, squares: 6 };

const FIRST_LOOKS = {
  bars: (search, place) => readBars(search, place, QUICK_LOOK),
  square: (search, place) => readSquare(search, place, USUAL_LOOK),
  maxicode: readMaxiCode,
};

/** First what is quick and reads most codes. Each step adds to the `search` that it is given. */
export const STEPS = [readFirstCodes, readAllPlaces, retryBars, retrySquares, glanceAtWhole];

/** Gives the operator the top of the list at once. */
async function readFirstCodes(search) {
  let shrink = 1;
  while ((search.size.width * search.size.height) / shrink ** 2 > MOST_PIXELS_AT_FIRST) shrink *= 2;
  search.copies = copiesOf(search.drawCopy(shrink));
  addPlaces(search, search.copies.filter(isSmall));
  const likely = inReadingOrder(likelyPlaces(search.places), ({ frame }) => boxOf(frame));
  await takeFirstLooks(search, likely.slice(0, FIRST_CODES));
}

/** The more codes are read before the large copies are searched, the less there is to measure. */
async function readAllPlaces(search) {
  const { copies, drawCopy } = search;
  while (copies[0].shrink > 1) copies.unshift(drawCopy(copies[0].shrink / 2));
  for (const copy of copies.filter((one) => !isSmall(one)).reverse()) {
    await takeFirstLooks(search, likelyPlaces(search.places));
    addPlaces(search, [copy]);
  }
  await takeFirstLooks(search, search.places);
}

async function retryBars(search) {
  const places = search.places.filter(({ kind }) => kind === 'bars');
  await tryEach(search, places, PATIENCE.bars, (place) => readBars(search, place, CLOSE_LOOK));
  await tryEach(search, places, PATIENCE.bars, (place) => readStacked(search, place));
}

async function retrySquares(search) {
  const places = search.places.filter(({ kind }) => kind === 'square');
  for (const look of FURTHER_LOOKS) {
    await tryEach(search, places, PATIENCE.squares, (place) => readSquare(search, place, look));
  }
}

/** Among many codes zxing is slow, and would only read again what has been read. */
async function glanceAtWhole(search) {
  if (search.findings.codes.length >= MANY_CODES) return;
  for (const copy of search.copies.filter(isSmall)) await glance(search, copy);
}

function isSmall({ image }) {
  return image.greys.length <= MOST_PIXELS_OF_SMALL_COPY;
}

function addPlaces(search, copies) {
  const found = copies.flatMap((copy) => findPlaces(search, copy));
  search.places = bestFirst([...search.places, ...found]);
}

function takeFirstLooks(search, places) {
  const fresh = places.filter(({ wasTried }) => !wasTried);
  return tryEach(search, fresh, PATIENCE.firstLook, (place) =>
    FIRST_LOOKS[place.kind](search, place),
  );
}
