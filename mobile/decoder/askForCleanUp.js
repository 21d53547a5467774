/** 128 MB, in WebAssembly's pages of 64 KB. */
const LARGE_ALLOCATION = 2048;

/**
 * Browsers let the pixels of several photos pile up before they free them. A large allocation
 * prompts them to do so now. This kind takes no real memory while nothing is written to it.
 */
export function askForCleanUp() {
  new WebAssembly.Memory({ initial: LARGE_ALLOCATION, maximum: LARGE_ALLOCATION });
}
