// A line is the greys met on a straight way through the picture. Its stripes are dark or light.

/** Each grey becomes the mean of those within `reach` of it. */
export function smoothed(line, reach) {
  const means = new Float32Array(line.length);
  const last = line.length - 1;
  let sum = line[0] * (reach + 1);
  for (let at = 0; at < reach; at += 1) sum += line[Math.min(at, last)];
  for (let at = 0; at <= last; at += 1) {
    sum += line[Math.min(at + reach, last)] - line[Math.max(at - reach - 1, 0)];
    means[at] = sum / (2 * reach + 1);
  }
  return means;
}

/** Where each stripe is at its darkest or lightest. A dip of less than `leastStep` is no stripe. */
export function findStripes(line, leastStep) {
  const stripes = [];
  let lightest = 0;
  let darkest = 0;
  let heading = 'unknown';
  for (let at = 1; at < line.length; at += 1) {
    if (line[at] > line[lightest]) lightest = at;
    if (line[at] < line[darkest]) darkest = at;
    if (heading !== 'darker' && line[lightest] - line[at] > leastStep) {
      stripes.push(lightest);
      heading = 'darker';
      darkest = at;
    } else if (heading !== 'lighter' && line[at] - line[darkest] > leastStep) {
      stripes.push(darkest);
      heading = 'lighter';
      lightest = at;
    }
  }
  stripes.push(heading === 'darker' ? darkest : lightest);
  return stripes;
}
