/** What the operator sets for the next scan. A use case lists its inputs in `inputsOf`. */

import { inputsOf } from '@scanstead/core/useCases/inputs.js';
import { isSameName } from '@scanstead/core/useCases/parts/verdicts.js';

/**
 * What each input goes back to after a scan: this phone's remembered choice, or its initial value. Until
 * a gate is chosen, it is the one that the phone's station is named for.
 */
export function startingInputs({ preferences }, service) {
  const { station, rememberedInputs } = preferences.getState();
  const gates = inputsOf(service).find(({ name }) => name === 'gate')?.options ?? [];
  const gate = gates.find((name) => isSameName(name, station));
  return offeredInputs(service, { gate, ...rememberedInputs[service.id] });
}

/** Takes from `values` those that the service still offers, and gives the rest their initial value. */
export function offeredInputs(service, values = {}) {
  const inputs = {};
  for (const { name, options, initial } of inputsOf(service)) {
    const isOffered = options ? options.includes(values[name]) : Boolean(values[name]);
    const value = isOffered ? values[name] : initial;
    if (value) inputs[name] = value;
  }
  return inputs;
}

/** An input that `keeps` is remembered, except that a kiosk's visitor sets it for one scan only. */
export function setInput(session, input, value) {
  const { service, inputs } = session.store.getState();
  if (input.keeps && !service.kiosk) rememberInput(session, input, value);
  else session.store.setState({ inputs: { ...inputs, [input.name]: value } });
}

/** Sets an input for every scan of this service on this phone, also after a restart. */
export function rememberInput({ phone, store }, { name }, value) {
  const { service, inputs } = store.getState();
  store.setState({ inputs: { ...inputs, [name]: value } });
  phone.preferences.setState(({ rememberedInputs }) => {
    const ofService = { ...rememberedInputs[service.id], [name]: value };
    return { rememberedInputs: { ...rememberedInputs, [service.id]: ofService } };
  });
}

export function resetInputs({ phone, store }) {
  store.setState(({ service }) => ({ inputs: startingInputs(phone, service) }));
}

export function setProgressInputs({ store }, progressInputs = {}) {
  store.setState({ progressInputs });
}

/** Takes a service that an admin changed while Scan is open. */
export function setService({ store }, service) {
  store.setState(({ inputs }) => ({ service, inputs: offeredInputs(service, inputs) }));
}
