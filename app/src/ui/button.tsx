import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { type ColourName, radius, space, useColours } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const KINDS = {
  primary: { fill: 'accent', text: 'onAccent' },
  secondary: { fill: 'accentSoft', text: 'accent' },
  plain: { fill: null, text: 'accent' },
  danger: { fill: 'dangerSoft', text: 'danger' },
} satisfies Record<string, { fill: ColourName | null; text: ColourName }>;

interface ButtonProps extends TouchableProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colours = useColours();
  const { fill, text } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      {...props}
      disabled={disabled || busy}
      style={[styles.button, fill && { minHeight: 52, backgroundColor: colours[fill] }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[text]} />
      ) : (
        icon && <Icon glyph={icon} colour={text} />
      )}
      <Text variant="strong" colour={text} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: Glyph;
  /** Its accessible name. */
  label: string;
  colour?: ColourName;
  filled?: boolean;
}

export function IconButton({ icon, label, colour, filled, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={[styles.centre, style]}>
      <Icon glyph={icon} colour={colour} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
