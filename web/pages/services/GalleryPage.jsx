import { Card, SimpleGrid, Text, Title } from '@mantine/core';
import { GALLERY } from '@scanstead/client/admin/services.js';
import { serviceWords as words } from '@scanstead/client/admin/words/services.js';
import { Link } from 'react-router';
import { Page } from '../../components/Page.jsx';
import { ServiceIcon } from './ServiceIcon.jsx';

export function GalleryPage() {
  return (
    <Page
      title={words.create}
      description={words.gallery}
      back={{ to: '/services', label: words.title }}
    >
      <SimpleGrid cols={{ base: 1, xs: 2, lg: 3 }}>
        {GALLERY.map(({ id, title, summary }) => (
          <Card key={id} component={Link} to={`/services/new/${id}`}>
            <ServiceIcon use={id} />
            <Title order={2} mt="sm">
              {title}
            </Title>
            <Text size="sm" c="dimmed">
              {summary}
            </Text>
          </Card>
        ))}
      </SimpleGrid>
    </Page>
  );
}
