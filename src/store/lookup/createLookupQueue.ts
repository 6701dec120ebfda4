import { isAnyOf } from '@reduxjs/toolkit';
import {
  MAX_BACKGROUND_REQUESTS_PER_WINDOW,
  MAX_CONCURRENT_BACKGROUND_REQUESTS,
  MAX_REQUESTS_PER_WINDOW,
  MAX_RETRY_DELAY_MS,
  MISS_MAX_AGE_MS,
} from '../../config/lookupTiming';
import type { AppServices, Unsubscribe } from '../../types/appServices';
import type { FetchOutcome } from '../../types/productSource';
import { allDataDeleted, userDataReplaced } from '../dataEvents';
import type { Persistence } from '../persistence/createPersistence';
import { fetchedDataRejected, missingProductsDetected, selectProduct } from '../products/productsSlice';
import { historyCleared } from '../scans/scansSlice';
import { rescoreScans } from '../scans/scanThunks';
import type { BackgroundWorker, StoreAccess } from '../storeTypes';
import { createRateLimiter } from './createRateLimiter';
import { createLookupJob, getJobProgress, scheduleRetry, type LookupJob, type ProductRequest } from './lookupJob';
import { lookupResolved, lookupsCancelled, lookupsProgressed, type LookupProgress } from './lookupsSlice';

export interface LookupQueue extends BackgroundWorker {
  /** Queues a lookup of a product in the state. The latest one with `isOnScreen` goes ahead of all others. */
  requestLookup(barcode: string, options: { isOnScreen: boolean }): void;
}

const canRemoveProducts = isAnyOf(allDataDeleted, historyCleared, userDataReplaced, fetchedDataRejected);

function getProgressKey(progress: LookupProgress | undefined): string | undefined {
  return progress?.phase === 'failed' ? progress.cause : progress?.phase;
}

/** Sends every product request. Its jobs are rebuilt at launch from the stored products whose status is `pending`. */
export function createLookupQueue(services: AppServices, store: StoreAccess, persistence: Persistence): LookupQueue {
  const rateLimiter = createRateLimiter(services.keyValueStore);
  const jobs = new Map<string, LookupJob>();
  const missTimes = new Map<string, number>();
  let onScreenJob: LookupJob | undefined;
  let backgroundRequestCount = 0;
  let isConnected = true;
  let status: 'starting' | 'running' | 'stopped' = 'starting';
  let timer: ReturnType<typeof setTimeout> | undefined;
  let subscriptions: Unsubscribe[] = [];

  function canLookUp(barcode: string): boolean {
    const product = selectProduct(store.getState(), barcode);
    return product !== undefined && !product.isFetchedDataRejected;
  }

  function handleOutcome(job: LookupJob, outcome: FetchOutcome): void {
    const { barcode } = job;
    const isPending = selectProduct(store.getState(), barcode)?.status === 'pending';
    if (outcome.kind === 'failed' && isPending) return scheduleRetry(job, outcome.cause, Date.now());
    if (outcome.kind === 'notFound' && job.remainingRequests.length > 0) return;

    jobs.delete(barcode);
    if (outcome.kind === 'failed') {
      // The cached result stays, and the next scan refreshes it.
      store.dispatch(lookupsProgressed({ [barcode]: { phase: 'failed', cause: outcome.cause } }));
      return;
    }
    const fetchedProduct = outcome.kind === 'found' ? outcome.product : undefined;
    store.dispatch(lookupResolved({ barcode, fetchedProduct, resolvedAt: new Date().toISOString() }));
    if (fetchedProduct) void store.dispatch(rescoreScans(barcode, isPending ? 'all' : 'newest'));
    else missTimes.set(barcode, Date.now());
  }

  async function sendRequest(job: LookupJob, { database, code }: ProductRequest): Promise<void> {
    const isBackground = job !== onScreenJob;
    if (isBackground) backgroundRequestCount += 1;
    job.phase = 'inFlight';
    job.backoff = undefined;
    const endRequest = rateLimiter.countRequest();
    const outcome = await services.productSource.fetchProduct(database, code);
    if (status === 'stopped') return;
    endRequest(outcome.kind === 'failed' && outcome.cause === 'rateLimited');
    if (isBackground) backgroundRequestCount -= 1;
    job.phase = 'waiting';
    if (jobs.get(job.barcode) === job) handleOutcome(job, outcome);
    processJobs();
  }

  function getPriority(job: LookupJob): number {
    if (job === onScreenJob) return 2;
    return job.isNewScan ? 1 : -job.failureCount;
  }

  /** Sends the requests that the limits allow, and returns the milliseconds until another job becomes due. */
  function startDueJobs(): number {
    const now = Date.now();
    const pauseDelay = rateLimiter.getPauseDelay();
    const waitingJobs = [...jobs.values()].filter((job) => job.phase === 'waiting');
    let nextDelay = Infinity;
    for (const job of waitingJobs.sort((a, b) => getPriority(b) - getPriority(a))) {
      const isBackground = job !== onScreenJob;
      if (isBackground && backgroundRequestCount >= MAX_CONCURRENT_BACKGROUND_REQUESTS) break;
      const requestLimit = isBackground ? MAX_BACKGROUND_REQUESTS_PER_WINDOW : MAX_REQUESTS_PER_WINDOW;
      const limitDelay = Math.max(pauseDelay, rateLimiter.getWindowDelay(requestLimit));
      if (limitDelay > 0) return Math.min(nextDelay, limitDelay);

      const backoffDelay = (job.backoff?.retryAt ?? now) - now;
      // A delay above the maximum means that the clock was set back.
      if (backoffDelay > 0 && backoffDelay <= MAX_RETRY_DELAY_MS) {
        nextDelay = Math.min(nextDelay, backoffDelay);
        continue;
      }
      const request = job.remainingRequests.shift();
      if (request) void sendRequest(job, request);
    }
    return nextDelay;
  }

  function publishProgress(): void {
    const pauseCause = rateLimiter.getPauseDelay() > 0 ? 'rateLimited' : undefined;
    const { lookups } = store.getState();
    const changes = [...jobs.values()]
      .map((job) => [job.barcode, getJobProgress(job, isConnected ? pauseCause : 'network')] as const)
      .filter(([barcode, progress]) => getProgressKey(progress) !== getProgressKey(lookups[barcode]));
    if (changes.length > 0) store.dispatch(lookupsProgressed(Object.fromEntries(changes)));
  }

  function processJobs(): void {
    if (status === 'stopped') return;
    clearTimeout(timer);
    const nextDelay = status === 'running' && isConnected ? startDueJobs() : Infinity;
    if (nextDelay < Infinity) timer = setTimeout(processJobs, nextDelay);
    publishProgress();
  }

  function retryAllJobs(): void {
    for (const job of jobs.values()) job.backoff = undefined;
    processJobs();
  }

  /** Cancels the jobs of removed products, and adds one for each pending product and each reference to a missing one. */
  function reconcileJobs(): void {
    if (status === 'stopped') return;
    const { lookups, storage, inventory, scans } = store.getState();
    for (const barcode of jobs.keys()) if (!canLookUp(barcode)) jobs.delete(barcode);
    const cancelledBarcodes = Object.keys(lookups).filter((barcode) => !canLookUp(barcode));
    if (cancelledBarcodes.length > 0) store.dispatch(lookupsCancelled(cancelledBarcodes));

    if (storage.loadPhase === 'complete') {
      const { products } = store.getState();
      const danglingRecords = [...inventory, ...scans].filter(({ barcode }) => barcode && !products[barcode]);
      const missingBarcodes = danglingRecords.flatMap(({ barcode }) => barcode ?? []);
      if (missingBarcodes.length > 0) store.dispatch(missingProductsDetected(missingBarcodes));
      for (const product of Object.values(store.getState().products)) {
        if (product.status !== 'pending' || product.isFetchedDataRejected || jobs.has(product.barcode)) continue;
        jobs.set(product.barcode, createLookupJob(product.barcode));
      }
    }
    processJobs();
  }

  function requestLookup(barcode: string, { isOnScreen }: { isOnScreen: boolean }): void {
    const isRecentMiss = Date.now() - (missTimes.get(barcode) ?? -Infinity) < MISS_MAX_AGE_MS;
    if (!canLookUp(barcode) || (isRecentMiss && !isOnScreen)) return;
    const job = jobs.get(barcode) ?? createLookupJob(barcode);
    jobs.set(barcode, job);
    job.isNewScan = true;
    job.backoff = undefined;
    if (isOnScreen) onScreenJob = job;
    if (job.phase === 'waiting') {
      job.phase = 'saving';
      // A failed write is reported and retried by the storage worker; the user still gets the result.
      void persistence.flushWrites().then(() => {
        job.phase = 'waiting';
        processJobs();
      });
    }
    publishProgress();
  }

  return {
    requestLookup,
    start: () => {
      subscriptions = [
        services.device.subscribeToConnectivity((isNowConnected) => {
          if (isNowConnected === isConnected) return;
          isConnected = isNowConnected;
          retryAllJobs();
        }),
        services.device.subscribeToAppState((isForeground) => {
          if (isForeground) retryAllJobs();
        }),
        store.subscribeToActions((action) => {
          if (allDataDeleted.match(action)) rateLimiter.removeStoredLog();
          if (!canRemoveProducts(action)) return;
          missTimes.clear();
          reconcileJobs();
        }),
      ];
      void rateLimiter.loadLog().then(() => {
        if (status === 'starting') status = 'running';
        processJobs();
      });
      void persistence.waitUntilLoaded().then(reconcileJobs);
    },
    stop: () => {
      status = 'stopped';
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
