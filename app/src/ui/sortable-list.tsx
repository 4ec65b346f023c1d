import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridProps } from 'react-native-sortables';
import { space } from './theme';
import { attempt } from './toast';

const HOLD_MS = 280;

/** For whatever can be tapped inside an item, so that letting go after a drag is not also a tap. */
export const HOLD_IS_NO_TAP = { delayLongPress: HOLD_MS, onLongPress: (): void => undefined };

/** How every sortable list of the app answers a finger. */
export function dragProps<Item>(
  onReorder: (items: Item[]) => unknown,
): Pick<
  SortableGridProps<Item>,
  'dragActivationDelay' | 'activeItemShadowOpacity' | 'enableActiveItemSnap' | 'onDragEnd'
> {
  return {
    dragActivationDelay: HOLD_MS,
    activeItemShadowOpacity: 0,
    enableActiveItemSnap: false,
    onDragEnd({ data, fromIndex, toIndex }) {
      if (fromIndex !== toIndex) attempt(() => onReorder(data));
    },
  };
}

interface SortableListProps<Item> {
  items: Item[];
  renderItem(item: Item, index: number): ReactNode;
  onReorder(items: Item[]): unknown;
  columns?: number;
  /** These scroll with the items. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** A scrolling list or grid whose items are reordered by holding and dragging. All are mounted at once. */
export function SortableList<Item extends { id: string }>({
  items,
  renderItem,
  onReorder,
  columns = 1,
  header,
  footer,
}: SortableListProps<Item>): ReactNode {
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();
  const gap = columns > 1 ? space.m : 0;
  return (
    <Animated.ScrollView
      ref={scrollableRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {header}
      <Sortable.Grid
        data={items}
        columns={columns}
        rowGap={gap}
        columnGap={gap}
        scrollableRef={scrollableRef}
        {...dragProps(onReorder)}
        activeItemScale={columns > 1 ? 1.08 : 1.02}
        overDrag={columns > 1 ? 'both' : 'vertical'}
        renderItem={({ item, index }) => renderItem(item, index)}
      />
      {footer}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.l,
    paddingHorizontal: space.margin,
    paddingTop: space.s,
    paddingBottom: space.margin,
  },
});
