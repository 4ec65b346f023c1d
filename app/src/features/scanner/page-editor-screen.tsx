import { useMutation } from '@tanstack/react-query';
import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Turn } from '#contract/workbench/assemble';
import type { ScanFilter } from '#contract/workbench/scan';
import type { ScanPage } from '@/db/scan-tables';
import { Button, IconButton } from '@/ui/button';
import { Choice, type Option } from '@/ui/choice';
import { confirm, showMenu } from '@/ui/dialogs';
import { Loading } from '@/ui/empty-state';
import { FileImage } from '@/ui/file-image';
import { moveMenuItems } from '@/ui/reorder';
import { goBack, Screen } from '@/ui/screen';
import { SwitchRow } from '@/ui/switch-row';
import { SchemeContext, space, useColours } from '@/ui/theme';
import { attempt } from '@/ui/toast';
import { useDismiss } from '@/ui/use-dismiss';
import { CornerEditor, WHOLE_PHOTO } from './corner-editor';
import { ensureDetected } from './page-pictures';
import { askToRemove, useRetake } from './scan-actions';
import { editPage, type PageEdit, reorderPages, useOpenScan } from './scan-session';
import { usePicture } from './use-picture';

const FILTERS: Option<ScanFilter>[] = [
  { value: 'colour', label: 'Colour' },
  { value: 'original', label: 'Original' },
  { value: 'grey', label: 'Greyscale' },
  { value: 'bw', label: 'Black & white' },
];
const UNEDITED: PageEdit = { crop: null, rotation: 0, filter: 'original' };

function showPageMenu(page: ScanPage, pages: ScanPage[]): Promise<void> {
  function retake(): void {
    useRetake.setState({ pageId: page.id });
    goBack();
  }
  return showMenu({ title: `Page ${page.order + 1}` }, [
    { icon: Camera, title: 'Retake', onPress: retake },
    ...moveMenuItems(pages, page, reorderPages),
    {
      icon: Trash,
      title: 'Remove',
      danger: true,
      onPress: async () => (await askToRemove(page)) && goBack(),
    },
  ]);
}

function PageEditor({ page, pages }: { page: ScanPage; pages: ScanPage[] }): ReactNode {
  const colours = useColours();
  const { width, height } = useWindowDimensions();
  const [stored] = useState<PageEdit>({ crop: page.crop, rotation: page.rotation, filter: page.filter });
  const [edit, setEdit] = useState(stored);
  const [isCropping, setCropping] = useState(false);
  const [filtersAll, setFiltersAll] = useState(false);
  const preview = usePicture(page, isCropping ? null : edit);
  const photo = usePicture(page, isCropping ? UNEDITED : null).picture;
  const change = (values: Partial<PageEdit>): void => setEdit({ ...edit, ...values });

  async function leave(): Promise<void> {
    if (
      edit === stored ||
      (await confirm({ title: 'Drop your changes?', action: 'Drop changes', danger: true }))
    )
      goBack();
  }
  useDismiss(leave);

  const apply = useMutation({ mutationFn: () => editPage(page, edit, filtersAll), onSuccess: goBack });

  return (
    <Screen
      title={`Page ${page.order + 1} of ${pages.length}`}
      scrolls={false}
      onBack={leave}
      actions={<IconButton icon={EllipsisVertical} label="More" onPress={() => showPageMenu(page, pages)} />}
      footer={<Button label="Apply" busy={apply.isPending} onPress={apply.mutateAsync} />}
    >
      <View style={[styles.fill, width > height && styles.row]}>
        <View style={[styles.fill, { backgroundColor: colours.well }]}>
          {isCropping ? (
            photo && (
              <CornerEditor
                picture={photo}
                corners={edit.crop ?? WHOLE_PHOTO}
                onChange={(crop) => change({ crop })}
              />
            )
          ) : (
            <FileImage
              testID="page-preview"
              alt="The page as it will be saved"
              uri={preview.picture?.uri}
              style={styles.preview}
            />
          )}
          {(isCropping ? !photo : !preview.isCurrent) && (
            <ActivityIndicator
              aria-label="Drawing the page"
              size="large"
              color={colours.accent}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <ScrollView
          style={width > height ? styles.fill : styles.under}
          contentContainerStyle={styles.controls}
        >
          {isCropping ? (
            <View style={styles.buttons}>
              <Button
                label="Reset"
                kind="secondary"
                style={styles.grow}
                onPress={() => change({ crop: page.detectedCrop })}
              />
              <Button
                label="Whole photo"
                kind="secondary"
                style={styles.grow}
                onPress={() => change({ crop: null })}
              />
              <Button
                label="Preview"
                kind="secondary"
                style={styles.grow}
                onPress={() => setCropping(false)}
              />
            </View>
          ) : (
            <>
              <View style={styles.buttons}>
                <Button
                  label="Crop"
                  kind="secondary"
                  icon={Crop}
                  style={styles.grow}
                  onPress={() => setCropping(true)}
                />
                <Button
                  label="Rotate"
                  kind="secondary"
                  icon={RotateCw}
                  style={styles.grow}
                  onPress={() => change({ rotation: ((edit.rotation + 90) % 360) as Turn })}
                />
              </View>
              <Choice
                label="Filter"
                options={FILTERS}
                value={edit.filter}
                onChange={(filter) => change({ filter })}
              />
              {pages.length > 1 && (
                <SwitchRow title="Use this filter on all pages" value={filtersAll} onChange={setFiltersAll} />
              )}
            </>
          )}
        </ScrollView>
      </View>
    </Screen>
  );
}

export function PageEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const pages = useOpenScan()?.pages;
  const page = pages?.find((other) => other.id === id);
  const [wasThere, setWasThere] = useState(false);
  if (page && !wasThere) setWasThere(true);
  useEffect(() => page && attempt(() => ensureDetected(page)), [page]);

  if (pages && !page && !wasThere) return <Redirect href="/scanner" />;
  return (
    <SchemeContext value="dark">
      {/* A corner at the photo's left edge would start iOS's swipe back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {pages && page?.isDetected ? (
        <PageEditor page={page} pages={pages} />
      ) : (
        <Screen title="Page">
          <Loading label="Finding the page" />
        </Screen>
      )}
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  under: { flexGrow: 0, maxHeight: '50%' },
  preview: { flex: 1, margin: space.m },
  controls: { gap: space.s, paddingHorizontal: space.margin, paddingVertical: space.m },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  grow: { flexGrow: 1 },
});
