import { postInvitation, signInWithCode, signUpUser } from '../support/accountFixtures';
import { signInClient } from '../support/portalFixtures';
import { createMobile } from '../support/testServer';

/** Returns an office with one case, and one caller of every kind. The owner is last, since it can destroy the rest. */
export async function createAccessOffice(server, existingOwner?) {
  const owner = existingOwner ?? (await server.createOwner());
  const callers = {
    visitor: server.createCaller(),
    newMobile: await signInWithCode(server, createMobile()),
    invitee: await signUpUser(server),
    removedMember: await server.addMember(owner, 'lawyer'),
    otherOwner: await server.createOwner(),
    otherClient: await signInClient(owner),
    client: await signInClient(owner),
    secretary: await server.addMember(owner, 'secretary'),
    secretaryWithFees: await server.addMember(owner, 'secretary', { canSeeFees: true }),
    unassignedLawyer: await server.addMember(owner, 'lawyer'),
    lawyerWithoutFlags: await server.addMember(owner, 'lawyer', { canSeeFees: false, canSeeNotes: false }),
    lawyer: await server.addMember(owner, 'lawyer'),
    owner,
  };
  const { client, invitee, lawyer, lawyerWithoutFlags, removedMember } = callers;
  const assignedUids = [lawyer.uid, lawyerWithoutFlags.uid];
  const { id: caseId } = await owner.createCase({ clientId: client.id, assignedUids });
  const invitationId = (await postInvitation(owner, { mobile: invitee.mobile })).body.uid;
  await owner.sendRequest('DELETE', `/members/${removedMember.uid}`);
  return { ...callers, callers, server, clientId: client.id, caseId, assignedUids, invitationId };
}
