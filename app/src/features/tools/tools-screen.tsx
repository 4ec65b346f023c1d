import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Screen } from '@/ui/screen';
import { TEXT_STYLES, Text } from '@/ui/text';
import { radius, space, useColours } from '@/ui/theme';
import { useRoom } from '@/ui/use-room';
import { TOOLS } from './tools';

export function ToolsScreen(): ReactNode {
  const colours = useColours();
  const { isWide, isTablet } = useRoom();
  return (
    <Screen tab title="Tools">
      <View style={styles.grid}>
        {TOOLS.map(({ title, detail, icon, route }) => (
          <View key={title} style={[styles.tile, isWide && styles.third, { borderColor: colours.rule }]}>
            {/* Behind the words, so that the button's name is the title alone. */}
            <Pressable
              role="button"
              aria-label={title}
              onPress={() => router.push(route)}
              style={({ pressed }) => [
                StyleSheet.absoluteFill,
                { backgroundColor: pressed ? colours.accentSoft : colours.surface },
              ]}
            />
            <View style={isTablet ? styles.roomyWords : styles.words}>
              <Icon glyph={icon} colour="accent" size={isTablet ? 40 : 30} />
              <Text aria-hidden variant="title" style={styles.title}>
                {title}
              </Text>
              <Text variant="detail" colour="muted">
                {detail}
              </Text>
            </View>
          </View>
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
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  third: { flexBasis: '30%' },
  roomyWords: { padding: space.xl, paddingVertical: space.xxl, pointerEvents: 'none' },
  words: { padding: space.l, pointerEvents: 'none' },
  title: { marginTop: space.l, fontSize: TITLE_SIZE },
});
