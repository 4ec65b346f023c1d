import { Paths } from 'expo-file-system';

/** iOS hands over a copy under the file's own name. */
export const providedName = async (url: string): Promise<string> => Paths.basename(url);
