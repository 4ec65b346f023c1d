import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from './text';

interface TitledProps {
  title: string;
  titleProps?: TextProps;
  detail?: ReactNode;
  detailLines?: number;
  children?: ReactNode;
}

/** A title over a quieter line, taking up the rest of a row. */
export function Titled({ title, titleProps, detail, detailLines, children }: TitledProps): ReactNode {
  return (
    <View style={styles.texts}>
      <Text {...titleProps} style={styles.left}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="detail" colour="muted" numberOfLines={detailLines} style={styles.left}>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  // A right-to-left name would otherwise stand apart from the line under it.
  left: { textAlign: 'left' },
});
