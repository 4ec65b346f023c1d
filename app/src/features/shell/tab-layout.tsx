import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import Files from 'lucide-react-native/icons/files';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { column, radius, space, useColours } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const TABS = [
  { name: 'index', label: 'Files', icon: Files },
  { name: 'tools', label: 'Tools', icon: LayoutGrid },
  { name: 'jobs', label: 'Jobs', icon: ListChecks },
  { name: 'settings', label: 'Settings', icon: Settings },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colours = useColours();
  const current = state.routes[state.index]?.name;
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colours.surface, borderColor: colours.rule, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={[column, styles.tabs]}>
        {TABS.map(({ name, label, icon }) => {
          const colour = name === current ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === current}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.mark, name === current && { backgroundColor: colours.accentSoft }]}>
                <Icon glyph={icon} colour={colour} />
              </View>
              <Text variant="caption" colour={colour} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabLayout(): ReactNode {
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row' },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: space.s },
  mark: { paddingHorizontal: space.l, paddingVertical: space.xs, borderRadius: radius.control },
});
