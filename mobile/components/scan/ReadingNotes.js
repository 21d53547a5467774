import { MAX_CODES_PER_BATCH } from '@scanstead/core/common/limits.js';
import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';
import { ProgressBar } from '../ProgressBar.js';
import { Text } from '../Text.js';

const words = strings.scan.batch;

/** How far the decoder is with a still, and which of its codes are not in the list. */
export function ReadingNotes({ found: { finished, progress, problem, tooMany, leftOut, unread } }) {
  return (
    <>
      {finished ? null : (
        <>
          <ProgressBar label={words.reading} done={progress} total={1} />
          <Text kind="detail" muted>
            {words.reading}
          </Text>
        </>
      )}
      <Banner tone="warning" message={problem} />
      {tooMany ? <Banner tone="warning" message={words.tooMany(MAX_CODES_PER_BATCH)} /> : null}
      {unread.length > 0 ? <Banner tone="warning" message={words.unread(unread.length)} /> : null}
      {leftOut > 0 ? <Banner tone="neutral" message={words.leftOut(leftOut)} /> : null}
    </>
  );
}
