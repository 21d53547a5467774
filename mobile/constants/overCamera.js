/** The colours of what lies over the camera, whose picture can be of any brightness. */
export const overCamera = {
  ground: '#000000',
  ink: '#FFFFFF',
  onInk: '#0C0D12',
  backdrop: 'rgba(12, 13, 18, 0.84)',
  edge: 'rgba(255, 255, 255, 0.16)',
  shade: 'rgba(0, 0, 0, 0.55)',
  wanted: '#8F88FF',
  unwanted: '#A0A5B4',
};

/** Solid fills by tone, to be told apart at arm's length in sunlight. */
export const verdictColours = {
  good: { fill: '#3DDC8C', onFill: '#052614' },
  warning: { fill: '#FFC043', onFill: '#2E1D00' },
  bad: { fill: '#D62B2B', onFill: '#FFFFFF' },
  neutral: { fill: '#E8EAF1', onFill: '#12131A' },
};

/** For the numbered boxes on a photo, where a pale grey would be lost on paper. */
export const markColours = { ...verdictColours, neutral: { fill: '#585E6E', onFill: '#FFFFFF' } };

/** The style that puts a view at a box of its parent. */
export function atBox({ x, y, width, height }) {
  return { position: 'absolute', left: x, top: y, width, height };
}
