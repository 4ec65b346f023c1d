import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Document } from '@/db/library-tables';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space, useColours } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useOcr } from '../ocr/ocr-queue';
import { describeDocument, showDocumentMenu } from './document-menu';
import { DocumentThumbnail } from './document-thumbnail';
import { updateDocument } from './documents';

interface DocumentRowProps {
  document: Document;
  /** In place of the size and date. */
  detail?: ReactNode;
  /** Given while several rows can be chosen. */
  isSelected?: boolean;
  /** Shows the star and the menu. */
  hasActions?: boolean;
  onPress(document: Document): unknown;
  onLongPress?(document: Document): void;
}

export const DocumentRow = memo(function DocumentRow({
  document,
  detail,
  isSelected,
  hasActions,
  onPress,
  onLongPress,
}: DocumentRowProps): ReactNode {
  const colours = useColours();
  const { id, name, favourite } = document;
  const ocr = useOcr((states) => states[id]);
  const isSelecting = isSelected !== undefined;
  return (
    <View testID="document-row" style={[styles.row, { borderColor: colours.rule }]}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={() => onPress(document)}
        onLongPress={onLongPress && (() => onLongPress(document))}
        style={styles.main}
      >
        <DocumentThumbnail document={document} />
        <View style={styles.texts}>
          <Text testID="document-name" variant="strong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="detail" colour="muted" numberOfLines={2}>
            {detail ??
              (ocr ? `Reading text · ${Math.round(ocr.fraction * 100)}%` : describeDocument(document))}
          </Text>
        </View>
        {isSelecting && (
          <Icon
            glyph={isSelected ? CircleCheck : Circle}
            colour={isSelected ? 'accent' : 'muted'}
            size={24}
          />
        )}
      </Touchable>
      {hasActions && !isSelecting && (
        <View style={styles.actions}>
          <IconButton
            icon={Star}
            role="checkbox"
            aria-checked={favourite}
            label={`Favourite ${name}`}
            colour={favourite ? 'accent' : 'muted'}
            filled={favourite}
            onPress={() => updateDocument(id, { favourite: !favourite })}
          />
          <IconButton
            icon={EllipsisVertical}
            label={`More for ${name}`}
            colour="muted"
            onPress={() => showDocumentMenu(document)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.margin,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.m },
  // A right-to-left name would otherwise stand apart from its size and date.
  name: { textAlign: 'left' },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', marginRight: -space.m },
});
