import { useWindowDimensions } from 'react-native';

const NARROWEST_FULL_BAR = 350;
const NARROWEST_FULL_ROW = 260;
const TALLEST_SHORT_WINDOW = 660;

/** Text of twice the size leaves as little room as a window of half the width. */
function useWidthForText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Whether a name fits at its usual size in a bar that it shares with buttons. */
export function useHasRoomInBar() {
  return useWidthForText() >= NARROWEST_FULL_BAR;
}

/** Whether a row's words stay whole with an icon tile or a button beside them. */
export function useHasRoomInRow() {
  return useWidthForText() >= NARROWEST_FULL_ROW;
}

export function useIsShortWindow() {
  return useWindowDimensions().height <= TALLEST_SHORT_WINDOW;
}
