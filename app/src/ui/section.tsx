import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { space } from './theme';

export function Section({
  title,
  note,
  children,
}: {
  title: string;
  note?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={{ gap: space.s }}>
      <Text variant="label" colour="muted">
        {title}
      </Text>
      <View>{children}</View>
      {note && (
        <Text variant="detail" colour="muted">
          {note}
        </Text>
      )}
    </View>
  );
}
