import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Screen } from '@/ui/screen';
import { TEXT_STYLES, Text } from '@/ui/text';
import { radius, space, useColours } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { TOOLS } from './tools';

export function ToolsScreen(): ReactNode {
  const colours = useColours();
  return (
    <Screen tab title="Tools">
      <View style={styles.grid}>
        {TOOLS.map(({ title, detail, icon, route }) => (
          <Touchable
            key={title}
            aria-label={title}
            onPress={() => router.push(route)}
            style={[styles.tile, { backgroundColor: colours.surface, borderColor: colours.rule }]}
          >
            <Icon glyph={icon} colour="accent" size={30} />
            <Text variant="title" style={styles.title}>
              {title}
            </Text>
            <Text variant="detail" colour="muted">
              {detail}
            </Text>
          </Touchable>
        ))}
      </View>
    </Screen>
  );
}

const TITLE_SIZE = 0.86 * (TEXT_STYLES.title.fontSize ?? 0);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minWidth: 7 * TITLE_SIZE,
    padding: space.l,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  title: { marginTop: space.l, fontSize: TITLE_SIZE },
});
