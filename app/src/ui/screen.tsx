import { router, useFocusEffect } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode, useCallback, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Text } from './text';
import { column, space, useColours } from './theme';
import { useFootHeight } from './toast';

/** A screen opened by its address has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  title: string;
  /** A tab has a large title and no way back. */
  tab?: boolean;
  onBack?(): unknown;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** The main action, kept within thumb reach and above the keyboard. */
  footer?: ReactNode;
  /** Off for content that scrolls by itself; it then gets no margins either. */
  scrolls?: boolean;
  children: ReactNode;
}

/** Tells toasts its height, so that none covers the main action. */
function Footer({ children }: { children: ReactNode }): ReactNode {
  const { rule } = useColours();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useFootHeight.setState(height, true);
      return () => useFootHeight.setState(0, true);
    }, [height]),
  );
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={{ borderTopWidth: StyleSheet.hairlineWidth, borderColor: rule }}
    >
      <View style={[column, styles.margins, styles.footer]}>{children}</View>
    </View>
  );
}

export function Screen({
  title,
  tab,
  onBack = goBack,
  actions,
  footer,
  scrolls = true,
  children,
}: ScreenProps): ReactNode {
  const colours = useColours();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colours.ground, paddingTop: top, paddingLeft: left, paddingRight: right },
        !tab && { paddingBottom: bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={0} style={styles.fill}>
        <View style={[column, styles.header, tab && styles.tabHeader]}>
          {!tab && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
          <Text role="heading" variant={tab ? 'display' : 'title'} numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          {actions}
        </View>
        {tab && (
          <View style={[column, styles.margins]}>
            <View style={[styles.doubleRule, { borderColor: colours.accent }]} />
          </View>
        )}
        {scrolls ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[column, styles.content]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  margins: { paddingHorizontal: space.margin },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 56,
    paddingHorizontal: space.s,
  },
  tabHeader: { paddingLeft: space.margin, paddingTop: space.l, paddingBottom: space.xs },
  doubleRule: { height: 4, borderTopWidth: 1, borderBottomWidth: 1 },
  content: { flexGrow: 1, gap: space.xl, padding: space.margin },
  footer: { gap: space.s, paddingVertical: space.m },
});
