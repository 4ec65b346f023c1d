import { PAGE_READY, RECEIVE_FUNCTION } from '#contract/page-signals';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export function sendToApp(text: string): void {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

/** Call once, when the page can take messages: it also tells the app so. */
export function listenToApp(receive: (text: string) => void): void {
  Object.assign(window, { [RECEIVE_FUNCTION]: receive });
  window.addEventListener('message', ({ source, data }) => {
    if (source === window.parent && source !== window && typeof data === 'string') receive(data);
  });
  sendToApp(PAGE_READY);
}
