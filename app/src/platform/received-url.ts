export const isShareUrl = (url: string): boolean => url.endsWith('://expo-sharing');

/** Addresses by which a phone hands files over. They are not routes. */
export const isReceivedUrl = (url: string): boolean => isShareUrl(url) || /^(content|file):/.test(url);
