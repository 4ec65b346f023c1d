import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { Row, type RowProps } from './row';
import { useColours } from './theme';
import { attempt } from './toast';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon'> {
  value: boolean;
  onChange(value: boolean): unknown;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const colours = useColours();
  return (
    <Row
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={(next) => attempt(() => onChange(next))}
          trackColor={{ false: colours.muted, true: colours.accent }}
          thumbColor={colours.paper}
          {...{ activeThumbColor: colours.paper }}
          style={{ marginLeft: 12 }}
        />
      }
    />
  );
}
