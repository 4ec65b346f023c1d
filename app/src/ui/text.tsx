import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { environment } from '@/platform/environment';
import { type ColourName, TITLE_FONT, useColours } from './theme';

/** Titles are large already, and captions label icons in bars that cannot grow. */
const MOST_GROWTH = { display: 1.3, title: 1.5, caption: 1.4 };

function sized(fontSize: number, lineHeight: number, style?: TextStyle, mostGrowth = Infinity): TextStyle {
  const scale = Math.min(environment.textScale, mostGrowth);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale, ...style };
}

const SLAB: TextStyle = { fontFamily: TITLE_FONT, fontVariant: ['lining-nums'] };

export const TEXT_STYLES = {
  display: sized(34, 40, SLAB, MOST_GROWTH.display),
  title: sized(22, 28, SLAB, MOST_GROWTH.title),
  body: sized(16, 22),
  strong: sized(16, 22, { fontWeight: '600' }),
  label: sized(14, 20, { fontWeight: '600' }),
  detail: sized(14, 20, { fontVariant: ['tabular-nums'] }),
  caption: sized(12, 16, { fontWeight: '600', fontVariant: ['tabular-nums'] }, MOST_GROWTH.caption),
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  colour?: ColourName;
  centred?: boolean;
}

export function Text({ variant = 'body', colour = 'ink', centred, style, ...props }: TextProps): ReactNode {
  const color = useColours()[colour];
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[variant as keyof typeof MOST_GROWTH]}
      {...props}
      style={[TEXT_STYLES[variant], { color }, centred && { textAlign: 'center' }, style]}
    />
  );
}
