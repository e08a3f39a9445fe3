import { inviteMember } from '../../server/src/members/invitationService';
import type { SeedContext } from './seedContext';

/** Signing up with this number shows the sample office's invitation. */
export const INVITED_MOBILE = '+201099900005';

export async function seedInvitation({ context, members: { owner } }: SeedContext): Promise<void> {
  const office = await context.database.offices.findOffice(owner.officeId);
  if (office === undefined) throw new Error(`No office has the id ${owner.officeId}`);
  await inviteMember(
    context,
    { office, member: owner },
    { name: 'عمر فتحي', mobile: INVITED_MOBILE, role: 'lawyer', canSeeFees: false, canSeeNotes: true },
  );
}
