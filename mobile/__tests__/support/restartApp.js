import { screen } from '@testing-library/react-native';
import { openPhone } from '../../state/openPhone.js';
import { renderApp } from './renderApp.js';

/** Starts the app afresh on the same storage, which is read first: a killed app tidies nothing up. */
export async function restartApp({ device }, path) {
  const phone = await openPhone({ ...device });
  screen.unmount();
  return renderApp(phone, path);
}
