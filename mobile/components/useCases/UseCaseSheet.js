import { useScanSession, useScanState } from '../../contexts/ScanSessionContext.js';
import { strings } from '../../locales/index.js';
import { clearResult } from '../../scanning/session/card.js';
import { setInput } from '../../scanning/session/inputs.js';
import { finishWaitingRead } from '../../scanning/session/save.js';
import { scanRow } from '../../scanning/session/scanRead.js';
import { closeSheet } from '../../scanning/session/sheets.js';
import { Sheet } from '../Sheet.js';
import { FindByNameSheet } from './FindByNameSheet.js';
import { InputOptions } from './InputControl.js';
import { LinePad } from './LinePad.js';
import { NumberPad } from './NumberPad.js';
import { ProgressSummary, RowsLeft } from './Progress.js';
import { RunSheet } from './RunSheet.js';

const words = strings.useCases;

/** The sheet that the use case's controls have open, if any. */
export function UseCaseSheet({ service, controls }) {
  const session = useScanSession();
  const sheet = useScanState((state) => state.sheet);
  const { run, progress } = controls;
  const close = () => closeSheet(session);
  const clearCard = () => clearResult(session);

  function enter(value) {
    close();
    setInput(session, sheet.input, value);
  }

  switch (sheet?.kind) {
    case 'run':
      return controls.contents ? (
        <RunSheet service={service} controls={controls} onChanged={clearCard} onClose={close} />
      ) : null;
    case 'line':
      return (
        <LinePad
          service={service}
          run={run}
          line={sheet.line}
          onCorrected={clearCard}
          onClose={close}
        />
      );
    case 'left':
      return (
        <Sheet title={words.left.title} onClose={close}>
          {progress ? <ProgressSummary progress={progress} /> : null}
          {progress ? <RowsLeft progress={progress} /> : null}
        </Sheet>
      );
    case 'find':
      return (
        <FindByNameSheet
          service={service}
          onPick={(row) => scanRow(session, row)}
          onClose={close}
        />
      );
    case 'choice':
      return (
        <Sheet title={sheet.input.label} onClose={close}>
          <InputOptions input={sheet.input} value={sheet.value} onChange={enter} />
        </Sheet>
      );
    case 'beforeRead':
      return (
        <NumberPad
          title={words.pad.nextScan}
          label={sheet.input.label}
          type={sheet.input.type}
          placeholder={sheet.value ?? '1'}
          onDone={enter}
          onClose={close}
        />
      );
    case 'afterRead':
      return <PadAfterRead key={sheet.waiting[0].read.value} sheet={sheet} />;
    default:
      return null;
  }
}

function PadAfterRead({ sheet: { input, waiting } }) {
  const session = useScanSession();
  return (
    <NumberPad
      title={waiting[0].name}
      label={input.label}
      type={input.type}
      placeholder="0.00"
      onDone={(number) => finishWaitingRead(session, number)}
      onClose={() => finishWaitingRead(session, null)}
    />
  );
}
