import { toCanvas } from 'bwip-js/browser';
import { createStore } from 'zustand/vanilla';

/** An upright 3:4 sensor. As on Android, it sees more to the sides than a phone's screen shows. */
const SENSOR = { width: 2250, height: 3000 };
const SHEET = { width: 1380, height: 1800 };
const LARGEST_LABEL = { width: 1100, height: 800 };
const BAR_HEIGHT_MM = 12;
/** As in dev/pictures, which lies outside the workspaces that Metro reads. */
const BWIP_NAMES = { qr: 'qrcode', aztec: 'azteccode', itf: 'interleaved2of5', upc_a: 'upca' };
const TALL_TYPES = ['itf', 'code128'];

/** What the stand-in camera sees: a `picture` as `takeStill` gives it. */
export const scene = createStore(() => ({ picture: null }));

/** Lays out labels, each `{ value, symbology }`. One without a symbology is printed as text. */
export function showLabels(labels) {
  const columns = Math.floor(Math.sqrt(labels.length));
  const rows = Math.ceil(labels.length / columns);
  const cell = { width: SHEET.width / columns, height: SHEET.height / rows };
  const picture = paint((context) => {
    labels.forEach((label, index) => {
      const x = ((index % columns) - (columns - 1) / 2) * cell.width;
      const y = (Math.floor(index / columns) - (rows - 1) / 2) * cell.height;
      if (label.symbology) drawCode(context, label, { x, y, ...cell });
      else drawText(context, label.value, { x, y });
    });
  });
  scene.setState({ picture });
}

export async function showFile(file) {
  const image = await createImageBitmap(file);
  const scale = Math.min(SHEET.width / image.width, SENSOR.height / image.height);
  const [width, height] = [image.width * scale, image.height * scale];
  const picture = paint((context) =>
    context.drawImage(image, -width / 2, -height / 2, width, height),
  );
  scene.setState({ picture });
}

/** `draw` gets a desk whose middle is at 0, 0. */
function paint(draw) {
  const canvas = Object.assign(document.createElement('canvas'), SENSOR);
  const context = canvas.getContext('2d');
  const desk = context.createLinearGradient(0, 0, SENSOR.width, SENSOR.height);
  desk.addColorStop(0, '#8a7a68');
  desk.addColorStop(1, '#3d352e');
  context.fillStyle = desk;
  context.fillRect(0, 0, SENSOR.width, SENSOR.height);
  context.translate(SENSOR.width / 2, SENSOR.height / 2);
  draw(context);

  const uri = canvas.toDataURL('image/jpeg');
  return { uri, base64: uri.split(',')[1], ...SENSOR };
}

function drawCode(context, { value, symbology }, cell) {
  const code = toCanvas(document.createElement('canvas'), {
    bcid: BWIP_NAMES[symbology] ?? symbology,
    ...(TALL_TYPES.includes(symbology) && { height: BAR_HEIGHT_MM }),
    text: value,
    scale: 1,
    padding: 10,
    backgroundcolor: 'FFFFFF',
  });
  const room = (side) => Math.min(0.92 * cell[side], LARGEST_LABEL[side]) / code[side];
  const scale = Math.max(1, Math.floor(Math.min(room('width'), room('height'))));
  const [width, height] = [code.width * scale, code.height * scale];
  context.imageSmoothingEnabled = false;
  context.drawImage(code, cell.x - width / 2, cell.y - height / 2, width, height);
}

function drawText(context, text, { x, y }) {
  context.fillStyle = 'white';
  context.fillRect(x - 900, y - 300, 1800, 600);
  Object.assign(context, { fillStyle: 'black', font: '130px sans-serif' });
  Object.assign(context, { textAlign: 'center', textBaseline: 'middle' });
  context.fillText(text, x, y);
}
