import { inputsOf } from '@scanstead/core/useCases/inputs.js';
import { usePreferences } from '../../contexts/PhoneContext.js';
import { useScanService, useScanSession } from '../../contexts/ScanSessionContext.js';
import { useLens } from '../../hooks/scan/useLens.js';
import { strings } from '../../locales/index.js';
import { offeredInputs, rememberInput } from '../../scanning/session/inputs.js';
import { Button } from '../Button.js';
import { ListRow, SwitchRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { Sheet } from '../Sheet.js';
import { InputOptions } from '../useCases/InputControl.js';

const words = strings.kiosk.setUp;

/** What an admin sets on the kiosk itself, after the PIN: its camera, and its own gate or direction. */
export function KioskSetUpSheet({ onClose }) {
  const session = useScanSession();
  const service = useScanService();
  const lens = useLens();
  const remembered = usePreferences(({ rememberedInputs }) => rememberedInputs[service.id]);
  const values = offeredInputs(service, remembered);
  const keptInputs = inputsOf(service).filter(({ keeps }) => keeps);

  return (
    <Sheet
      title={words.title}
      onClose={onClose}
      footer={<Button label={strings.common.done} onPress={onClose} />}
    >
      <ListSection>
        <SwitchRow
          icon="camera-reverse-outline"
          label={strings.scan.frontCamera}
          description={words.frontCamera}
          value={lens.isFront}
          onChange={lens.flip}
        />
        <ListRow
          icon="search-outline"
          label={words.zoom}
          value={words.zoomSteps[lens.zoomStep]}
          trailing={null}
          onPress={lens.stepZoom}
        />
      </ListSection>
      {keptInputs.map((input) => (
        <InputOptions
          key={input.name}
          title={input.label}
          input={input}
          value={values[input.name]}
          onChange={(value) => rememberInput(session, input, value)}
        />
      ))}
    </Sheet>
  );
}
