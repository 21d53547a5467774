/** Codes for `showToCamera`, placed in the camera's view. */

export const at = (x, y, value, symbology = 'qr') => ({
  value,
  symbology,
  box: { x, y, width: 60, height: 60 },
});
export const inTheMiddle = (value, symbology) => at(345, 637, value, symbology);
export const nearTheTop = (value, symbology) => at(345, 100, value, symbology);
export const sheetOf = (count) =>
  Array.from({ length: count }, (_, index) => at(100, 100 * index, `T${index + 1}`));
