import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import { errorCodeOf } from '#contract/errors';
import { newDraftUri } from '@/storage/drafts';
import { files } from './files';
import type { IncomingFile } from './pick-files';
import { providedName } from './provided-name';
import type { Delivery, OnFilesReceived } from './received-files.types';
import { isFileUrl } from './received-url';
import { reportError } from './report-error';
import { offers, sharing } from './sharing.native';

/** Never into a folder: the library would then use the other app's name for the file as a path, unchecked. */
async function copyIn(url: string): Promise<IncomingFile> {
  const uri = newDraftUri('cache');
  try {
    await files.copy(url, uri);
  } catch (cause) {
    if (errorCodeOf(cause) === 'no-space') throw cause;
    // Android repeats a task's first intent when it is opened from Recents, but not the grant.
    throw new Error('That file can no longer be read. Open it again from the other app.', { cause });
  }
  return { uri, name: await providedName(url) };
}

async function takeOpened(url: string): Promise<IncomingFile[]> {
  const received = await copyIn(url);
  // iOS leaves its own copy in the app's inbox.
  if (Platform.OS === 'ios' && url.includes('Inbox/')) await files.remove(url);
  return [received];
}

/** Not the resolved payloads: resolving fetches a web address that was shared beside a file. */
const sharedUrls = (): string[] =>
  getSharedPayloads()
    .map(({ value }) => value)
    .filter(isFileUrl);

let shareBeingTaken = '';

async function takeShared(urls: string[]): Promise<IncomingFile[]> {
  const received: IncomingFile[] = [];
  try {
    for (const url of urls) received.push(await copyIn(url));
  } finally {
    // A newer share may have taken its place meanwhile.
    if (String(sharedUrls()) === String(urls)) {
      clearSharedPayloads();
      shareBeingTaken = '';
    }
  }
  return received;
}

/**
 * Reads what the native side holds instead of trusting events, which are lost while JavaScript is
 * starting and are never sent for the intent of a recreated Android activity.
 */
async function takeWaiting(receive: (delivery: Delivery) => void): Promise<void> {
  const urls = sharedUrls();
  if (urls.length > 0 && String(urls) !== shareBeingTaken) {
    shareBeingTaken = String(urls);
    receive(() => takeShared(urls));
  }

  const url = getLinkingURL();
  if (!url || !isFileUrl(url)) return;
  clearInitialURL();
  const offered = offers.get(url);
  if (!offered) return receive(() => takeOpened(url));
  // "Open with" comes straight back where this app is the default, so the other apps are offered instead.
  await sharing.sendFiles([offered]);
}

export const onFilesReceived: OnFilesReceived = (receive) => {
  const look = (): void => void takeWaiting(receive).catch(reportError);
  const subscriptions = [
    Linking.addEventListener('url', look),
    AppState.addEventListener('change', (state) => state === 'active' && look()),
  ];
  look();
  return () => {
    for (const subscription of subscriptions) subscription.remove();
  };
};
