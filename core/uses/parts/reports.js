/**
 * A use's `report` has `figures`, an optional `chart` and `views`. Each of them names its `lines`:
 * one of the five shapes in server/reports/shapes, which say what options, fields and statuses they
 * have. A figure counts its lines, or adds up their `sum`, or gives their share `outOf` other lines.
 */

/** The statuses in a log of a scan that was let through and not voided. */
export const ACCEPTED = ['valid', 'recorded', 'warned', 'repeated', 'conflict'];

export const SCANS = { shape: 'log' };

export function only(lines, ...statuses) {
  return { ...lines, only: statuses };
}

/** The lines whose scans stored these details. */
export function having(lines, details) {
  return { ...lines, details };
}

/** A column that shows one of the shape's own fields. */
export function field(key, label, type = 'text') {
  return { source: 'field', key, label, type };
}

/** A column that shows what the scan stored in its `details`. */
export function detail(key, label, type = 'text') {
  return { source: 'detail', key, label, type };
}

/** A column that shows a cell of the row as it is now. */
export function cell(key, label, type = 'text') {
  return { source: 'cell', key, label, type };
}

/** A column that shows what was answered at the start or end of the line's run. */
export function runAnswer(key, label, type = 'text') {
  return { source: 'runAnswer', key, questionId: key, label, type };
}

/** A column that says whether the line's run is still open. */
export function runState(label) {
  return { source: 'runState', key: 'runState', label, type: 'text' };
}

/** A view of single scans, with these columns of the use's own and the answers to its questions. */
export function scansView(id, title, lines, columns = []) {
  return {
    id,
    title,
    lines,
    columns: [
      field('time', 'Time', 'time'),
      field('code', 'Code'),
      field('name', 'Name'),
      ...columns,
      field('status', 'Result'),
      field('reason', 'Reason'),
      field('station', 'Station'),
      field('username', 'Scanned by'),
    ],
    answers: ['scan', 'request'],
  };
}

export function logView(...columns) {
  return scansView('log', 'All scans', SCANS, columns);
}

/** A view with one line for each station, section or code, and a column for each figure. */
export function totalsView(id, title, { by, heading }, figures) {
  return {
    id,
    title,
    lines: { shape: 'totals', by, figures },
    columns: [
      field('label', heading),
      ...figures.map((figure) => field(figure.id, figure.label, figure.sum?.type ?? 'number')),
    ],
  };
}

export const SCAN_FIGURES = [
  { id: 'scans', label: 'Scans', lines: SCANS },
  { id: 'accepted', label: 'Accepted', lines: only(SCANS, ...ACCEPTED) },
  { id: 'conflicts', label: 'Conflicts', lines: only(SCANS, 'conflict'), tone: 'bad' },
  { id: 'duplicates', label: 'Duplicates', lines: only(SCANS, 'duplicate'), tone: 'warning' },
  { id: 'invalid', label: 'Invalid', lines: only(SCANS, 'invalid'), tone: 'bad' },
];

export const REPORT_OF_BLANK_SERVICE = {
  figures: SCAN_FIGURES,
  chart: {
    title: 'Scans by day',
    by: 'day',
    figures: [{ id: 'scans', label: 'Scans', lines: SCANS }],
  },
  views: [
    logView(),
    totalsView('stations', 'By station', { by: 'station', heading: 'Station' }, SCAN_FIGURES),
  ],
};
