import { useAccount } from '@scanstead/mobile/contexts/PhoneContext.js';
import { useLocalSearchParams } from 'expo-router';
import { createPortal } from 'react-dom';
import { SAMPLE_CODES } from '../../demo/sampleCodes.js';
import { showFile, showLabels } from './scene.js';
import './scenePicker.css';

const ROOM_BESIDE_PHONE = '(min-width: 960px)';

const TWELVE_CODES = Array.from({ length: 12 }, (_, index) => ({
  value: `A${100 + index}`,
  symbology: 'qr',
}));

const FOR_ANY_SERVICE = {
  'A sheet of 12 codes': TWELVE_CODES,
  'A GS1 label': [{ value: '(01)09520000000011(10)L7(17)271231', symbology: 'gs1datamatrix' }],
  'Printed text': [{ value: 'SN-48213' }],
  Nothing: [],
};

/** Chooses what the stand-in camera sees. In a narrow window it folds into a tab at the edge. */
export function ScenePicker() {
  const { serviceId } = useLocalSearchParams();
  const name = useAccount(({ services }) => services?.find(({ id }) => id === serviceId)?.name);
  const samples = SAMPLE_CODES[name] ?? [{ label: 'A QR code', value: 'A100', symbology: 'qr' }];

  function showTyped(form) {
    showLabels([{ value: form.get('value'), symbology: 'qr' }]);
    document.activeElement.blur();
  }

  return createPortal(
    <details className="scene-picker" open={matchMedia(ROOM_BESIDE_PHONE).matches}>
      <summary>Hold before the camera</summary>
      {samples.map((sample) => (
        <button key={sample.label} onClick={() => showLabels([sample])}>
          {sample.label} <code>{sample.value}</code>
        </button>
      ))}
      {Object.entries(FOR_ANY_SERVICE).map(([label, labels]) => (
        <button key={label} onClick={() => showLabels(labels)}>
          {label}
        </button>
      ))}
      <form action={showTyped}>
        <label>
          A value of your own
          <input name="value" placeholder="Type it and press Enter" required />
        </label>
      </form>
      <label>
        A picture file
        <input
          type="file"
          accept="image/*"
          onChange={({ target }) => target.files[0] && showFile(target.files[0])}
        />
      </label>
    </details>,
    document.body,
  );
}
