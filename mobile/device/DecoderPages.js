import codesPage from '../decoder/dist/decoder.html';
import textPage from '../decoder/dist/text.html';
import { codesLink, textLink } from './decoderLink.js';
import { DecoderSlot } from './DecoderSlot.js';

/**
 * Keeps the decoder's pages warm, each in a `Page`. `stillDecoder` works while this is mounted.
 * `textReader` needs `withText` too, because its page holds far more memory.
 */
export function DecoderPages({ Page, withText }) {
  return (
    <>
      <DecoderSlot link={codesLink}>
        <Page link={codesLink} file={codesPage} />
      </DecoderSlot>
      {withText ? (
        <DecoderSlot link={textLink}>
          <Page link={textLink} file={textPage} />
        </DecoderSlot>
      ) : null}
    </>
  );
}
