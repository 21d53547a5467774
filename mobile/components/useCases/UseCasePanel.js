import { findUseCase } from '@scanstead/core/useCases/index.js';
import { inputsOf } from '@scanstead/core/useCases/inputs.js';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { corners, heights, spacing } from '../../constants/metrics.js';
import { usePhone } from '../../contexts/PhoneContext.js';
import { useScanService } from '../../contexts/ScanSessionContext.js';
import { useUseCaseControls } from '../../hooks/useCases/useUseCaseControls.js';
import { strings } from '../../locales/index.js';
import { startRun } from '../../scanning/runs.js';
import { reportError } from '../../state/reportError.js';
import { Button, IconButton } from '../Button.js';
import { showNotice } from '../Notices.js';
import { darkBackground } from '../scan/Pill.js';
import { InputControl } from './InputControl.js';
import { ProgressTile } from './ProgressTile.js';
import { UseCaseSheet } from './UseCaseSheet.js';

const words = strings.useCases;

/** The controls that a use case adds to Scan, and the sheets that they open. */
export function UseCasePanel() {
  const service = useScanService();
  return findUseCase(service) ? <Panel service={service} /> : null;
}

function Panel({ service }) {
  const controls = useUseCaseControls();
  const { useCase, run } = controls;
  return (
    <>
      {useCase.run && !run ? (
        <StartButton service={service} run={useCase.run} isLoading={run === undefined} />
      ) : (
        <Controls service={service} controls={controls} />
      )}
      <UseCaseSheet service={service} controls={controls} />
    </>
  );
}

/** One input fits beside the progress. More get a row of their own. */
function Controls({ service, controls }) {
  const mayFind = service.settings.findByName && service.databaseId && !service.kiosk;
  const inputs = inputsOf(service)
    .filter(({ afterRead }) => !afterRead)
    .map((input) => <InputControl key={input.name} input={input} />);
  return (
    <>
      {inputs.length > 1 ? <View style={styles.row}>{inputs}</View> : null}
      <View style={styles.row}>
        <ProgressTile controls={controls} kiosk={service.kiosk} />
        {inputs.length === 1 ? inputs : null}
        {mayFind ? (
          <IconButton
            icon="search"
            label={words.find.title}
            onPress={() => controls.openSheet({ kind: 'find' })}
            style={styles.find}
          />
        ) : null}
      </View>
    </>
  );
}

function StartButton({ service, run: { noun, mayRecount }, isLoading }) {
  const phone = usePhone();
  const starting = useMutation({
    mutationFn: () => startRun(phone, service),
    onError(error) {
      reportError(phone, error);
      showNotice(words.notSaved, 'bad');
    },
  });
  const hasQuestions = mayRecount || service.questions.some(({ askAt }) => askAt === 'runStart');
  const ask = () => router.navigate({ pathname: '/runs/start', params: { serviceId: service.id } });

  return (
    <Button
      icon="play"
      label={words.run.start(noun)}
      busy={isLoading || starting.isPending}
      onPress={hasQuestions ? ask : starting.mutate}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.gap,
    pointerEvents: 'box-none',
  },
  find: {
    ...darkBackground,
    width: heights.mainButton,
    height: 'auto',
    minHeight: heights.mainButton,
    borderRadius: corners.button,
  },
});
