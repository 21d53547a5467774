/** Lengths are in millimetres. Printers feed paper a little askew, so text keeps off a label's rim. */
const RIM = 1.5;
const SMALLEST_TEXT = 2.4;
const LARGEST_TEXT = 5;
const TEXT_SHARE_OF_HEIGHT = 0.105;

/**
 * A page's box is a little shorter than the paper: one that rounding made taller would be followed
 * by a blank sheet. It is as wide as the paper, because iOS scales a page to its width.
 */
export function sheetStyles({ paper, width, height }) {
  const textSize = Math.min(LARGEST_TEXT, Math.max(SMALLEST_TEXT, height * TEXT_SHARE_OF_HEIGHT));
  return `
@page { size: ${paper.name}; margin: 0 }
html { color: #000; background: #fff; -webkit-text-size-adjust: none }
body { margin: 0; font: ${textSize}mm/1.25 Helvetica, Arial, sans-serif }
section { position: relative; width: ${paper.width}mm; height: ${paper.height - RIM}mm }
section + section { break-before: page }

figure { position: absolute; width: ${width}mm; height: ${height}mm; margin: 0; overflow: hidden;
  display: flex; align-items: center }
svg { flex: none }
figcaption { box-sizing: border-box; min-width: 0 }
p { margin: 0; overflow: hidden; overflow-wrap: anywhere;
  display: -webkit-box; -webkit-box-orient: vertical }
.name { font-weight: bold }
.code { font-family: Menlo, Consolas, monospace; font-size: 0.9em }

.qr figcaption { padding-right: ${RIM}mm }
.qr p { -webkit-line-clamp: 3 }

.code128 figure { flex-direction: column; justify-content: center }
.code128 figcaption { width: 100%; padding: 0.3em ${RIM}mm 0; text-align: center }
.code128 p { -webkit-line-clamp: 1; word-break: break-all }
`;
}
