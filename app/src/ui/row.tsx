import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { space, useColours } from './theme';
import { Titled } from './titled';
import { Touchable } from './touchable';

export interface RowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  /** In the icon's place: a thumbnail. */
  leading?: ReactNode;
  /** Controls after the row's own tappable part. */
  trailing?: ReactNode;
  /** Shows a chevron. */
  leadsOn?: boolean;
  /** Makes the row one of several choices. */
  chosen?: boolean;
  danger?: boolean;
  disabled?: boolean;
  onPress?(): unknown;
  /** Under the detail. */
  children?: ReactNode;
}

export function Tick({ isOn }: { isOn: boolean }): ReactNode {
  return <Icon glyph={isOn ? CircleCheck : Circle} colour={isOn ? 'accent' : 'muted'} size={24} />;
}

/** A ruled line of a list, menu or settings section. */
export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  leadsOn,
  chosen,
  danger,
  disabled,
  onPress,
  children,
}: RowProps): ReactNode {
  const colours = useColours();
  const content = (
    <>
      {leading ?? (icon && <Icon glyph={icon} colour={danger ? 'danger' : 'accent'} />)}
      <Titled
        title={title}
        titleProps={{ colour: danger ? 'danger' : 'ink', numberOfLines: 3 }}
        detail={detail}
      >
        {children}
      </Titled>
      {leadsOn && <Icon glyph={ChevronRight} colour="muted" size={18} />}
      {chosen !== undefined && <Tick isOn={chosen} />}
    </>
  );
  return (
    <View style={[styles.row, { borderColor: colours.rule }]}>
      {onPress ? (
        <Touchable
          role={chosen === undefined ? 'button' : 'radio'}
          aria-checked={chosen}
          disabled={disabled}
          onPress={onPress}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    minHeight: 56,
    paddingVertical: space.s,
  },
});
