import { listWords } from '@scanstead/client/admin/words/lists.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';

/** Ends a list from `usePages`. */
export function MoreButton({ query }) {
  return (
    <>
      <Banner message={query.isFetchNextPageError && query.error.message} />
      {query.hasNextPage ? (
        <Button
          kind="secondary"
          label={listWords.more}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      ) : null}
    </>
  );
}
