import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';
import { useRoom } from './use-room';

/** Side by side in a wide window, and otherwise one after the other. */
export function Columns({ first, children }: { first: ReactNode; children: ReactNode }): ReactNode {
  const { isWide } = useRoom();
  const part = [styles.stack, isWide && styles.half];
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={part}>{first}</View>
      <View style={part}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xl },
  row: { flexDirection: 'row', gap: space.xxl },
  half: { flex: 1 },
});
