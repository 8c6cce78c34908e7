import {useWindowDimensions} from 'react-native';

const COMPACT_MAX_WIDTH = 360;
const COMPACT_MAX_HEIGHT = 700;

/** Whether the slot list and the pad need their tighter layout to fit on the screen together. */
export function useIsCompact(): boolean {
  const {width, height, fontScale} = useWindowDimensions();
  return width / fontScale <= COMPACT_MAX_WIDTH || height <= COMPACT_MAX_HEIGHT;
}
