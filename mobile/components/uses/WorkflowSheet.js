import { strings } from '../../locales/index.js';
import { readOfRow } from '../../scanning/findByName.js';
import { Sheet } from '../Sheet.js';
import { FindByNameSheet } from './FindByNameSheet.js';
import { LinePad } from './LinePad.js';
import { NumberPad } from './NumberPad.js';
import { ProgressSummary, RowsLeft } from './Progress.js';
import { RunSheet } from './RunSheet.js';

const words = strings.uses;

/** The sheet that the workflow has open, if any. */
export function WorkflowSheet({ service, workflow, onRead, onClearCard }) {
  const { use, run, progress, sheet, openSheet } = workflow;
  const close = () => openSheet(sheet.behind ?? null);
  const closeAfter = (act) => (value) => {
    close();
    act(value);
  };

  switch (sheet?.kind) {
    case 'run':
      return workflow.contents ? (
        <RunSheet service={service} workflow={workflow} onChanged={onClearCard} onClose={close} />
      ) : null;
    case 'line':
      return (
        <LinePad
          service={service}
          run={run}
          line={sheet.line}
          onCorrected={onClearCard}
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
          onPick={closeAfter((row) => onRead(readOfRow(row)))}
          onClose={close}
        />
      );
    case 'beforeRead':
      return (
        <NumberPad
          title={words.pad.nextScan}
          label={use.input.label}
          type={use.input.type}
          placeholder={workflow.input ?? '1'}
          onDone={closeAfter(workflow.setInput)}
          onClose={close}
        />
      );
    case 'afterRead':
      return (
        <NumberPad
          key={sheet.value}
          title={sheet.name}
          label={use.input.label}
          type={use.input.type}
          placeholder="0.00"
          onDone={sheet.answer}
          onClose={() => sheet.answer(null)}
        />
      );
    default:
      return null;
  }
}
