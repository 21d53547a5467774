/** React Native's own handler may end the app, so it runs only after `report`. Returns how to stop. */
export function watchErrors(report) {
  const usualHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    report(error).finally(() => usualHandler(error, isFatal)),
  );
  return () => ErrorUtils.setGlobalHandler(usualHandler);
}
