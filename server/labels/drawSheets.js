import { cornerOf, labelsOn } from '@scanstead/core/labels/sheets.js';
import escapeHtml from 'escape-html';
import { drawBarcode } from './drawBarcode.js';
import { sheetStyles } from './sheetStyles.js';

const LONGEST_QUOTE = 40;

/** The `html` of a label for each row, or the `problem` of the first value that cannot have one. */
export function drawSheets(rows, { sheet, symbology, startAt }) {
  const pages = [];
  for (const [index, row] of rows.entries()) {
    const { svg, problem } = drawBarcode(row.value, symbology, sheet);
    if (problem) return { problem: `${quoted(row.value)} ${problem}` };

    const position = startAt - 1 + index;
    const page = Math.floor(position / labelsOn(sheet));
    pages[page] ??= [];
    pages[page].push(drawLabel(row, svg, cornerOf(sheet, position % labelsOn(sheet))));
  }

  const html = `<!doctype html>
<html>
<head><meta charset="utf-8"><title>Labels</title><style>${sheetStyles(sheet)}</style></head>
<body class="${symbology}">
${pages.map((labels) => `<section>${labels.join('')}</section>`).join('\n')}
</body>
</html>`;
  return { html };
}

function drawLabel({ value, response }, svg, { left, top }) {
  return `<figure style="left: ${left.toFixed(2)}mm; top: ${top.toFixed(2)}mm">${svg}<figcaption>
<p class="name" dir="auto">${escapeHtml(response)}</p><p class="code">${escapeHtml(value)}</p>
</figcaption></figure>`;
}

function quoted(value) {
  const characters = [...value];
  const ending = characters.length > LONGEST_QUOTE ? '…' : '';
  return `“${characters.slice(0, LONGEST_QUOTE).join('')}${ending}”`;
}
