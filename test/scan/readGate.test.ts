import { assert, array, integer, property } from 'fast-check';
import type { PackCode } from '../../src/types/packCode';
import { createReadGate, type ReadGate } from '../../src/utils/readGate';

const MILK = { barcode: '4006381333931' };
const BREAD = { barcode: '3017620422003' };

/** Submits each of `codes` after `intervalMs`, and returns those that were accepted. */
function submitReads(gate: ReadGate, codes: PackCode[], intervalMs = 100) {
  return codes.flatMap((code) => {
    gate.advanceClock(intervalMs);
    const outcome = gate.submitRead(code);
    return outcome.kind === 'accepted' ? [outcome.code] : [];
  });
}

function repeatReads(count: number, ...codes: PackCode[]) {
  return Array.from({ length: count }, () => codes).flat();
}

test('a code is accepted at its second read', () => {
  const gate = createReadGate();
  expect(submitReads(gate, [MILK])).toEqual([]);
  expect(submitReads(gate, [MILK])).toEqual([MILK]);
});

test('two reads that are far apart do not confirm each other', () => {
  expect(submitReads(createReadGate(), [MILK, MILK, MILK], 5000)).toEqual([]);
});

test('a misread that recurs among correct reads is not accepted', () => {
  const reads = repeatReads(10, ...repeatReads(5, MILK), BREAD);
  expect(submitReads(createReadGate(), reads, 33)).toEqual([MILK]);
});

test('a pack held in view counts once, whatever the dropouts under 1.5 s', () => {
  assert(
    property(array(integer({ min: 0, max: 1499 }), { minLength: 2, maxLength: 200 }), (intervals) => {
      const gate = createReadGate();
      expect(intervals.flatMap((intervalMs) => submitReads(gate, [MILK], intervalMs))).toEqual([MILK]);
    }),
    { seed: 1 },
  );
});

test('two packs in one frame count once each', () => {
  expect(submitReads(createReadGate(), repeatReads(100, MILK, BREAD))).toEqual([MILK, BREAD]);
});

test('a different pack counts without a pause', () => {
  expect(submitReads(createReadGate(), [MILK, MILK, BREAD, BREAD], 33)).toEqual([MILK, BREAD]);
});

test('an identical pack counts after the first has left the view', () => {
  const gate = createReadGate();
  submitReads(gate, repeatReads(20, MILK));
  expect(gate.hasAcceptedPackInView()).toBe(true);
  gate.advanceClock(1500);
  expect(gate.hasAcceptedPackInView()).toBe(false);
  expect(submitReads(gate, repeatReads(20, MILK))).toEqual([MILK]);
});

test('an identical pack that appears within 2 s counts when the 2 s have passed', () => {
  const gate = createReadGate();
  submitReads(gate, [MILK, MILK]);
  gate.advanceClock(1500);
  expect(submitReads(gate, repeatReads(4, MILK))).toEqual([]);
  expect(submitReads(gate, repeatReads(2, MILK))).toEqual([MILK]);
});

test('the time that a restarted camera needs to focus is not absence', () => {
  const gate = createReadGate();
  submitReads(gate, [MILK, MILK]);
  gate.startWarmUp();
  gate.advanceClock(3000);
  expect(submitReads(gate, repeatReads(100, MILK))).toEqual([]);
});

test('a restarted camera accepts the same code after seeing nothing for long enough', () => {
  const gate = createReadGate();
  submitReads(gate, [MILK, MILK]);
  gate.startWarmUp();
  gate.advanceClock(4000);
  expect(submitReads(gate, [MILK, MILK])).toEqual([MILK]);
});

test('a typed barcode is not counted again by the camera', () => {
  const gate = createReadGate();
  gate.markAccepted(MILK.barcode);
  expect(submitReads(gate, repeatReads(50, MILK))).toEqual([]);
});

test('clearing the gate lets the pack in view count again', () => {
  const gate = createReadGate();
  submitReads(gate, [MILK, MILK]);
  gate.clearPacks();
  expect(submitReads(gate, [MILK, MILK])).toEqual([MILK]);
});

describe('a pack with a retail code and a dated code', () => {
  const DATED_MILK = { ...MILK, expiryDate: '2027-02-05' };

  test.each([
    [MILK, DATED_MILK],
    [DATED_MILK, MILK],
  ])('counts once, with the date', (firstCode, secondCode) => {
    expect(submitReads(createReadGate(), repeatReads(50, firstCode, secondCode))).toEqual([DATED_MILK]);
  });

  test('reports a date that is read after the pack was accepted, once', () => {
    const gate = createReadGate();
    submitReads(gate, [MILK, MILK]);
    expect(gate.submitRead(DATED_MILK)).toEqual({ kind: 'dated', code: DATED_MILK });
    expect(gate.submitRead(DATED_MILK)).toEqual({ kind: 'repeated' });
  });

  test('is told apart from a pack with another date', () => {
    const laterMilk = { ...MILK, expiryDate: '2027-03-01' };
    expect(submitReads(createReadGate(), repeatReads(50, DATED_MILK, laterMilk))).toEqual([DATED_MILK, laterMilk]);
  });
});
