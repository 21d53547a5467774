import { runSchema, runWithLinesSchema } from '@scanstead/core/schemas/run.js';
import { UNCACHED, useRead } from '../admin/calls.js';
import { useReasonForm } from '../admin/useReasonForm.js';

export function useRun(id) {
  return useRead(`/runs/${encodeURIComponent(id)}`, { schema: runWithLinesSchema, ...UNCACHED });
}

export function useCancelRunForm({ id }, onCancelled) {
  const hint = 'Its scans are voided, and it counts for nothing. This cannot be undone.';
  return useReasonForm({ path: `/runs/${id}/cancel`, schema: runSchema, hint }, onCancelled);
}
