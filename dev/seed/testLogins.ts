import type { Role } from '@dosseh/domain';
import type { NewMember } from './officeFixtures';

export const TEST_PASSWORD = 'dosseh-dev-2027';

export const TEST_LOGINS: Record<Role, NewMember> = {
  owner: { role: 'owner', name: 'منى الشريف', mobile: '+201099900001', canSeeFees: true, canSeeNotes: true },
  lawyer: {
    role: 'lawyer',
    name: 'كريم عبد الحميد',
    mobile: '+201099900002',
    canSeeFees: true,
    canSeeNotes: true,
  },
  secretary: {
    role: 'secretary',
    name: 'نهى صلاح',
    mobile: '+201099900003',
    canSeeFees: false,
    canSeeNotes: false,
  },
};
