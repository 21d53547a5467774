import { strings } from '../../locales/index.js';
import { EmptyState } from '../EmptyState.js';
import { CAPTURE_ICONS } from './ScanDock.js';

/** Stands where the camera's picture would, for a keyboard scanner and for tags. */
export function ReaderState({ scanner: { captureType, tags } }) {
  const { title, message } = tags.started ? strings.scan.nfc.waiting : strings.scan[captureType];
  return <EmptyState icon={CAPTURE_ICONS[captureType]} title={title} message={message} />;
}
