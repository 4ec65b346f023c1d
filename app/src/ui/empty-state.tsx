import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { radius, space, useColours } from './theme';
import { useRoom } from './use-room';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message?: string;
  danger?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show, or that has failed. */
export function EmptyState({ icon, title, message, danger, children }: EmptyStateProps): ReactNode {
  const colours = useColours();
  const { isLow } = useRoom();
  return (
    <View style={styles.centre}>
      {!isLow && (
        <View style={[styles.leaf, { backgroundColor: danger ? colours.dangerSoft : colours.accentSoft }]}>
          <Icon glyph={icon} size={34} colour={danger ? 'danger' : 'accent'} />
        </View>
      )}
      <Text role="heading" variant="title" centred>
        {title}
      </Text>
      {message && (
        <Text colour="muted" centred style={styles.narrow}>
          {message}
        </Text>
      )}
      {children && <View style={[styles.narrow, styles.actions]}>{children}</View>}
    </View>
  );
}

export function Loading({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label={label} size="large" color={useColours().accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.margin,
  },
  leaf: {
    width: 68,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.m,
    borderRadius: radius.page,
    borderTopRightRadius: radius.sheet,
  },
  narrow: { width: '100%', maxWidth: 320 },
  actions: { gap: space.s, marginTop: space.l },
});
