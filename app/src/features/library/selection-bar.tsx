import { router } from 'expo-router';
import Combine from 'lucide-react-native/icons/combine';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Document } from '@/db/library-tables';
import { Button } from '@/ui/button';
import { space } from '@/ui/theme';
import { useDismiss } from '@/ui/use-dismiss';
import { showShareSheet } from '../share/share-sheet';
import { askToDelete } from './delete-documents';
import { OFFICE_ICONS } from './document-thumbnail';

export function SelectionBar({ chosen, onDone }: { chosen: Document[]; onDone(): void }): ReactNode {
  useDismiss(onDone);
  const canMerge = chosen.length >= 2 && chosen.every(({ mimeType }) => !OFFICE_ICONS[mimeType]);

  function merge(): void {
    router.push({ pathname: '/merge', params: { ids: chosen.map(({ id }) => id).join(',') } });
    onDone();
  }

  return (
    <View style={styles.bar}>
      <Button
        label="Share"
        kind="secondary"
        icon={Share}
        style={styles.button}
        disabled={chosen.length === 0}
        onPress={() => showShareSheet(chosen)}
      />
      <Button
        label="Merge"
        kind="secondary"
        icon={Combine}
        style={styles.button}
        disabled={!canMerge}
        onPress={merge}
      />
      <Button
        label="Delete"
        kind="danger"
        icon={Trash}
        style={styles.button}
        disabled={chosen.length === 0}
        onPress={async () => (await askToDelete(chosen)) && onDone()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1, paddingHorizontal: space.s },
});
