import { SECOND_MS } from '@scanstead/core/common/days.js';
import { validationReplySchema } from '@scanstead/core/schemas/scan.js';
import {
  answered,
  askInRounds,
  notAnswered,
  onlineCheckUrl,
  readCustomerReply,
} from '@scanstead/core/verdict/onlineUrl.js';
import { waitsNow } from './decideOnPhone.js';

/** Runs the online check of each entry that wants one. Its scan gets the answer, or why there is none. */
export async function askOnline(phone, context, entries) {
  const timeouts = new Map(
    entries.map((entry) => [entry.scan, waitsNow(phone, context, entry).onlineCheckMs]),
  );
  const wanting = [...timeouts.keys()].filter((scan) => timeouts.get(scan) > 0);
  const ask = context.service.validation === 'url' ? askCustomer : askThroughServer;
  const checks = await askInRounds(wanting, (scan) =>
    ask(phone, context.service, scan, timeouts.get(scan)),
  );
  return entries.map(({ scan, row }) => ({ scan: { ...scan, ...checks.get(scan.id) }, row }));
}

async function askCustomer({ api }, service, scan, timeout) {
  try {
    return readCustomerReply(await api.getElsewhere(onlineCheckUrl(service, scan), { timeout }));
  } catch (error) {
    return whyNotAnswered(error, timeout);
  }
}

/** Our server looks in its own copy of the database, and then asks the customer's address. */
async function askThroughServer({ api, status }, service, scan, timeout) {
  const { id: scanId, serviceId, value, captureType, gs1, station, runId, input } = scan;
  const body = { scanId, serviceId, value, captureType, gs1, station, runId, input };
  try {
    const reply = await api.post('/validate', body, { timeout, schema: validationReplySchema });
    status.setState({ reachable: true });
    const response = reply.valid ? reply.response : reply.reason;
    return answered(reply.onlineAnswer ?? { valid: reply.valid, response, validatedBy: 'server' });
  } catch (error) {
    if (error.code === 'online_check_failed') {
      return { onlineAnswer: null, uncheckedReason: error.message };
    }
    if (error.kind === 'unavailable') status.setState({ reachable: false });
    return whyNotAnswered(error, timeout);
  }
}

function whyNotAnswered(error, timeout) {
  if (!error.kind) throw error;
  if (error.code === 'timed_out') {
    return notAnswered(`There was no reply within ${timeout / SECOND_MS} s.`);
  }
  return notAnswered(error.code === 'unreachable' ? 'It could not be reached.' : error.message);
}
