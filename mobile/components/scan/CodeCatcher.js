import { passesRules } from '@scanstead/core/rules.js';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { PaletteProvider } from '../../contexts/PaletteContext.js';
import { usePhone } from '../../contexts/PhoneContext.js';
import { useCamera } from '../../hooks/useCamera.js';
import { useLiveReader } from '../../hooks/useLiveReader.js';
import { strings } from '../../locales/index.js';
import { giveFeedback } from '../../scanning/giveFeedback.js';
import { Banner } from '../Banner.js';
import { AimFrame } from './AimFrame.js';
import { AimHint } from './AimHint.js';
import { CameraBanner } from './CameraBanner.js';
import { ScannerInput } from './ScannerInput.js';
import { Viewfinder } from './Viewfinder.js';

/** Reads a code that the service's rules allow, by camera or keyboard scanner, and saves nothing. */
export function CodeCatcher({ service, onRead }) {
  const phone = usePhone();
  const inFront = useIsFocused();
  const [problem, setProblem] = useState(null);
  const camera = useCamera(service);

  function take(read) {
    const passes = passesRules(service, read);
    giveFeedback(phone, passes ? 'neutral' : 'bad');
    setProblem(passes ? null : strings.scan.objections.filtered);
    if (passes) onRead(read);
  }

  const setting = {
    aim: { service, mode: 'single', view: camera.view },
    camera,
    isArmed: () => true,
    onRead: take,
    onProblem: setProblem,
  };
  const reader = useLiveReader(setting, { secondary: true });

  return (
    <PaletteProvider scheme="dark">
      <Viewfinder on={inFront} camera={camera} reader={reader} style={styles.square}>
        {camera.running ? <AimFrame view={camera.view} sights={reader.sights} /> : null}
        <View style={styles.notes}>
          <CameraBanner problem={camera.problem} />
          <Banner tone="caution" message={problem} />
          {camera.running ? (
            <AimHint sights={reader.sights} hint={strings.scan.hints.single} />
          ) : null}
        </View>
        {inFront ? <ScannerInput service={service} onRead={take} /> : null}
      </Viewfinder>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  square: { width: '100%', aspectRatio: 1, justifyContent: 'flex-end' },
  notes: { gap: spacing.gap, padding: spacing.betweenSections },
});
