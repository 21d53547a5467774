import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { corners, heights, spacing } from '../../constants/metrics.js';
import { usePhone } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { startRun } from '../../scanning/runs.js';
import { Button, IconButton } from '../Button.js';
import { showNotice } from '../Notices.js';
import { smoked } from '../scan/Pill.js';
import { InputControl } from './InputControl.js';
import { Standing } from './Standing.js';
import { WorkflowSheet } from './WorkflowSheet.js';

const words = strings.uses;

/** The one row of controls that a use adds to Scan, and the sheets that they open. */
export function WorkflowPanel({ service, workflow, onOutcomes, onRead }) {
  const { use, run, openSheet } = workflow;
  if (!use) return null;

  const mayFind = service.settings.findByName && service.databaseId && !service.kiosk;
  return (
    <>
      {use.run && !run ? (
        <StartButton service={service} noun={use.run.noun} isLoading={run === undefined} />
      ) : (
        <View style={styles.row}>
          <Standing workflow={workflow} kiosk={service.kiosk} />
          <InputControl workflow={workflow} />
          {mayFind ? (
            <IconButton
              icon="search"
              label={words.find.title}
              onPress={() => openSheet({ kind: 'find' })}
              style={styles.find}
            />
          ) : null}
        </View>
      )}
      <WorkflowSheet
        service={service}
        workflow={workflow}
        onRead={onRead}
        onClearCard={() => onOutcomes([])}
      />
    </>
  );
}

function StartButton({ service, noun, isLoading }) {
  const phone = usePhone();
  const starting = useMutation({
    mutationFn: () => startRun(phone, service),
    onError: () => showNotice(words.notSaved, 'bad'),
  });
  const hasQuestions = service.questions.some(({ askAt }) => askAt === 'runStart');
  const ask = () => router.push({ pathname: '/runs/start', params: { serviceId: service.id } });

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
    ...smoked,
    width: heights.mainButton,
    height: heights.mainButton,
    borderRadius: corners.button,
  },
});
