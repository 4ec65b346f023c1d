import { Directory, File } from 'expo-file-system';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { newDraftFolder } from '@/storage/drafts';
import { files } from './files';
import { nativeUri } from './native-uri';
import { guardSpace } from './no-space';
import type { IncomingFile } from './pick-files';
import type { OnFilesReceived } from './received-files.types';
import { isReceivedUrl, isShareUrl } from './received-url';
import { reportError } from './report-error';

/** Copying into a folder is the one call that asks an Android provider for the file's real name. */
async function copyIn(url: string): Promise<IncomingFile[]> {
  const folderUri = newDraftFolder('cache');
  const folder = new Directory(nativeUri(folderUri));
  folder.create({ intermediates: true });
  await guardSpace(() => new File(url).copy(folder));
  return files.list(folderUri);
}

async function takeShared(): Promise<IncomingFile[]> {
  const received: IncomingFile[] = [];
  try {
    for (const { contentUri } of await getResolvedSharedPayloadsAsync()) {
      if (contentUri?.startsWith('file:')) received.push(...(await copyIn(contentUri)));
    }
  } finally {
    clearSharedPayloads();
  }
  return received;
}

async function takeOpened(url: string): Promise<IncomingFile[]> {
  const received = await copyIn(url);
  // iOS leaves its own copy in the app's inbox.
  if (Platform.OS === 'ios' && url.includes('Inbox/')) await files.remove(url);
  return received;
}

export const onFilesReceived: OnFilesReceived = (receive) => {
  const take = (url: string | null): void => {
    if (url && isReceivedUrl(url)) receive(() => (isShareUrl(url) ? takeShared() : takeOpened(url)));
  };
  Linking.addEventListener('url', ({ url }) => take(url));
  Linking.getInitialURL().then(take, reportError);
};
