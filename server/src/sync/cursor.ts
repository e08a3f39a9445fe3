import { createFieldProblem, type Member } from '@dosseh/domain';

/** A device's position in an office's versions. Devices treat the encoded form as opaque. */
export interface Cursor {
  epoch: string;
  /** The member's role, flags and `accessVersion` when the cursor was issued. */
  accessKey: string;
  version: number;
}

const CURSOR_PATTERN = /^([\da-f-]{36})\.([a-z]+\d+)\.(\d{1,15})$/;

/** `accessVersion` makes the key differ even after a change was reverted, since the device may have acted on it. */
export function getAccessKey({ role, canSeeFees, canSeeNotes, accessVersion = 0 }: Member): string {
  return `${role}${Number(canSeeFees)}${Number(canSeeNotes)}${accessVersion}`;
}

export function encodeCursor({ epoch, accessKey, version }: Cursor): string {
  return `${epoch}.${accessKey}.${version}`;
}

export function decodeCursor(text: string): Cursor {
  const [, epoch, accessKey, version] = CURSOR_PATTERN.exec(text) ?? [];
  if (epoch === undefined || accessKey === undefined) throw createFieldProblem('cursor', 'invalid');
  return { epoch, accessKey, version: Number(version) };
}
