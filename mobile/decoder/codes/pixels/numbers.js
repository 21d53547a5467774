const LOWEST_MARK = 0.1;

export function meanOf(numbers) {
  let sum = 0;
  for (let at = 0; at < numbers.length; at += 1) sum += numbers[at];
  return sum / numbers.length;
}

export function medianOf(numbers) {
  return Float32Array.from(numbers).sort()[Math.floor(numbers.length / 2)];
}

/** How far greys typically lie from their mean: their standard deviation. */
export function contrastOf(greys) {
  return Math.sqrt(covarianceOf(greys, greys));
}

/** 1 when two rows of greys rise and fall together, and about 0 when they are unrelated. */
export function likenessOf(first, second) {
  return covarianceOf(first, second) / (contrastOf(first) * contrastOf(second) || 1);
}

function covarianceOf(first, second) {
  const firstMean = meanOf(first);
  const secondMean = meanOf(second);
  let sum = 0;
  for (let at = 0; at < first.length; at += 1) {
    sum += (first[at] - firstMean) * (second[at] - secondMean);
  }
  return sum / first.length;
}

/** `count` numbers spread evenly between `low` and `high`, each in the middle of its part. */
export function spreadBetween(low, high, count) {
  return Array.from({ length: count }, (_, index) => low + ((index + 0.5) * (high - low)) / count);
}

/**
 * From 0 to 1: how well `measures` meet `signs`, which give a `poor` and a `good` value for each.
 * One poor measure is enough to pull the result down.
 */
export function promiseOf(measures, signs) {
  let promise = 1;
  for (const [name, { poor, good }] of Object.entries(signs)) {
    promise *= Math.max(LOWEST_MARK, Math.min(1, (measures[name] - poor) / (good - poor)));
  }
  return promise;
}
