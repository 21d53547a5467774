import { GALLERY } from '@scanstead/client/admin/services.js';
import { serviceWords as words } from '@scanstead/client/admin/words/services.js';
import { router } from 'expo-router';
import { ListRow } from '../../components/ListRow.js';
import { ListSection } from '../../components/ListSection.js';
import { Screen } from '../../components/Screen.js';
import { iconOfService } from '../../components/services/iconOfService.js';
import { Text } from '../../components/Text.js';

export function GalleryScreen() {
  return (
    <Screen title={words.create}>
      <Text muted>{words.gallery}</Text>
      <ListSection>
        {GALLERY.map(({ id, title, summary }) => (
          <ListRow
            key={id}
            icon={iconOfService({ use: id })}
            label={title}
            aria-label={title}
            accessibilityHint={summary}
            description={summary}
            onPress={() => router.navigate(`/manage/services/new/${id}`)}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
