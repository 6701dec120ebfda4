import type { UnknownAction } from '@reduxjs/toolkit';
import { allDataDeleted, userDataReplaced } from '../../src/store/dataEvents';
import { loadCompleted } from '../../src/store/persistence/storageSlice';
import type { RootState } from '../../src/store/rootReducer';
import type { UserData } from '../../src/types/userData';

interface Candidate {
  /** `undefined` is an absent record. */
  value: object | undefined;
  time: number;
  /** False for a value of an earlier process and for a value that an unfinished restore may have stored. */
  isInState: boolean;
}

function flattenUserData({ settings, products, scans, inventory, shoppingLines, batch }: UserData) {
  const records = new Map<string, object>([['settings', settings], ...Object.entries(products)]);
  for (const [name, list] of Object.entries({ scans, inventory, shoppingLines, batch })) {
    for (const record of list) records.set(`${name}/${record.id}`, record);
  }
  return records;
}

function serializeValue(value: unknown) {
  return JSON.stringify(value, (_key, field) =>
    field && typeof field === 'object' && !Array.isArray(field)
      ? Object.fromEntries(Object.entries(field).sort(([first], [second]) => (first < second ? -1 : 1)))
      : field,
  );
}

/** Tracks, per record, the values that a restart may load: the last acknowledged one and every later one. */
export function createDurabilityModel(storedData: UserData) {
  const candidatesByKey = new Map<string, Candidate[]>();
  const violations: string[] = [];
  let time = 0;
  flattenUserData(storedData).forEach((value, key) => candidatesByKey.set(key, [{ value, time, isInState: false }]));

  function getCandidates(key: string) {
    if (!candidatesByKey.has(key)) candidatesByKey.set(key, [{ value: undefined, time: 0, isInState: true }]);
    return candidatesByKey.get(key)!;
  }

  function addCandidate(key: string, value: object | undefined, isInState: boolean) {
    getCandidates(key).push({ value, time: ++time, isInState });
  }

  function checkValue(key: string, value: object | undefined) {
    const latest = getCandidates(key).findLast(({ isInState }) => isInState);
    const allowedValues = (latest ? [latest] : getCandidates(key)).map((candidate) => candidate.value);
    if (!allowedValues.includes(value) && !allowedValues.map(serializeValue).includes(serializeValue(value))) {
      violations.push(`${key} is ${serializeValue(value)}, expected one of ${serializeValue(allowedValues)}`);
    }
    // What one process has loaded, no later process may contradict.
    if (!latest) candidatesByKey.set(key, [{ value, time: 0, isInState: true }]);
  }

  return {
    violations,
    getTime: () => time,
    observeAction(action: UnknownAction, previousState: RootState, state: RootState) {
      const previous = flattenUserData(previousState);
      const next = flattenUserData(state);
      const isLoad = userDataReplaced.match(action) && state.storage.loadPhase !== 'complete';
      for (const key of new Set([...candidatesByKey.keys(), ...next.keys()])) {
        if (loadCompleted.match(action)) checkValue(key, next.get(key));
        else if (allDataDeleted.match(action)) addCandidate(key, next.get(key), true);
        else if (previous.get(key) === next.get(key)) continue;
        else if (isLoad) checkValue(key, next.get(key));
        else {
          checkValue(key, previous.get(key));
          addCandidate(key, next.get(key), true);
        }
      }
    },
    observeRestoreAttempt(data: UserData) {
      const records = flattenUserData(data);
      for (const key of new Set([...candidatesByKey.keys(), ...records.keys()])) {
        addCandidate(key, records.get(key), false);
      }
    },
    /** Everything that was in the state at `flushTime` is stored. */
    acknowledgeWrites(flushTime: number) {
      candidatesByKey.forEach((candidates, key) => {
        const stored = candidates.findLast((candidate) => candidate.isInState && candidate.time <= flushTime);
        if (stored) candidatesByKey.set(key, [stored, ...candidates.filter((candidate) => candidate.time > flushTime)]);
      });
    },
    observeRestart() {
      candidatesByKey.forEach((candidates) => candidates.forEach((candidate) => (candidate.isInState = false)));
    },
  };
}
