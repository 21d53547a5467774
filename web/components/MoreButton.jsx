import { Button, Center } from '@mantine/core';
import { listWords } from '@scanstead/client/admin/words/lists.js';

/** Ends a list from `usePages`. */
export function MoreButton({ query }) {
  if (!query.hasNextPage) return null;
  return (
    <Center>
      <Button
        variant="default"
        loading={query.isFetchingNextPage}
        onClick={() => query.fetchNextPage()}
      >
        {query.isFetchNextPageError ? 'Could not load more. Try again' : listWords.more}
      </Button>
    </Center>
  );
}
