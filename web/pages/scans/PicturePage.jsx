import { Card, Image } from '@mantine/core';
import { useApi } from '@scanstead/client/ApiContext.js';
import { fetchPicture } from '@scanstead/client/fetchPicture.js';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';
import { Page } from '../../components/Page.jsx';
import { Loaded } from '../../components/States.jsx';

/** Where the link to a picture in a downloaded file leads. */
export function PicturePage() {
  const { ownerId, questionId } = useParams();
  const api = useApi();
  const query = useQuery({
    queryKey: ['/media', ownerId, questionId],
    queryFn: () => fetchPicture(api, ownerId, questionId),
    gcTime: 0,
  });

  return (
    <Page title="Picture" back={{ to: '/scans', label: 'Scans' }}>
      <Loaded query={query}>
        {(source) => (
          <Card>
            <Image
              src={source}
              alt="The photo or signature"
              mah="75vh"
              fit="scale-down"
              radius="md"
              bg="white"
            />
          </Card>
        )}
      </Loaded>
    </Page>
  );
}
