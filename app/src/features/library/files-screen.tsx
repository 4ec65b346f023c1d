import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import SquareCheck from 'lucide-react-native/icons/square-check';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { PullToRefresh } from '@/platform/pull-to-refresh';
import { IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { radius, space, useColours } from '@/ui/theme';
import { showError } from '@/ui/toast';
import { ContentHits } from '../content-search/content-hits';
import { useContentHits } from '../content-search/find-in-documents';
import { ResumeBanner } from '../scanner/resume-banner';
import { useSettings } from '../settings/settings-store';
import { AccessBanner } from './access-banner';
import { refreshDeviceIndex } from './device-index';
import { type Shelf, useDocumentList } from './document-list';
import { DocumentRow } from './document-row';
import { EmptyShelf } from './empty-shelf';
import { showAddMenu, showSortMenu } from './files-menus';
import { FilterBox } from './filter-box';
import { openDocument } from './open-document';
import { useSelection } from './selection';
import { SelectionBar } from './selection-bar';
import { ShelfTabs } from './shelf-tabs';

export function FilesScreen(): ReactNode {
  const colours = useColours();
  const [shelf, setShelf] = useState<Shelf>('all');
  const [filter, setFilter] = useState('');
  const [isRefreshing, setRefreshing] = useState(false);
  const sort = useSettings((settings) => settings.sort);
  const { rows, error, showMore } = useDocumentList({ shelf, sort, filter });
  const { hits, unreadCount } = useContentHits(filter, shelf);
  const selection = useSelection();
  const [askedToSelect, setAskedToSelect] = useState(false);
  const isSelecting = askedToSelect || selection.chosen.length > 0;
  const hasRows = !!rows?.length;

  const { clear } = selection;
  const stopSelecting = useCallback(() => {
    clear();
    setAskedToSelect(false);
  }, [clear]);

  function refresh(): void {
    setRefreshing(true);
    refreshDeviceIndex()
      .catch(showError)
      .finally(() => setRefreshing(false));
  }

  return (
    <Screen
      tab
      scrolls={false}
      title={isSelecting ? `${selection.chosen.length} selected` : 'Files'}
      actions={
        isSelecting ? (
          <IconButton icon={X} label="Stop selecting" onPress={stopSelecting} />
        ) : (
          hasRows && (
            <>
              <IconButton icon={SquareCheck} label="Select" onPress={() => setAskedToSelect(true)} />
              {shelf !== 'recent' && <IconButton icon={ArrowUpDown} label="Sort" onPress={showSortMenu} />}
            </>
          )
        )
      }
      footer={isSelecting && <SelectionBar chosen={selection.chosen} onDone={stopSelecting} />}
    >
      <FlatList
        testID="documents"
        data={rows}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={5}
        onEndReached={showMore}
        onEndReachedThreshold={2}
        contentContainerStyle={hasRows || hits.length > 0 ? styles.clearOfButton : styles.list}
        refreshControl={
          <PullToRefresh
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colours.accent}
            colors={[colours.accent]}
          />
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <AccessBanner />
            <ResumeBanner />
            <FilterBox placeholder="Search names and contents" value={filter} onChange={setFilter} />
            <ShelfTabs shelf={shelf} onChange={setShelf} />
          </View>
        }
        renderItem={({ item }) => (
          <DocumentRow
            document={item}
            hasActions
            isSelected={isSelecting ? selection.has(item) : undefined}
            onPress={isSelecting ? selection.toggle : openDocument}
            onLongPress={selection.toggle}
          />
        )}
        ListFooterComponent={isSelecting ? null : <ContentHits hits={hits} unreadCount={unreadCount} />}
        ListEmptyComponent={
          error ? (
            <EmptyState danger icon={CircleAlert} title="The list can’t be shown" message={error.message} />
          ) : rows && hits.length === 0 ? (
            <EmptyShelf shelf={shelf} filter={filter} />
          ) : null
        }
      />
      {hasRows && !isSelecting && (
        <IconButton
          icon={Plus}
          label="Add"
          colour="onAccent"
          onPress={showAddMenu}
          style={[styles.add, { backgroundColor: colours.accent }]}
        />
      )}
    </Screen>
  );
}

const ADD_BUTTON_SIZE = 56;

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  clearOfButton: { paddingBottom: ADD_BUTTON_SIZE + 2 * space.l },
  header: { gap: space.s, paddingHorizontal: space.margin, paddingTop: space.l },
  add: {
    position: 'absolute',
    right: space.margin,
    bottom: space.l,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: radius.sheet,
  },
});
