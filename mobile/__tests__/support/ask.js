import { screen } from '@testing-library/react-native';
import { scanByKeyboard } from './keyboardScanner.js';
import { openScan } from './openScan.js';

/** Scans A100 with a service that has these questions. */
export async function ask(questions, fields) {
  const opened = await openScan({ questions, ...fields });
  await scanByKeyboard('A100');
  await screen.findByText(/^Question 1 of/);
  return { ...opened, answers: async () => (await opened.stored())[0].answers };
}

export function askOne(type, question, fields) {
  return ask([{ id: 'q', type, prompt: 'The question', ...question }], fields);
}
