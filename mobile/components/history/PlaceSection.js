import { hasPlace, placeText } from '@scanstead/client/scanFacts.js';
import { useDevice } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { Icon } from '../Icon.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { showNotice } from '../Notices.js';

const words = strings.history;

export function PlaceSection({ scan }) {
  const { showOnMap } = useDevice();
  const { lat, lng } = scan;
  const openMap = () => showOnMap({ lat, lng }).catch(() => showNotice(words.noMapsApp, 'bad'));

  return (
    <ListSection title={words.place}>
      {hasPlace(scan) ? (
        <ListRow
          icon="location"
          role="link"
          label={placeText(scan)}
          description={words.openMap}
          trailing={<Icon name="open-outline" size={18} />}
          onPress={openMap}
        />
      ) : (
        <ListRow icon="location-outline" tone="neutral" label={placeText(scan)} />
      )}
    </ListSection>
  );
}
