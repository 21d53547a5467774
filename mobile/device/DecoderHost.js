import { useAssets } from 'expo-asset';
import { useRef } from 'react';
import { WebView } from 'react-native-webview';
import decoderPage from '../decoder/dist/decoder.html';
import { hearPage, restartPage } from './decoderLink.js';
import { DecoderSlot } from './DecoderSlot.js';

/** Keeps the decoder page warm. `stillDecoder` and `textReader` work while it is mounted. */
export function DecoderHost() {
  return (
    <DecoderSlot>
      <DecoderWebView />
    </DecoderSlot>
  );
}

function DecoderWebView() {
  const webView = useRef(null);
  const [assets] = useAssets(decoderPage);
  if (!assets) return null;

  const reply = (text) => webView.current?.postMessage(text);
  return (
    <WebView
      ref={webView}
      source={{ uri: assets[0].localUri }}
      originWhitelist={['file://*']}
      allowFileAccess
      onMessage={({ nativeEvent }) => hearPage(nativeEvent.data, reply)}
      onRenderProcessGone={restartPage}
      onContentProcessDidTerminate={restartPage}
    />
  );
}
