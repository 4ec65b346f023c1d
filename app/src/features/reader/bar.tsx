import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Glyph, Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { column, radius, space, useColours } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

export const BAR_HEIGHT = 56;
const SLIDE_MS = 160;
/** Labels under icons grow only this much with the system's text size, as in a tab bar. */
const LABEL_GROWTH = 1.3;

interface BarProps {
  edge: 'top' | 'bottom';
  isAway?: boolean;
  /** Floats over the page above a bottom bar, and stays when the bar goes. */
  above?: ReactNode;
  children: ReactNode;
}

/** A row of controls over one edge of the page, which can slide out of the way. */
export function Bar({ edge, isAway = false, above, children }: BarProps): ReactNode {
  const colours = useColours();
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(BAR_HEIGHT);
  const [translateY] = useState(() => new Animated.Value(0));
  const isTop = edge === 'top';
  const toValue = isAway ? (isTop ? -height : height) : 0;
  const headingFor = useRef(0);

  useEffect(() => {
    if (headingFor.current === toValue) return;
    headingFor.current = toValue;
    Animated.timing(translateY, {
      toValue,
      duration: SLIDE_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [toValue, translateY]);

  return (
    <Animated.View pointerEvents="box-none" style={[styles.edge, { [edge]: 0, transform: [{ translateY }] }]}>
      {above}
      <View
        aria-hidden={isAway}
        {...{ inert: isAway }}
        style={[
          isTop ? styles.top : [styles.bottom, { paddingBottom: bottom }],
          { backgroundColor: colours.ground, borderColor: colours.rule },
          isAway && !isTop && bottom > 0 && styles.unseen,
        ]}
      >
        <View
          style={[styles.row, !isTop && column]}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height + 1)}
        >
          {children}
        </View>
      </View>
    </Animated.View>
  );
}

export function BarTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="strong" numberOfLines={1} style={styles.title}>
      {children}
    </Text>
  );
}

interface BarButtonProps {
  icon: Glyph;
  label: string;
  /** Makes it one of a set of tools. */
  chosen?: boolean;
  onPress(): unknown;
}

export function BarButton({ icon, label, chosen, onPress }: BarButtonProps): ReactNode {
  const { accentSoft } = useColours();
  const colour = chosen ? 'accent' : 'ink';
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      aria-label={label}
      onPress={onPress}
      style={[styles.button, chosen && { backgroundColor: accentSoft }]}
    >
      <Icon glyph={icon} colour={colour} />
      <Text variant="caption" colour={colour} numberOfLines={1} maxFontSizeMultiplier={LABEL_GROWTH}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 0, right: 0 },
  top: { borderBottomWidth: StyleSheet.hairlineWidth },
  bottom: { borderTopWidth: StyleSheet.hairlineWidth },
  // What is left over the home indicator.
  unseen: { opacity: 0, pointerEvents: 'none' },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: BAR_HEIGHT, paddingHorizontal: space.xs },
  title: { flex: 1, marginHorizontal: space.xs },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});
