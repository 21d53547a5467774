/** After each scan, at a run's start or end, or when the operator asks for it on the result card. */
export const ASK_MOMENTS = ['scan', 'runStart', 'runEnd', 'request'];

/** Whether a question's answer belongs to a scan, and not to a run. */
export function isAskedOfScan({ askAt }) {
  return askAt === 'scan' || askAt === 'request';
}
