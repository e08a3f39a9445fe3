import { expect, it } from 'vitest';
import { completeScan, memoizeSteps } from './scan';

it('memoizeSteps gives concurrent calls one output', () => {
  const buildIndex = memoizeSteps(function* () {
    yield;
    return {};
  });
  const input = {};
  const pausedSteps = buildIndex(input);
  pausedSteps.next();

  const output = completeScan(buildIndex(input));

  expect(completeScan(pausedSteps)).toBe(output);
});
