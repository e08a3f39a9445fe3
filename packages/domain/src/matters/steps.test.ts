import { describe, expect, it } from 'vitest';
import { compareSteps, countOverdueDays, createStepMoveEdits } from './steps';

const createSteps = (...orders) => orders.map((order, index) => ({ id: 'abcd'[index], order }));
const listAssignments = (edits) => edits.map(({ id, fields }) => `${id}=${fields.order}`);

describe('countOverdueDays', () => {
  it.each([
    [{ done: false, dueDate: '2027-04-30' }, '2027-04-30', 0],
    [{ done: false, dueDate: '2027-04-30' }, '2027-05-02', 2],
    [{ done: true, dueDate: '2027-04-30' }, '2027-05-02', 0],
    [{ done: false, dueDate: null }, '2027-05-02', 0],
  ])('maps %o on %s to %d', (step, today, expected) => {
    expect(countOverdueDays(step, today)).toBe(expected);
  });
});

describe('createStepMoveEdits', () => {
  it('edits only the steps whose order changes', () => {
    expect(listAssignments(createStepMoveEdits(createSteps(0, 1, 2, 3), 0, 2))).toEqual([
      'b=0',
      'c=1',
      'a=2',
    ]);
  });

  it('renumbers steps that have equal orders', () => {
    expect(listAssignments(createStepMoveEdits(createSteps(0, 0, 0), 2, 0))).toEqual(['a=1', 'b=2']);
  });
});

describe('compareSteps', () => {
  it('sorts equal orders independently of the input order', () => {
    expect(
      createSteps(1, 1, 0)
        .reverse()
        .sort(compareSteps)
        .map(({ id }) => id),
    ).toEqual(['c', 'a', 'b']);
  });
});
