import { Paths } from 'expo-file-system';
import { FileSystem } from 'react-native-file-access';

/** The name that another app gives its file, whose address is often just a number. It is text, never a path. */
export async function providedName(url: string): Promise<string> {
  if (!url.startsWith('content:')) return Paths.basename(url);
  // A provider need not answer questions about a file that it lets us read.
  const info = await FileSystem.stat(url).catch(() => null);
  return info?.filename ?? Paths.basename(url);
}
