// Creates offices, members and records through the server's own services, without HTTP.
import {
  addCalendarDays,
  createChange,
  toCairoDate,
  type Account,
  type Edit,
  type Member,
} from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { hashPassword } from '../../server/src/auth/passwordService';
import { startSession } from '../../server/src/auth/sessionService';
import type { ServerContext } from '../../server/src/context';
import { runOfficeTransaction } from '../../server/src/records/officeTransaction';
import { preloadChanges, validateChange, writeChange } from '../../server/src/records/writeService';
import { TEST_PASSWORD } from './testLogins';

const SUBSCRIPTION_DAY_COUNT = 365;

export type NewMember = Omit<Member, 'uid' | 'status' | 'createdAt'>;
export type OfficeMember = Member & { officeId: string };

let testPasswordHash: Promise<string> | undefined;

export async function insertOffice({ database, clock }: ServerContext, name: string): Promise<string> {
  const officeId = randomUUID();
  const createdAt = clock.getTime();
  const subscriptionUntil = addCalendarDays(toCairoDate(createdAt), SUBSCRIPTION_DAY_COUNT);
  await database.offices.saveOffice({
    officeId,
    name,
    subscriptionUntil,
    createdAt,
    epoch: randomUUID(),
    version: 1,
    detailsVersion: 1,
    storedByteCount: 0,
  });
  return officeId;
}

/** Creates a user with the test password, as an active member. */
export async function insertMember(
  context: ServerContext,
  officeId: string,
  details: NewMember,
): Promise<OfficeMember> {
  const passwordHash = await (testPasswordHash ??= hashPassword(TEST_PASSWORD));
  // Members added within one millisecond still keep their order, and so their colours.
  const createdAt = context.clock.getTime() + (await context.database.members.listMembers(officeId)).length;
  const member: Member = { ...details, uid: randomUUID(), status: 'active', createdAt };
  const { uid, mobile, name } = member;
  await runOfficeTransaction(context, officeId, async (transaction) => {
    await transaction.repositories.users.insertUser({
      uid,
      mobile,
      name,
      passwordHash,
      privacyConsentAt: createdAt,
      officeId,
    });
    await transaction.repositories.members.saveMember(officeId, member);
    transaction.markDetailsChanged();
  });
  return { ...member, officeId };
}

/** Returns a session for `member`, in the form that the app stores. */
export async function signInMember(
  context: ServerContext,
  { uid, name, mobile, officeId, role }: OfficeMember,
): Promise<{ token: string; account: Account }> {
  const { token } = await startSession(context, {
    uid,
    mobile,
    signInMethod: 'password',
    deviceName: 'Galaxy A15',
  });
  return { token, account: { uid, name, mobile, officeId, role } };
}

export function writeEdits(
  context: ServerContext,
  author: OfficeMember,
  edits: readonly Edit[],
): Promise<void> {
  return runOfficeTransaction(context, author.officeId, async (transaction) => {
    const changes = edits.map((edit) => validateChange(createChange(edit, randomUUID(), transaction.now)));
    await preloadChanges(transaction, changes);
    for (const change of changes) await writeChange(transaction, author, change);
  });
}
