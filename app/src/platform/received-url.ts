export const isFileUrl = (url: string): boolean => /^(content|file):/.test(url);

/** Addresses by which a phone hands files over. They are not routes. */
export const isReceivedUrl = (url: string): boolean => isFileUrl(url) || url.endsWith('://expo-sharing');
