import { useAssets } from 'expo-asset';
import { useRef } from 'react';
import { WebView } from 'react-native-webview';
import { DecoderPages } from './DecoderPages.js';

/** Runs the decoder's pages in hidden WebViews. */
export function DecoderHost({ withText }) {
  return <DecoderPages Page={DecoderWebView} withText={withText} />;
}

function DecoderWebView({ link, file }) {
  const webView = useRef(null);
  const [assets] = useAssets(file);
  if (!assets) return null;

  const reply = (text) => webView.current?.postMessage(text);
  return (
    <WebView
      ref={webView}
      source={{ uri: assets[0].localUri }}
      originWhitelist={['file://*']}
      allowFileAccess
      onMessage={({ nativeEvent }) => link.hearPage(nativeEvent.data, reply)}
      onRenderProcessGone={link.restartPage}
      onContentProcessDidTerminate={link.restartPage}
    />
  );
}
