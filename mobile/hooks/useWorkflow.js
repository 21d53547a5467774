import { usePhone } from '../contexts/PhoneContext.js';
import { saveReads } from '../scanning/saveReads.js';

export function useWorkflow(service) {
  const phone = usePhone();
  return {
    ready: true,
    save: (capture, reads) => saveReads(phone, { service, ...capture }, reads),
  };
}
