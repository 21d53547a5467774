import { StyleSheet } from 'react-native';
import { awaitsChoice } from '../../hooks/useAutoNext.js';
import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';
import { AimHint } from './AimHint.js';
import { Pill } from './Pill.js';
import { ResultCard } from './ResultCard.js';
import { CAPTURE_ICONS } from './ScanDock.js';
import { TriggerButton } from './TriggerButton.js';

const words = strings.scan;

/** What just happened and what to do next: a problem, the card or a hint, and the big button. */
export function ScanPrompt({ scanner }) {
  return (
    <>
      <Banner tone="caution" message={scanner.results.problem} />
      <News scanner={scanner} />
      <NextStep scanner={scanner} />
    </>
  );
}

function News({ scanner: { service, workflow, kiosk, results, camera, reader, means } }) {
  if (results.outcome) {
    return (
      <>
        <AimHint sights={reader.sights} />
        <ResultCard service={service} workflow={workflow} kiosk={kiosk} results={results} />
      </>
    );
  }
  if (results.problem || !workflow.ready) return null;
  if (results.savesUnderWay > 0) return <Pill label={words.checking} style={styles.centred} />;
  return camera.running ? <AimHint sights={reader.sights} hint={words.hints[means]} /> : null;
}

function NextStep({ scanner }) {
  const { service, workflow, results, camera, tags, trigger, means, captureType } = scanner;
  if (!workflow.ready || awaitsChoice(service, results.outcome)) return null;

  if (tags.started) return <TriggerButton label={words.nfc.stop} icon="stop" onPress={tags.stop} />;
  if (scanner.kiosk && tags.supported) {
    return (
      <TriggerButton label={words.triggers.nfc} icon={CAPTURE_ICONS.nfc} onPress={tags.start} />
    );
  }
  if (scanner.usesCamera && !camera.running) return null;
  if (!trigger) {
    const waits = results.holding && !scanner.goesOn;
    return waits ? <TriggerButton label={words.scanNext} onPress={results.clear} /> : null;
  }

  function start() {
    results.clear();
    trigger.start();
  }
  return (
    <TriggerButton
      label={words.triggers[means]}
      icon={CAPTURE_ICONS[captureType]}
      busy={trigger.busy || results.savesUnderWay > 0}
      onPress={start}
    />
  );
}

const styles = StyleSheet.create({
  centred: { alignSelf: 'center' },
});
