import { SECTION_TITLES } from '@scanstead/client/scanDetail.js';
import { hasPlace, placeText } from '@scanstead/client/scanFacts.js';
import { usePhone } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { reportError } from '../../state/reportError.js';
import { Icon } from '../Icon.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { showNotice } from '../Notices.js';

const words = strings.history;

export function PlaceSection({ scan }) {
  const phone = usePhone();
  const { lat, lng } = scan;

  function openMap() {
    phone.device.showOnMap({ lat, lng }).catch((error) => {
      reportError(phone, error);
      showNotice(words.noMapsApp, 'bad');
    });
  }

  return (
    <ListSection title={SECTION_TITLES.place}>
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
