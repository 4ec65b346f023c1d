import { useImperativeHandle, useMemo, useRef } from 'react';
import { WebView } from 'react-native-webview';
import { RECEIVE_FUNCTION } from '#contract/page-signals';
import type { PageFrameComponent } from './page-frame.types';

/** Workers need a real origin. Nothing is ever fetched from it, and `.invalid` never resolves. */
const BASE_URL = 'https://page.invalid/';

export const PageFrame: PageFrameComponent = ({ ref, html, title, onMessage, onGone }) => {
  const webView = useRef<WebView>(null);
  const source = useMemo(() => ({ html, baseUrl: BASE_URL }), [html]);
  useImperativeHandle(
    ref,
    () => ({
      // `postMessage` fires on `document` on Android and on `window` on iOS; this is the same on both.
      send: (text) => webView.current?.injectJavaScript(`${RECEIVE_FUNCTION}(${JSON.stringify(text)});true`),
    }),
    [],
  );

  return (
    <WebView
      ref={webView}
      source={source}
      accessibilityLabel={title}
      style={{ flex: 1, backgroundColor: 'transparent' }}
      // An address outside the whitelist would be opened in the browser without asking us.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === BASE_URL || url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={onGone}
      onContentProcessDidTerminate={onGone}
      domStorageEnabled={false}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls={false}
      allowsLinkPreview={false}
      fraudulentWebsiteWarningEnabled={false}
      bounces={false}
      overScrollMode="never"
      textZoom={100}
      minimumFontSize={1}
      contentInsetAdjustmentBehavior="never"
      // iOS's normal rate, as a number: Android's view is handed this unconverted, and a name ends the app.
      decelerationRate={0.998}
    />
  );
};
