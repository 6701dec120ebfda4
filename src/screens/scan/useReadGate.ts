import { useEffect, useState } from 'react';
import { createReadGate, type ReadGate } from '../../utils/readGate';

const CLOCK_INTERVAL_MS = 100;

/** A read gate whose clock runs only while `isDecoding`, so that time without a camera does not count as absence. */
export function useReadGate(isDecoding: boolean): { readGate: ReadGate; hasAcceptedPackInView: boolean } {
  const [readGate] = useState(createReadGate);
  const [hasAcceptedPackInView, setHasAcceptedPackInView] = useState(false);

  useEffect(() => {
    if (!isDecoding) return undefined;
    readGate.startWarmUp();
    // A late timer adds one interval only: no read is delivered while the JavaScript thread is blocked.
    const timer = setInterval(() => {
      readGate.advanceClock(CLOCK_INTERVAL_MS);
      setHasAcceptedPackInView(readGate.hasAcceptedPackInView());
    }, CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDecoding, readGate]);

  return { readGate, hasAcceptedPackInView };
}
