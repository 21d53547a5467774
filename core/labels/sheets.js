/** Every length here is in millimetres. */
export const INCH = 25.4;

const A4 = { name: 'A4', width: 210, height: 297 };
const LETTER = { name: 'Letter', width: 8.5 * INCH, height: 11 * INCH };

/**
 * Label sheets by Avery's product number, which other makers quote too. On each the labels are
 * centred on the paper, the rows touch, and `gap` lies between the columns.
 */
export const LABEL_SHEETS = [
  { id: 'L7160', paper: A4, across: 3, down: 7, width: 63.5, height: 38.1, gap: 2.54 },
  { id: 'L7163', paper: A4, across: 2, down: 7, width: 99.06, height: 38.1, gap: 2.54 },
  { id: 'L7165', paper: A4, across: 2, down: 4, width: 99.06, height: 67.73, gap: 2.54 },
  { id: 'L7651', paper: A4, across: 5, down: 13, width: 38.1, height: 21.17, gap: 2.54 },
  { id: '5160', paper: LETTER, across: 3, down: 10, ...fromInches(2.625, 1, 0.125) },
  { id: '5161', paper: LETTER, across: 2, down: 10, ...fromInches(4, 1, 0.1875) },
  { id: '5163', paper: LETTER, across: 2, down: 5, ...fromInches(4, 2, 0.1875) },
];

function fromInches(width, height, gap) {
  return { width: width * INCH, height: height * INCH, gap: gap * INCH };
}

export function findSheet(id) {
  return LABEL_SHEETS.find((sheet) => sheet.id === id);
}

export function labelsOn({ across, down }) {
  return across * down;
}

/** The top left corner of a sheet's label. Places count from 0, along each row. */
export function cornerOf({ paper, across, down, width, height, gap }, place) {
  const leftMargin = (paper.width - across * width - (across - 1) * gap) / 2;
  const topMargin = (paper.height - down * height) / 2;
  return {
    left: leftMargin + (place % across) * (width + gap),
    top: topMargin + Math.floor(place / across) * height,
  };
}
