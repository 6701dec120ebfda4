import { z } from 'zod';
import { RATE_LIMIT_PAUSE_MS, RATE_WINDOW_MS } from '../../config/lookupTiming';
import type { KeyValueStore } from '../../types/keyValueStore';
import { MIN_VALUE_LENGTH } from '../persistence/valueFormat';

/** Outside the user's data: it holds no barcode and is in no backup. */
const STORAGE_KEY = 'requestLog';

const requestLogSchema = z.object({
  requests: z.array(z.object({ time: z.number() })),
  /** Time of the last HTTP 429 response. */
  refusedAt: z.number().optional(),
});
type RequestLog = z.infer<typeof requestLogSchema>;

interface RateLimiter {
  /** Reads the log of the previous run, so that a restart does not reset the limit. Never rejects. */
  loadLog(): Promise<void>;
  /** Removes the stored log. The limit still applies to the running app. */
  removeStoredLog(): void;
  /** Milliseconds until the pause after an HTTP 429 response ends. */
  getPauseDelay(): number;
  /** Milliseconds until the window holds fewer than `requestLimit` requests. */
  getWindowDelay(requestLimit: number): number;
  /** Counts a request. Call the returned function when the request has ended. */
  countRequest(): (wasRefused: boolean) => void;
}

/** A sliding window over request times. A storage failure only loses the count across a restart, so it is ignored. */
export function createRateLimiter(keyValueStore: KeyValueStore): RateLimiter {
  let log: RequestLog = { requests: [] };

  function saveLog(): void {
    keyValueStore.multiSet([[STORAGE_KEY, JSON.stringify(log).padEnd(MIN_VALUE_LENGTH)]]).catch(() => undefined);
  }

  /** Drops expired requests. Times after `now` come from a clock change, and would block requests until then. */
  function pruneLog(now: number): void {
    for (const request of log.requests) request.time = Math.min(request.time, now);
    log.requests = log.requests.filter(({ time }) => time > now - RATE_WINDOW_MS).sort((a, b) => b.time - a.time);
    log.refusedAt &&= Math.min(log.refusedAt, now);
  }

  return {
    loadLog: () =>
      keyValueStore
        .multiGet([STORAGE_KEY])
        .then(([entry]) => {
          if (entry?.[1]) log = requestLogSchema.parse(JSON.parse(entry[1]));
        })
        .catch(() => undefined),
    removeStoredLog: () => void keyValueStore.multiRemove([STORAGE_KEY]).catch(() => undefined),
    getPauseDelay: () => {
      const now = Date.now();
      pruneLog(now);
      return log.refusedAt === undefined ? 0 : Math.max(0, log.refusedAt + RATE_LIMIT_PAUSE_MS - now);
    },
    getWindowDelay: (requestLimit) => {
      const now = Date.now();
      pruneLog(now);
      const blockingRequest = log.requests[requestLimit - 1];
      return blockingRequest ? blockingRequest.time + RATE_WINDOW_MS - now : 0;
    },
    countRequest: () => {
      const request = { time: Date.now() };
      log.requests.push(request);
      saveLog();
      return (wasRefused) => {
        // The server counts a request on arrival, which can be as late as its response.
        request.time = Date.now();
        if (wasRefused) log.refusedAt = request.time;
        saveLog();
      };
    },
  };
}
