import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColourName, ICON_SIZE, useColours } from './theme';

/** Import each from `lucide-react-native/icons/NAME`: Metro would bundle every icon of the index. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  colour?: ColourName;
  size?: number;
  filled?: boolean;
}

export function Icon({ glyph: Shape, colour = 'ink', size = ICON_SIZE, filled }: IconProps): ReactNode {
  const color = useColours()[colour];
  return (
    <View aria-hidden>
      <Shape color={color} size={size} strokeWidth={1.8} fill={filled ? color : 'none'} />
    </View>
  );
}
