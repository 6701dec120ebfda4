const SLICE_DURATION_MS = 8;

export function waitForTimeout(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Returns a function to await between the steps of a long task. It yields to the event loop once per time slice. */
export function createYielder(): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < SLICE_DURATION_MS) return;
    await waitForTimeout(0);
    sliceStart = performance.now();
  };
}
