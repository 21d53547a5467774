export function accountParts() {
  return {
    appVersion: '1.0.0',
    signInBrowser: { returnUrl: 'scanstead://signed-in', open: jest.fn(async () => null) },
    watchErrors: () => () => {},
  };
}
