import { useWindowDimensions } from 'react-native';

/** The window's width divided by the system text scale: 320 points at 200% text hold as much text as 160. */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
