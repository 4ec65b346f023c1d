import { getDocumentAsync } from 'expo-document-picker';
import { pickedBlobs } from './picked-blobs';

/** A file from outside that can be read for now. Copy it in to keep it. */
export interface IncomingFile {
  uri: string;
  name: string;
}

/** Empty when the user cancels. */
export async function pickFiles(mimeTypes: string[], { multiple = true } = {}): Promise<IncomingFile[]> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, multiple, base64: false });
  for (const { uri, file } of assets ?? []) if (file) pickedBlobs.set(uri, file);
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
}
