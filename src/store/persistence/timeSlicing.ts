/** For work that the user waits for; a yield can cost a whole frame. */
const FOREGROUND_SLICE_MS = 50;
/** For work that must not delay a tap. */
export const BACKGROUND_SLICE_MS = 8;
const BATCH_SIZE = 100;

export function waitForTimeout(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Returns a function to await between the steps of a long task. It yields to the event loop once per time slice. */
export function createYielder(sliceDurationMs = FOREGROUND_SLICE_MS): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < sliceDurationMs) return;
    await waitForTimeout(0);
    sliceStart = performance.now();
  };
}

/** Calls `processBatch` on consecutive slices of `elements`, yielding to the event loop in between. */
export async function processInBatches<Element>(
  elements: readonly Element[],
  processBatch: (batch: Element[]) => void,
): Promise<void> {
  const yieldIfDue = createYielder();
  for (let start = 0; start < elements.length; start += BATCH_SIZE) {
    if (start > 0) await yieldIfDue();
    processBatch(elements.slice(start, start + BATCH_SIZE));
  }
}
