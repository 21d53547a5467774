import { hash, randomBytes, randomUUID } from 'node:crypto';
import { isHashedPin } from '@scanstead/core/schemas/service.js';

const PIN_SALT_BYTES = 16;

/** A checked service with its questions numbered and its PIN hashed. */
export function forStorage(input) {
  const questions = input.questions.map((question, order) => ({
    ...question,
    id: question.id ?? randomUUID(),
    order,
  }));
  return { ...input, questions, kioskPin: input.kioskPin && hashedPin(input.kioskPin) };
}

/** `salt:sha256(salt + pin)` in hex, which a phone can check offline with expo-crypto. */
function hashedPin(pin) {
  if (isHashedPin(pin)) return pin;
  const salt = randomBytes(PIN_SALT_BYTES).toString('hex');
  return `${salt}:${hash('sha256', salt + pin)}`;
}
