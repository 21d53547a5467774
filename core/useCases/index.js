import { REASONS } from '../verdict/results.js';
import { access } from './access.js';
import { assets } from './assets.js';
import { attendance } from './attendance.js';
import { coupons } from './coupons.js';
import { inventory } from './inventory.js';
import { leads } from './leads.js';
import { logistics } from './logistics.js';
import { orders } from './orders.js';
import { patrols } from './patrols.js';
import { priceAudits } from './priceAudits.js';
import { tickets } from './tickets.js';

/**
 * One suggested use. Its report is the file of the same name in server/reports/useCases.
 * `facts` are those of `decideScan`.
 *
 * @typedef {object} UseCase
 * @property {string} id what a service holds in `use`
 * @property {string} title
 * @property {string} summary
 * @property {string} databaseName of the database that is made with a new service
 * @property {object} service the fields that a new service starts with
 * @property {boolean} [showsLimit] whether setting it up asks how often a code may be used
 * @property {Array<{ name, type, help, example }>} columns what it reads from a row
 * @property {(columns, laterColumns) => object | null} [mergeLines] see `mergeLines` in setup.js
 * @property {Array<{ name, type, label, help, initial }>} settings
 * @property {(settings) => Array<{ name, problem }>} [settingsProblems]
 * @property {(service) => Array<import('./inputs.js').Input>} [inputs]
 * @property {Array<import('./inputs.js').Input>} [missedInputs] asked of a missed scan instead
 * @property {Run} [run] given where scans belong to runs
 * @property {'run' | 'day' | 'ever'} [history] how far back it needs a code's accepted scans
 * @property {string[]} [sharedAnswers] the questions whose answers it reads on those scans
 * @property {(facts, checked) => object} decide what it changes in the method's verdict. Never throws
 * @property {(facts) => { reason, lastScan } | null} [findDuplicate] replaces the service's limit
 * @property {(verdict) => boolean} [alwaysAccepts] whether a service's check may only warn, as at an exit
 * @property {(scan) => boolean} [needsServer] whether only the server may accept this scan
 * @property {boolean} [detailsNeedRow] see `lacksDetails`
 * @property {(service, missedScan, laterScans) => object[]} [mendAfter] the later scans that a
 *   missed one changes, with their new details
 * @property {(question, scan) => boolean} [asks] whether a question applies to this scan
 * @property {string[]} [editable] the questions that the card offers to answer again
 * @property {string} [requestLabel] the button for the questions that are asked on request
 * @property {(scan, { settings, timeZone, line }) => { title, headline, facts }} card
 * @property {({ service, runId, input, now, timeZone }) => Goal | null} [progress]
 * @property {(service) => boolean} [reportsOneDay] whether its report is of today unless days are chosen
 */

/**
 * @typedef {object} Run
 * @property {string} noun what screens call it
 * @property {boolean} [hasQuantities]
 * @property {boolean} [hasPrices]
 * @property {boolean} [mayRecount] starting it in a bin that has a count asks whether to add to that
 * @property {boolean} [cancelsWhenLeft] it is one visitor's, and a kiosk cancels it when they walk off
 * @property {boolean} [closesWhenLeft] a kiosk closes it, not cancels it, when its visitor walks off
 * @property {(input) => boolean} [expectsAll] whether what it does not scan is missing. Only such a
 *   run says something when it is closed empty
 * @property {(question, { input, missing }) => boolean} [asksAtEnd]
 * @property {{ questionId, namesInCell }} [pickedFromDatabase] a start question that suggests what
 *   the column of the same name holds
 */

/**
 * What the phone's progress counts just now. Its plain fields must differ whenever `stateOf` would
 * answer differently, since that is how the phone knows to count again.
 *
 * @typedef {object} Goal
 * @property {string} label as in "2 of 3 loaded"
 * @property {boolean} listsLeft whether the operator may see the rows that are left
 * @property {string} [since] scans before this instant do not matter
 * @property {{ column, text }} [rowsWith] only rows whose cell holds this text can be left
 * @property {(columns, scans) => 'left' | 'found' | 'inside' | null} stateOf where one code stands.
 *   `columns` is undefined unless the code has a valid row. One that is inside is found too
 * @property {number} [capacity] given where those inside are counted. 0 sets no limit
 */

/** The suggested use cases, in the order of the gallery. */
export const USE_CASES = [
  tickets,
  access,
  inventory,
  assets,
  logistics,
  attendance,
  patrols,
  leads,
  coupons,
  priceAudits,
  orders,
];

/** The use case that a service was made from, or undefined for a blank service. */
export function findUseCase(service) {
  return USE_CASES.find(({ id }) => id === service.use);
}

/** Whether the phone's database was unfinished, so that it could not know a pack size or a price. */
export function lacksDetails(service, { reason }) {
  return reason === REASONS.listDownloading && Boolean(findUseCase(service)?.detailsNeedRow);
}
