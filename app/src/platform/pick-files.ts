import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { newDraftUri } from '@/storage/drafts';
import { files } from './files';
import { pickedBlobs } from './picked-blobs';

/** A file from outside that can be read for now. Copy it in to keep it. */
export interface IncomingFile {
  uri: string;
  name: string;
}

/** iOS has made a copy that is ours to take. Android's address is copied by whoever can show the progress. */
async function takeOver(uri: string): Promise<string> {
  if (Platform.OS !== 'ios') return uri;
  const draftUri = newDraftUri();
  await files.move(uri, draftUri);
  return draftUri;
}

/** Empty when the user cancels. */
export async function pickFiles(mimeTypes: string[], { multiple = true } = {}): Promise<IncomingFile[]> {
  // The library would copy on the main thread, where a large file freezes the app until Android ends it.
  const options = { type: mimeTypes, multiple, base64: false, copyToCacheDirectory: false };
  const picked: IncomingFile[] = [];
  for (const { uri, name, file: blob } of (await getDocumentAsync(options)).assets ?? []) {
    if (blob) pickedBlobs.set(uri, blob);
    picked.push({ name, uri: await takeOver(uri) });
  }
  return picked;
}
