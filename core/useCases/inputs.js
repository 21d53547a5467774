import { findUseCase } from './index.js';

/**
 * Something that the operator sets for a scan, and that goes into its `input` under `name`.
 *
 * @typedef {object} Input
 * @property {string} name
 * @property {string} label
 * @property {'choice' | 'number' | 'price'} type
 * @property {string[]} [options]
 * @property {string} [initial]
 * @property {boolean} [keeps] it stays for the next scan, and across a restart
 * @property {boolean} [afterRead] it is asked after each read
 * @property {boolean} [staffOnly] a kiosk's visitor cannot change it, and no scan is made without it
 */

/** @returns {Input[]} */
export function inputsOf(service) {
  return findUseCase(service)?.inputs?.(service) ?? [];
}
