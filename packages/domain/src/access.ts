// The access table, for the app and the server. A member may write every record that they may read.
import type { MemberAccess, MemberFlag } from './accounts';
import type { Case } from './cases';
import { getDefinition, type AnyRecord, type ResourceName } from './records';

export function hasFlag(member: MemberAccess, flag: MemberFlag): boolean {
  return member.role === 'owner' || member[flag];
}

/** Covers members, reassigning cases, portal codes, import and export. */
export function canManageOffice(member: Pick<MemberAccess, 'role'>): boolean {
  return member.role === 'owner';
}

export function canReadAllCases(member: MemberAccess): boolean {
  return member.role !== 'lawyer';
}

export function canReadCase(member: MemberAccess, courtCase: Pick<Case, 'assignedUids'>): boolean {
  return canReadAllCases(member) || courtCase.assignedUids.includes(member.uid);
}

export function canReadResource(member: MemberAccess, resource: ResourceName): boolean {
  const { requiredFlag } = getDefinition(resource);
  return requiredFlag === undefined || hasFlag(member, requiredFlag);
}

/** Returns the id of the case whose assignment controls access to `record`, or null when none does. */
export function getControllingCaseId(resource: ResourceName, record: AnyRecord): string | null {
  if (resource === 'cases') return record.id;
  return typeof record.caseId === 'string' ? record.caseId : null;
}

/** `controllingCase` is the case that `getControllingCaseId` names. */
export function canReadRecord(
  member: MemberAccess,
  resource: ResourceName,
  record: AnyRecord,
  controllingCase: Pick<Case, 'assignedUids'> | undefined,
): boolean {
  if (!canReadResource(member, resource)) return false;
  if (getDefinition(resource).canRead?.(member, record) === false) return false;
  if (canReadAllCases(member) || getControllingCaseId(resource, record) === null) return true;
  return controllingCase !== undefined && canReadCase(member, controllingCase);
}
