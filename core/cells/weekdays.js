import { WEEKDAY_NAMES, weekdayOf } from '../common/days.js';

const SHORT_NAME_LENGTH = 3;
const NOT_WEEKDAYS = { problem: 'is not a list of days. Write it like Mon-Fri or Sat, Sun.' };

/** "Mon-Wed, Sat" comes out as "Mon, Tue, Wed, Sat". */
export function readWeekdays(text) {
  const chosen = new Set();
  const spans = text.toLowerCase().replace(/ ?[-–] ?| to /g, '-');
  for (const span of spans.split(/[,; ]+/).filter(Boolean)) {
    const ends = span.split('-').map(weekdayNamed);
    if (ends.length > 2 || ends.includes(-1)) return NOT_WEEKDAYS;
    const [first, last = first] = ends;
    for (let day = first; day !== last; day = (day + 1) % WEEKDAY_NAMES.length) chosen.add(day);
    chosen.add(last);
  }
  if (chosen.size === 0) return NOT_WEEKDAYS;
  const names = WEEKDAY_NAMES.filter((name, day) => chosen.has(day));
  return { value: names.map(shortName).join(', ') };
}

/** Whether a list from `readWeekdays` holds this day (YYYY-MM-DD). */
export function hasWeekday(weekdays, day) {
  return weekdays.includes(shortName(weekdayOf(day)));
}

function shortName(name) {
  return name.slice(0, SHORT_NAME_LENGTH);
}

function weekdayNamed(name) {
  if (name.length < 2) return -1;
  return WEEKDAY_NAMES.findIndex((weekday) => weekday.toLowerCase().startsWith(name));
}
