/*
 * A phone whose storage is full cannot note that a batch has arrived. The reply then waits in
 * `phone.unsavedReplies`, so that the rest of the queue still goes up and no batch is sent twice.
 */

/** `reply` is `{ ids, scansTaken, save }`: the batch's ids, and how many scans the server stored. */
export async function saveOrKeep(phone, reply) {
  try {
    await reply.save();
  } catch (error) {
    phone.unsavedReplies.push({ ...reply, error });
  }
}

export async function retryUnsavedReplies(phone) {
  for (const reply of phone.unsavedReplies.splice(0)) await saveOrKeep(phone, reply);
}

export function listSentButUnsaved({ unsavedReplies }) {
  return unsavedReplies.flatMap(({ ids }) => ids);
}

export function countSentButUnsaved({ unsavedReplies }) {
  return unsavedReplies.reduce((total, { scansTaken }) => total + scansTaken, 0);
}
