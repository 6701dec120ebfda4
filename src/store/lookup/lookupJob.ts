import { FIRST_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from '../../config/lookupTiming';
import type { FetchFailureCause, ProductDatabase } from '../../types/productSource';
import { compressToUpcE } from '../../utils/barcode';
import type { LookupProgress } from './lookupsSlice';

const DATABASE_ORDER: ProductDatabase[] = ['food', 'beauty'];

export interface ProductRequest {
  database: ProductDatabase;
  code: string;
}

/** The mutable state of one product's lookup. */
export interface LookupJob {
  barcode: string;
  /** The requests of this attempt that have not been sent, in order. */
  remainingRequests: ProductRequest[];
  /** `saving`: the scan has not reached storage yet. */
  phase: 'saving' | 'waiting' | 'inFlight';
  /** True for the first attempt after a scan, which goes ahead of retries and of restored products. */
  isNewScan: boolean;
  failureCount: number;
  /** Present from a failure until the next attempt. */
  backoff?: { cause: FetchFailureCause; retryAt: number };
}

/** The databases never expand UPC-E, so each can hold a product under either form. */
function listRequests(barcode: string): ProductRequest[] {
  const upcE = compressToUpcE(barcode);
  const codes = upcE ? [barcode, upcE] : [barcode];
  return DATABASE_ORDER.flatMap((database) => codes.map((code) => ({ database, code })));
}

export function createLookupJob(barcode: string): LookupJob {
  return { barcode, remainingRequests: listRequests(barcode), phase: 'waiting', isNewScan: false, failureCount: 0 };
}

/** Resets `job` for another attempt, after a delay that doubles with each failure. */
export function scheduleRetry(job: LookupJob, cause: FetchFailureCause, now: number): void {
  job.backoff = { cause, retryAt: now + Math.min(FIRST_RETRY_DELAY_MS * 2 ** job.failureCount, MAX_RETRY_DELAY_MS) };
  job.failureCount += 1;
  job.isNewScan = false;
  job.remainingRequests = listRequests(job.barcode);
}

/** `blockingCause` is the reason, if any, for which no request can be sent at present. */
export function getJobProgress(job: LookupJob, blockingCause: FetchFailureCause | undefined): LookupProgress {
  if (job.phase === 'inFlight') return { phase: 'loading' };
  const cause = blockingCause ?? job.backoff?.cause;
  if (cause) return { phase: 'failed', cause };
  return { phase: job.phase === 'saving' ? 'loading' : 'queued' };
}
