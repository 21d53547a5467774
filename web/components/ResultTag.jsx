import { RESULT_LABELS, toneOfScan } from '@scanstead/client/labels.js';
import { IoCheckmarkCircle, IoCloseCircle, IoCopy, IoDocumentText } from 'react-icons/io5';
import { Tag } from './Tag.jsx';

const ICONS = {
  valid: IoCheckmarkCircle,
  invalid: IoCloseCircle,
  duplicate: IoCopy,
  recorded: IoDocumentText,
};

export function ResultTag({ result, warning, unchecked }) {
  return (
    <Tag
      tone={toneOfScan({ result, warning, unchecked })}
      icon={ICONS[result]}
      label={RESULT_LABELS[result]}
    />
  );
}
