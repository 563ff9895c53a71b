import { useWindowDimensions } from 'react-native';

/** At the largest iOS text size, body text is 53 pt for 17 pt, but React Native reports 3.571. */
const MAX_FONT_SCALE = 3.1;

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
