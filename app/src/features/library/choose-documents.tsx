import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Document } from '@/db/library-tables';
import { Button, ButtonRow } from '@/ui/button';
import { countOf } from '@/ui/format';
import { openSheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useDocumentList } from './document-list';
import { DocumentRow } from './document-row';
import { FilterBox } from './filter-box';
import { pickAndImportPdfs } from './import-files';
import { useSelection } from './selection';

interface ChooserProps {
  multiple: boolean;
  onChosen(chosen: Document[]): void;
}

function Chooser({ multiple, onChosen }: ChooserProps): ReactNode {
  const [filter, setFilter] = useState('');
  const { rows, showMore } = useDocumentList({ shelf: 'all', sort: 'date', filter, onlyPdfs: true });
  const selection = useSelection();

  async function browse(): Promise<void> {
    const picked = await pickAndImportPdfs({ multiple });
    if (picked.length > 0) onChosen([...selection.chosen, ...picked]);
  }

  return (
    <>
      <View style={styles.margins}>
        <FilterBox placeholder="Filter by name" value={filter} onChange={setFilter} />
      </View>
      <FlatList
        data={rows}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        onEndReached={showMore}
        renderItem={({ item }) => (
          <DocumentRow
            document={item}
            isSelected={multiple ? selection.has(item) : undefined}
            onPress={multiple ? selection.toggle : (document) => onChosen([document])}
          />
        )}
        ListEmptyComponent={
          <Text colour="muted" centred style={styles.empty}>
            {rows && (filter ? 'No PDF has this name' : 'No PDFs yet')}
          </Text>
        }
      />
      <ButtonRow style={[styles.margins, styles.footer]}>
        {selection.chosen.length > 0 && (
          <Button
            label={`Add ${countOf(selection.chosen.length, 'PDF')}`}
            onPress={() => onChosen(selection.chosen)}
          />
        )}
        <Button label="Pick files" kind="secondary" icon={FolderOpen} onPress={browse} />
      </ButtonRow>
    </>
  );
}

/** Lets the user choose from the library or the system's picker. Empty if they give up. */
export async function choosePdfs({ multiple = false } = {}): Promise<Document[]> {
  const title = multiple ? 'Choose PDFs' : 'Choose a PDF';
  const chosen = await openSheet<Document[]>({ title, scrolls: false }, (close) => (
    <Chooser multiple={multiple} onChosen={close} />
  ));
  return chosen ?? [];
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.margin },
  footer: { paddingVertical: space.m },
  empty: { padding: space.xxl },
});
