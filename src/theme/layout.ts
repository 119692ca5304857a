import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;

const MIN_BOTTOM_MARGIN = 12;
const MIN_SIDE_BY_SIDE_WIDTH = 300;
const MIN_REGULAR_WINDOW_WIDTH = 360;

/** The distance from the bottom edge of the screen to a bar or button pinned there. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
}

/** The distance from the bottom edge of the screen to the first point clear of the tab bar. */
export function useTabBarClearance(): number {
  return useBottomMargin() + TAB_BAR_HEIGHT + 16;
}

/** Reports whether the font is so large, for the window, that rows must stack vertically. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}

export function useIsWindowNarrow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}
