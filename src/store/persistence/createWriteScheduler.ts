import { Mutex } from 'async-mutex';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const IDLE_DELAY_MS = 30_000;

interface Callbacks {
  writeChanges(): Promise<void>;
  onWriteSettled(hasFailed: boolean): void;
  /** Called `IDLE_DELAY_MS` after the last successful write. */
  onIdle(): void;
}

interface WriteScheduler {
  /** Resolves with the success of the next call of `writeChanges`. Requests made before it starts share it. */
  requestWrite(): Promise<boolean>;
  /** Runs `task` between writes. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  stopTimers(): void;
}

/** Runs one write at a time, without delay, and retries a failed write with exponential backoff. */
export function createWriteScheduler({ writeChanges, onWriteSettled, onIdle }: Callbacks): WriteScheduler {
  const mutex = new Mutex();
  let queuedWrite: Promise<boolean> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function attemptWrite(): Promise<boolean> {
    queuedWrite = undefined;
    clearTimeout(timer);
    try {
      await writeChanges();
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
    if (!isStopped) {
      const retryDelay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
      timer = failureCount > 0 ? setTimeout(requestWrite, retryDelay) : setTimeout(onIdle, IDLE_DELAY_MS);
      onWriteSettled(failureCount > 0);
    }
    return failureCount === 0;
  }

  function requestWrite(): Promise<boolean> {
    queuedWrite ??= mutex.runExclusive(attemptWrite);
    return queuedWrite;
  }

  return {
    requestWrite,
    runExclusive: (task) => mutex.runExclusive(task),
    stopTimers: () => {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
