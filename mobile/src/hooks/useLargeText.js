import { useWindowDimensions } from 'react-native';

import { browserTextScale } from '../theme/browserTextScale';

const CRAMPED_WIDTH = 270;

/** Whether text is so large for this window that decoration should give way and rows should stack. */
export function useLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * browserTextScale) < CRAMPED_WIDTH;
}
