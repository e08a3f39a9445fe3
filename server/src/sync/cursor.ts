import { createFieldProblem, type MemberAccess } from '@dosseh/domain';

/** A device's position in an office's versions. Devices treat the encoded form as opaque. */
export interface Cursor {
  epoch: string;
  /** The member's role and flags when the cursor was issued. */
  accessKey: string;
  version: number;
}

const CURSOR_PATTERN = /^([\da-f-]{36})\.([a-z]+[01]{2})\.(\d{1,15})$/;

export function getAccessKey({ role, canSeeFees, canSeeNotes }: MemberAccess): string {
  return `${role}${Number(canSeeFees)}${Number(canSeeNotes)}`;
}

export function encodeCursor({ epoch, accessKey, version }: Cursor): string {
  return `${epoch}.${accessKey}.${version}`;
}

export function decodeCursor(text: string): Cursor {
  const [, epoch, accessKey, version] = CURSOR_PATTERN.exec(text) ?? [];
  if (epoch === undefined || accessKey === undefined) throw createFieldProblem('cursor', 'invalid');
  return { epoch, accessKey, version: Number(version) };
}
