import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { LitigationRecords } from '../../../tests/support/litigationRecords';
import { ScanRunner } from './ScanRunner';

/** Longer than a time slice. */
const STEP_DURATION_MS = 20;

let records;
let runner;
let elapsedMs;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  elapsedMs = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
  records = new LitigationRecords();
  runner = new ScanRunner();
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** The scan yields `'partial'` in `sliceCount` slices, and returns the number of cases at its start. */
function createScanFactory(sliceCount) {
  return function* () {
    const caseCount = records.countRecords('cases');
    for (let index = 0; index < sliceCount; index += 1) {
      elapsedMs += STEP_DURATION_MS;
      yield 'partial';
    }
    return { caseCount };
  };
}

/** Returns each distinct state that a subscriber reads until the scan ends. */
function listStates(createScan) {
  const states = new Set([runner.readState(createScan, records)]);
  runner.subscribe(() => states.add(runner.readState(createScan, records)));
  vi.runAllTimers();
  return [...states];
}

const createCompleteState = (caseCount) => ({ result: { caseCount }, isComplete: true });
const PARTIAL_STATE = { result: 'partial', isComplete: false };

it('completes a short scan at the first read', () => {
  expect(listStates(createScanFactory(0))).toEqual([createCompleteState(0)]);
});

it('marks the partial result of a long scan as incomplete', () => {
  expect(listStates(createScanFactory(3))).toEqual([PARTIAL_STATE, createCompleteState(0)]);
});

it('keeps the earlier result, as incomplete, during a new scan of a few slices', () => {
  listStates(createScanFactory(0));
  records.addCase();

  expect(listStates(createScanFactory(3))).toEqual([
    { result: { caseCount: 0 }, isComplete: false },
    createCompleteState(1),
  ]);
});

it('replaces the earlier result with the partial result of a new scan of many slices', () => {
  listStates(createScanFactory(0));

  expect(listStates(createScanFactory(20))).toContainEqual(PARTIAL_STATE);
});

it('keeps the complete result while it scans again after a change', () => {
  const createScan = createScanFactory(20);
  listStates(createScan);

  records.addCase();

  expect(listStates(createScan)).toEqual([createCompleteState(0), createCompleteState(1)]);
});

it('returns the same state after a change that leaves the result equal', () => {
  const createScan = createScanFactory(0);
  const state = runner.readState(createScan, records);

  records.addRecord('clients', { name: 'هدى' });

  expect(runner.readState(createScan, records)).toBe(state);
});

it('never resumes a scan after a record has changed', () => {
  const createScan = createScanFactory(1);
  const scan = createScan();
  runner.readState(vi.fn(createScan).mockReturnValueOnce(scan), records);
  runner.subscribe(() => undefined);
  const resumeScan = vi.spyOn(scan, 'next');

  records.addCase();
  vi.runAllTimers();

  expect(resumeScan).not.toHaveBeenCalled();
});

it('stops when its listener unsubscribes', () => {
  runner.readState(createScanFactory(3), records);
  const unsubscribe = runner.subscribe(() => undefined);

  unsubscribe();

  expect(vi.getTimerCount()).toBe(0);
});

// React catches the error of the read that follows a notification, and reads again while it renders.
it('throws the error of a first slice at every read', () => {
  function* scanAndThrow() {
    yield;
    throw new Error('Scan failure');
  }
  const readState = () => runner.readState(scanAndThrow, records);

  expect(readState).toThrow('Scan failure');
  expect(readState).toThrow('Scan failure');
});
