import { Platform } from 'react-native';

export const corners = {
  card: 24,
  rowGroup: 20,
  button: 16,
  input: 14,
  chip: 18,
  tile: 12,
  tag: 8,
};

export const spacing = { gutter: 16, inCard: 20, gap: 8, betweenSections: 12 };

export const heights = { mainButton: 52, button: 48, row: 56, twoLineRow: 64, chip: 36, touch: 44 };

const centredColumn = (maxWidth) => ({ width: '100%', maxWidth, alignSelf: 'center' });

/** Styles that keep content from stretching across a tablet. On a phone they change nothing. */
export const columns = {
  page: centredColumn(680),
  overCamera: centredColumn(560),
  dialog: centredColumn(400),
};

/** Android calls a screen a tablet's from this many points on its shorter side. */
export const TABLET_SIDE = 600;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  code: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
};

export const textStyles = {
  tabTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  title: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  section: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: fonts.code, fontSize: 15, lineHeight: 21 },
};

/** How far text follows the phone's text size. As in the system's screens, large kinds grow less. */
export const largestScales = { any: 2, title: 1.75, heading: 1.5, tabTitle: 1.4, inBar: 1.2 };
