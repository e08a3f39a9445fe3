import type { EditOf } from '../records';
import { countDaysBetween, type CalendarDate } from '../time';
import type { Step } from './matterResources';

/** Offline devices can assign one `order` twice, so the id breaks a tie identically on every device. */
export function compareSteps(first: Pick<Step, 'id' | 'order'>, second: Pick<Step, 'id' | 'order'>): number {
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

export function countRemainingSteps(steps: readonly Pick<Step, 'done'>[]): number {
  return steps.filter((step) => !step.done).length;
}

/** Returns 0 unless the step is open and `today`, a Cairo date, is after its due date. */
export function countOverdueDays(
  { done, dueDate }: Pick<Step, 'done' | 'dueDate'>,
  today: CalendarDate,
): number {
  return done || dueDate === null ? 0 : Math.max(0, countDaysBetween(dueDate, today));
}

/** Returns the edits that move the step at `sourceIndex` of `sortedSteps` to `targetIndex`. */
export function createStepMoveEdits(
  sortedSteps: readonly Pick<Step, 'id' | 'order'>[],
  sourceIndex: number,
  targetIndex: number,
): EditOf<'steps'>[] {
  const steps = [...sortedSteps];
  steps.splice(targetIndex, 0, ...steps.splice(sourceIndex, 1));
  return steps.flatMap((step, order) =>
    step.order === order ? [] : { resource: 'steps', id: step.id, fields: { order } },
  );
}
