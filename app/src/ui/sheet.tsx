import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useId, useLayoutEffect, useState } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { setOverlay } from './overlays';
import { Text } from './text';
import { radius, space, useColours } from './theme';
import { useDismiss } from './use-dismiss';

interface SheetProps {
  title: string;
  /** A line under the title. */
  detail?: string;
  onClose(): void;
  /** Off for content that scrolls by itself; the sheet then takes most of the screen's height. */
  scrolls?: boolean;
  children: ReactNode;
}

const ENTER_MS = 180;

function SheetView({ title, detail, onClose, scrolls = true, children }: SheetProps): ReactNode {
  const colours = useColours();
  const { top, bottom } = useSafeAreaInsets();
  const [entered] = useState(() => new Animated.Value(0));
  useDismiss(onClose);

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(entered, {
      toValue: 1,
      duration: ENTER_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver,
    }).start();
  }, [entered]);

  const translateY = entered.interpolate({ inputRange: [0, 1], outputRange: [80, 0] });
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: top + space.xl }]}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colours.scrim, opacity: entered }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          !scrolls && styles.tall,
          { backgroundColor: colours.surface, paddingBottom: bottom, transform: [{ translateY }] },
        ]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="title" numberOfLines={3}>
              {title}
            </Text>
            {detail && (
              <Text variant="detail" colour="muted">
                {detail}
              </Text>
            )}
          </View>
          <IconButton icon={X} label="Close" colour="muted" onPress={onClose} />
        </View>
        {scrolls ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet, shown for as long as it is mounted. Its content renders at the root, outside the screen's contexts. */
export function Sheet(props: SheetProps): ReactNode {
  const key = useId();
  useLayoutEffect(() => setOverlay(key, <SheetView {...props} />));
  useLayoutEffect(() => () => setOverlay(key, null), [key]);
  return null;
}

let sheetsOpened = 0;

/** Opens a sheet from anywhere. Settles with what `close` is given, or undefined if it is dismissed. */
export function openSheet<Answer = void>(
  props: Omit<SheetProps, 'onClose' | 'children'>,
  render: (close: (answer: Answer) => void) => ReactNode,
): Promise<Answer | undefined> {
  const key = `sheet-${sheetsOpened++}`;
  return new Promise((resolve) => {
    const close = (answer?: Answer): void => {
      setOverlay(key, null);
      resolve(answer);
    };
    setOverlay(
      key,
      <SheetView {...props} onClose={() => close()}>
        {render(close)}
      </SheetView>,
    );
  });
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: { height: '85%' },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: space.m,
    paddingLeft: space.margin,
    paddingBottom: space.s,
  },
  titles: { flex: 1, paddingTop: space.s },
  content: { gap: space.m, paddingHorizontal: space.margin, paddingBottom: space.margin },
});
