import { likelyPlaces } from './places.js';

/** A patterned wall can look like any number of codes. */
const MOST_LIKELY_PLACES = 100;

/**
 * Has `read` try the places that have no code yet, in their order. Each likely one gets its try.
 * The others are given up on once `patience` of them in a row gave nothing.
 */
export async function tryEach({ findings, mayGoOn }, places, patience, read) {
  const likely = likelyPlaces(places.filter(findings.isUnread)).slice(0, MOST_LIKELY_PLACES);
  let misses = 0;
  for (const place of places) {
    const isLikely = likely.includes(place);
    if ((misses >= patience && !isLikely) || !findings.isUnread(place)) continue;
    if (!(await mayGoOn())) return;

    place.wasTried = true;
    if (findings.add(await read(place))) misses = 0;
    else if (!isLikely) misses += 1;
  }
}
