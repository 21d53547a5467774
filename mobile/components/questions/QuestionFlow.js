import { Stack } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { useQuestionSteps } from '../../hooks/questions/useQuestionSteps.js';
import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { ProgressBar } from '../ProgressBar.js';
import { Screen } from '../Screen.js';
import { Tag } from '../Tag.js';
import { Text } from '../Text.js';
import { ChoiceAnswer, DropdownAnswer } from './ChosenAnswers.js';
import { PhotoAnswer } from './PhotoAnswer.js';
import { PlaceAnswer } from './PlaceAnswer.js';
import { ScannedAnswer } from './ScannedAnswer.js';
import { SignatureAnswer } from './SignatureAnswer.js';
import { NumberAnswer, TextAnswer } from './TypedAnswers.js';

const words = strings.questions;

const INPUTS = {
  text: TextAnswer,
  number: NumberAnswer,
  choice: ChoiceAnswer,
  dropdown: DropdownAnswer,
  secondaryScan: ScannedAnswer,
  photo: PhotoAnswer,
  signature: SignatureAnswer,
  gps: PlaceAnswer,
};
const TYPED = ['text', 'number'];

/** On iOS a signature's stroke to the right would otherwise swipe the screen away. */
const NO_SWIPE_BACK = { gestureEnabled: false };

/**
 * A whole screen that steps through `questions`. Their conditions and the service's checks read the
 * `scans` that they are asked for, which a run's questions do not have.
 *
 * `onSubmit` gets the finished answers and what was entered, and what it throws is shown.
 * `initialAnswers` are those stored already. `onProgress` gets each `{ answers, questionId }` that can
 * come back as `draft`.
 */
export function QuestionFlow(props) {
  const { service, title = words.title, submitLabel = words.submit, header, onLeave } = props;
  const input = useRef(null);
  const steps = useQuestionSteps(props, input);
  const { question, number, total, problem, warning } = steps;

  const footer = (
    <>
      {TYPED.includes(question?.type) ? null : <Banner message={problem} />}
      <Banner tone="warning" message={!problem && warning} />
      <View style={styles.row}>
        {number > 1 ? (
          <Button kind="secondary" label={words.previous} onPress={steps.back} />
        ) : null}
        <Button
          label={number === total ? submitLabel : words.next}
          busy={steps.busy}
          onPress={steps.forward}
          style={styles.fill}
        />
      </View>
    </>
  );

  return (
    <Screen title={title} onBack={onLeave} step={question?.id} footer={footer}>
      <Stack.Screen options={NO_SWIPE_BACK} />
      {header}
      {question ? (
        <Step inputRef={input} service={service} steps={steps} />
      ) : (
        <Text muted>{words.noneApplies}</Text>
      )}
    </Screen>
  );
}

function Step({ inputRef, service, steps }) {
  const { question, number, total } = steps;
  const Input = INPUTS[question.type];
  return (
    <>
      <ProgressBar label={words.step(number, total)} done={number} total={total} />
      <View style={[styles.row, styles.centred]}>
        <Text inBar kind="section" muted style={styles.fill}>
          {words.step(number, total)}
        </Text>
        {question.required ? (
          <Tag tone="accent" label={words.required} />
        ) : (
          <Tag label={words.optional} />
        )}
      </View>
      <Text kind="heading" role="heading" aria-live="polite">
        {question.prompt}
      </Text>
      <Input
        key={question.id}
        ref={inputRef}
        service={service}
        question={question}
        answer={steps.answer}
        problem={steps.problem}
        onChange={steps.change}
        onEnter={steps.forward}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  centred: { alignItems: 'center' },
  fill: { flex: 1 },
});
