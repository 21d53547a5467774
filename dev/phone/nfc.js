/** Lets the screen show that it is waiting before the browser's dialog freezes the page. */
const TAG_DELAY_MS = 1_000;

function readTag({ signal }) {
  return new Promise((resolve) => {
    setTimeout(() => {
      const text =
        !signal.aborted && prompt('Stand-in tag reader: what does the tag hold?', 'A100');
      resolve(text ? { text } : { problem: 'cancelled' });
    }, TAG_DELAY_MS);
  });
}

export const nfc = { isSupported: async () => true, readTag };
