import decoderPage from '@scanstead/mobile/decoder/dist/decoder.html';
import { hearPage } from '@scanstead/mobile/device/decoderLink.js';
import { DecoderSlot } from '@scanstead/mobile/device/DecoderSlot.js';
import { Asset } from 'expo-asset';
import { useEffect, useRef, useState } from 'react';

/** What react-native-webview gives a page before its scripts run. */
const BRIDGE = `<script>
  window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };
</script>`;

/** An iframe stands in for the WebView, and runs the phone's own page. */
function DecoderFrame() {
  const frame = useRef(null);
  const [html, setHtml] = useState(null);

  useEffect(() => {
    fetch(Asset.fromModule(decoderPage).uri)
      .then((reply) => reply.text())
      .then(setHtml);

    function onMessage({ source, data }) {
      if (source !== frame.current?.contentWindow) return;
      hearPage(data, (text) => source.postMessage(text, '*'));
    }
    window.addEventListener('message', onMessage);
    return () => window.removeEventListener('message', onMessage);
  }, []);

  if (!html) return null;
  return (
    <iframe ref={frame} title="Decoder" sandbox="allow-scripts" srcDoc={BRIDGE + html} inert />
  );
}

export function DecoderHost() {
  return (
    <DecoderSlot>
      <DecoderFrame />
    </DecoderSlot>
  );
}
