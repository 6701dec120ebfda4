import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactNode } from 'react';

interface Props {
  latestEntryId: string | undefined;
}

const IDLE_TIMEOUT_MS = 180_000;

function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the display on until `IDLE_TIMEOUT_MS` after the latest read. A batch has no taps that would do so. */
export function BatchWakeLock({ latestEntryId }: Props): ReactNode {
  const [idleState, setIdleState] = useState<Props>();
  useEffect(() => {
    const timer = setTimeout(() => setIdleState({ latestEntryId }), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [latestEntryId]);
  const isIdle = idleState !== undefined && idleState.latestEntryId === latestEntryId;
  return isIdle ? null : <WakeLock />;
}
