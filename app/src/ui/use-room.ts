import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 640;
const LOW_UP_TO = 480;

/** The kind of window that the app has. Every layout that adapts asks here. */
export interface Room {
  width: number;
  /** A tablet, or a phone on its side: things stand side by side. */
  isWide: boolean;
  /** A phone on its side: whatever only decorates is left out. */
  isLow: boolean;
  isTablet: boolean;
  isLandscape: boolean;
}

export function roomOf({ width, height }: { width: number; height: number }): Room {
  const [isWide, isLow] = [width >= WIDE_FROM, height <= LOW_UP_TO];
  return { width, isWide, isLow, isTablet: isWide && !isLow, isLandscape: width > height };
}

export const useRoom = (): Room => roomOf(useWindowDimensions());
