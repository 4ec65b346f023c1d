/** The two strings that a page sends outside its channel, before anything else. */
export const PAGE_READY = '!ready';
export const PAGE_UNSUPPORTED = '!unsupported';

/** The page's global function that a phone's WebView calls with each string from the app. */
export const RECEIVE_FUNCTION = 'receiveFromApp';
