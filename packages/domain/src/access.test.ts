import { describe, expect, it } from 'vitest';
import { canReadRecord } from './access';

const assignedCase = { id: 'c1', assignedUids: ['u1'] };
const unassignedCase = { id: 'c1', assignedUids: [] };

describe('canReadRecord', () => {
  it.each([
    ['owner', false, 'notes', unassignedCase, true],
    ['secretary', false, 'hearings', unassignedCase, true],
    ['secretary', false, 'notes', unassignedCase, false],
    ['secretary', true, 'notes', unassignedCase, true],
    ['lawyer', false, 'hearings', assignedCase, true],
    ['lawyer', false, 'hearings', unassignedCase, false],
    ['lawyer', false, 'hearings', undefined, false],
    ['lawyer', false, 'notes', assignedCase, false],
    ['lawyer', true, 'notes', assignedCase, true],
    ['lawyer', true, 'notes', unassignedCase, false],
  ])(
    'for role %s with canSeeNotes %s, on %s of case %j, is %s',
    (role, canSeeNotes, resource, courtCase, expected) => {
      const member = { uid: 'u1', role, canSeeNotes, canSeeFees: false };
      expect(canReadRecord(member, resource, { id: 'r1', caseId: 'c1' }, courtCase)).toBe(expected);
    },
  );
});
