import { MAX_NAME_LENGTH } from '../../common/limits.js';
import { isSameName, textInput } from './verdicts.js';

/** The gates of a setting such as "Main; Side door: VIP, Crew". One with no `types` admits all. */
function readGates(setting = '') {
  return partsOf(setting, /[;\n]/).map((line) => {
    const [name, ...rest] = line.split(':');
    return { name: name.trim(), types: partsOf(rest.join(':'), ',') };
  });
}

function partsOf(text, separator) {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}

export function gatesProblems(settings) {
  const names = readGates(settings.gates).map(({ name }) => name);
  if (names.some((name) => name === '' || name.length > MAX_NAME_LENGTH)) {
    return [{ name: 'gates', problem: 'Start each line with a short name for the gate.' }];
  }
  const twice = names.find((name, at) => names.slice(0, at).some((one) => isSameName(one, name)));
  return twice ? [{ name: 'gates', problem: `${twice} is named twice.` }] : [];
}

export function gateInputs({ settings }) {
  const options = readGates(settings.gates).map(({ name }) => name);
  if (options.length === 0) return [];
  const initial = options.length === 1 ? options[0] : undefined;
  return [
    { name: 'gate', label: 'Gate', type: 'choice', options, initial, keeps: true, staffOnly: true },
  ];
}

/** Why the scan's gate does not admit this ticket, with where to go instead, or undefined. */
export function refusalAtGate({ type }, { service, scan, row }) {
  const gates = readGates(service.settings.gates);
  if (gates.length === 0) return undefined;
  const chosen = textInput(scan.input, 'gate') || scan.station;
  const gate = gates.find(({ name }) => isSameName(name, chosen));
  if (!gate) return 'Choose a gate first';

  const admits = ({ types }) => types.length === 0 || types.some((one) => isSameName(one, type));
  // Without a row, as while the database downloads, the ticket's type is not known.
  if (!row || admits(gate)) return undefined;
  const others = gates.filter(admits).map(({ name }) => name);
  return others.length > 0
    ? `Wrong gate. Go to ${others.join(' or ')}`
    : 'No gate admits this type';
}
