import { useWindowDimensions } from 'react-native';

// Below this width, in points at 100% text size, a long Polish word does not fit beside an icon.
const MIN_EFFECTIVE_WIDTH = 250;

/** Whether the phone's text size leaves a row no room for anything beside its text. */
export function useIsTextLarge() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_EFFECTIVE_WIDTH;
}
