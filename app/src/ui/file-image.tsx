import { type ReactNode, useEffect, useState } from 'react';
import { Image, type ImageProps, View } from 'react-native';
import { files } from '@/platform/files';
import { reportError } from '@/platform/report-error';

/** An address that `<Image>` can show for a stored file. The last one stays until the next is ready. */
export function useFileUrl(uri: string | null | undefined): string | null {
  const [opened, setOpened] = useState<{ url: string; release(): void } | null>(null);
  useEffect(() => {
    if (!uri) return setOpened(null);
    let isWanted = true;
    files.openUrl(uri).then(
      (next) => (isWanted ? setOpened(next) : next.release()),
      (error: unknown) => isWanted && reportError(error),
    );
    return () => {
      isWanted = false;
    };
  }, [uri]);
  useEffect(() => opened?.release, [opened]);
  return opened?.url ?? null;
}

/** Shows a stored image whole. Give it a small one: a photo is decoded at its full size. */
export function FileImage({
  uri,
  style,
  ...props
}: { uri: string | null | undefined } & Omit<ImageProps, 'source'>): ReactNode {
  const url = useFileUrl(uri);
  return url ? (
    <Image resizeMode="contain" {...props} source={{ uri: url }} style={style} />
  ) : (
    <View style={style} />
  );
}
