export function watchErrors(report) {
  const listener = ({ error }) => report(error);
  window.addEventListener('error', listener);
  return () => window.removeEventListener('error', listener);
}
