import { DecoderPages } from '@scanstead/mobile/device/DecoderPages.js';
import { Asset } from 'expo-asset';
import { useEffect, useRef, useState } from 'react';

/** What react-native-webview gives a page before its scripts run. */
const BRIDGE = `<script>
  window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };
</script>`;

/** An iframe stands in for the WebView, and runs the phone's own page. */
function DecoderFrame({ link, file }) {
  const frame = useRef(null);
  const [html, setHtml] = useState(null);

  useEffect(() => {
    fetch(Asset.fromModule(file).uri)
      .then((reply) => reply.text())
      .then(setHtml);

    function onMessage({ source, data }) {
      if (source !== frame.current?.contentWindow) return;
      link.hearPage(data, (text) => source.postMessage(text, '*'));
    }
    window.addEventListener('message', onMessage);
    return () => window.removeEventListener('message', onMessage);
  }, [link, file]);

  if (!html) return null;
  return (
    <iframe ref={frame} title="Decoder" sandbox="allow-scripts" srcDoc={BRIDGE + html} inert />
  );
}

export function DecoderHost({ withText }) {
  return <DecoderPages Page={DecoderFrame} withText={withText} />;
}
