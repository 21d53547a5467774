import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';
import { fonts, heights, spacing } from '../../constants/metrics.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { strings } from '../../locales/index.js';
import { useInputBox } from '../Field.js';
import { OptionList } from '../SelectField.js';
import { ClearAnswer } from './ClearAnswer.js';

export function ChoiceAnswer({ question, answer, onChange }) {
  const options = question.options.map((option) => ({ value: option, label: option }));
  return (
    <>
      <OptionList
        options={options}
        value={answer.value}
        onChange={(value) => onChange({ value })}
      />
      <ClearAnswer question={question} answer={answer} onChange={onChange} />
    </>
  );
}

export function DropdownAnswer({ question, answer, problem, onChange }) {
  const { card, text, textMuted } = usePalette();
  return (
    <View style={[useInputBox({ error: problem }), styles.box]}>
      <Picker
        accessibilityLabel={question.prompt}
        prompt={question.prompt}
        selectedValue={answer.value}
        onValueChange={(value) => onChange({ value })}
        dropdownIconColor={textMuted}
        itemStyle={{ color: text }}
        style={[styles.picker, { color: text, backgroundColor: card }]}
      >
        <Picker.Item label={strings.common.choose} value="" />
        {question.options.map((option) => (
          <Picker.Item key={option} label={option} value={option} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: spacing.gap, paddingRight: spacing.gap },
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: heights.mainButton,
    borderWidth: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});
