import type { PackCode } from '../types/packCode';

/** The time for which an accepted code is ignored. */
const REPEAT_TIMEOUT_MS = 2000;
/** The time without a read after which a pack has left the view. Exceeds expo-camera's throttle plus a dropout. */
const ABSENCE_TIMEOUT_MS = 1500;
/** A camera reports that it is ready before exposure and focus have settled. */
const CAMERA_WARM_UP_MS = 2000;
/** A read is confirmed by a match among this many preceding reads, so that up to three codes can share a frame. */
const CONFIRMATION_WINDOW_SIZE = 3;

interface TrackedPack extends PackCode {
  lastReadAtMs: number;
  lastReadIndex: number;
  acceptedAtMs?: number;
}

export type ReadOutcome =
  | { kind: 'unconfirmed' }
  | { kind: 'accepted'; code: PackCode }
  /** The pack was accepted earlier and has not left the view since. */
  | { kind: 'repeated' }
  /** Like `repeated`, when a second code on the pack supplies the date that the accepted one lacked. */
  | { kind: 'dated'; code: Required<PackCode> };

export interface ReadGate {
  submitRead(code: PackCode): ReadOutcome;
  /** Tracks a typed barcode as accepted, so that the camera does not count the same pack. */
  markAccepted(barcode: string): void;
  /** Adds time during which the decoder was running. The gate has no other clock. */
  advanceClock(elapsedMs: number): void;
  /** Holds the clock until the next read, for at most `CAMERA_WARM_UP_MS`. */
  startWarmUp(): void;
  hasAcceptedPackInView(): boolean;
  clearPacks(): void;
}

function isSamePack(pack: PackCode, code: PackCode): boolean {
  const haveDifferentDates = pack.expiryDate && code.expiryDate && pack.expiryDate !== code.expiryDate;
  return pack.barcode === code.barcode && !haveDifferentDates;
}

/** Reduces the camera's stream of reads to one `accepted` outcome per pack. */
export function createReadGate(): ReadGate {
  let packs: TrackedPack[] = [];
  let clockMs = 0;
  let readIndex = 0;
  let remainingWarmUpMs = 0;

  function isInView(pack: TrackedPack): boolean {
    return clockMs - pack.lastReadAtMs < ABSENCE_TIMEOUT_MS;
  }

  function isWithinRepeatTimeout({ acceptedAtMs }: TrackedPack): boolean {
    return acceptedAtMs !== undefined && clockMs - acceptedAtMs < REPEAT_TIMEOUT_MS;
  }

  function trackPack(code: PackCode, acceptedAtMs?: number): void {
    packs.unshift({ ...code, lastReadAtMs: clockMs, lastReadIndex: readIndex, acceptedAtMs });
  }

  function submitRead(code: PackCode): ReadOutcome {
    readIndex += 1;
    remainingWarmUpMs = 0;
    const pack = packs.find((candidate) => isSamePack(candidate, code));
    if (!pack) trackPack(code);
    // A tracked pack that has left the view is within its repeat timeout; refreshing it would hide an identical pack.
    if (!pack || !isInView(pack)) return { kind: 'unconfirmed' };

    const isConfirmed = readIndex - pack.lastReadIndex <= CONFIRMATION_WINDOW_SIZE;
    const newDate = pack.expiryDate ? undefined : code.expiryDate;
    pack.lastReadAtMs = clockMs;
    pack.lastReadIndex = readIndex;
    pack.expiryDate ??= newDate;

    const { barcode, expiryDate } = pack;
    if (pack.acceptedAtMs !== undefined) {
      return newDate ? { kind: 'dated', code: { barcode, expiryDate: newDate } } : { kind: 'repeated' };
    }
    if (!isConfirmed) return { kind: 'unconfirmed' };
    pack.acceptedAtMs = clockMs;
    return { kind: 'accepted', code: { barcode, expiryDate } };
  }

  return {
    submitRead,
    markAccepted: (barcode) => trackPack({ barcode }, clockMs),
    advanceClock: (elapsedMs) => {
      const warmUpMs = Math.min(remainingWarmUpMs, elapsedMs);
      remainingWarmUpMs -= warmUpMs;
      clockMs += elapsedMs - warmUpMs;
      packs = packs.filter((pack) => isInView(pack) || isWithinRepeatTimeout(pack));
    },
    startWarmUp: () => {
      remainingWarmUpMs = CAMERA_WARM_UP_MS;
    },
    hasAcceptedPackInView: () =>
      remainingWarmUpMs === 0 && packs.some((pack) => pack.acceptedAtMs !== undefined && isInView(pack)),
    clearPacks: () => {
      packs = [];
    },
  };
}
