import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 700;

/** True in large windows, where text and controls grow in proportion to the cube. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_SIDE;
}
