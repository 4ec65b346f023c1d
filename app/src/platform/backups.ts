/** Only iOS needs telling: Android's backup is off in the manifest, and a browser has none. */
export const keepPrivateFolderOutOfBackups = async (): Promise<void> => undefined;
