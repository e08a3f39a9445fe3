import { shallow } from 'zustand/vanilla/shallow';

/** Compares one level deep. Arrays bypass `shallow`, which copies both of them into maps first. */
export function areSlicesEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!Array.isArray(first) || !Array.isArray(second)) return shallow(first, second);
  return first.length === second.length && first.every((item, index) => Object.is(item, second[index]));
}
