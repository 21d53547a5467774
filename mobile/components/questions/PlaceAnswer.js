import { placeText } from '@scanstead/client/scanFacts.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext.js';
import { useDevice } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { Button } from '../Button.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { DeniedBanner } from './DeniedBanner.js';

const words = strings.questions;

export function PlaceAnswer({ answer, onChange }) {
  const { location } = useDevice();
  const { accent } = usePalette();
  const [unavailable, setUnavailable] = useState(false);
  const isFinding = !answer.value && !unavailable;

  const take = useEffectEvent((place) => {
    if (place) onChange({ value: placeText(place) });
    else setUnavailable(true);
  });
  useEffect(() => {
    return isFinding ? location.watch((place) => take(place)) : undefined;
  }, [location, isFinding]);

  if (unavailable) {
    return (
      <>
        <DeniedBanner message={words.place.unavailable} />
        <Button
          kind="secondary"
          label={strings.common.tryAgain}
          onPress={() => setUnavailable(false)}
        />
      </>
    );
  }

  return (
    <>
      <ListSection>
        <ListRow
          icon="location-outline"
          label={answer.value || words.place.finding}
          trailing={isFinding ? <ActivityIndicator color={accent.ink} /> : null}
        />
      </ListSection>
      <Button
        kind="secondary"
        icon="locate-outline"
        label={words.place.update}
        disabled={isFinding}
        onPress={() => onChange({})}
      />
    </>
  );
}
