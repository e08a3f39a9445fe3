import { toCairoDate } from '@dosseh/domain';
import type { ServerContext } from '../../server/src/context';
import { insertMember, insertOffice } from './officeFixtures';
import { seedCalendar } from './seedCalendar';
import { seedCases } from './seedCases';
import type { SeedContext } from './seedContext';
import { seedDocuments } from './seedDocuments';
import { seedFees } from './seedFees';
import { seedHistory } from './seedHistory';
import { seedImport } from './seedImport';
import { seedInvitation } from './seedInvitation';
import { seedLitigation } from './seedLitigation';
import { seedMatters } from './seedMatters';
import { seedPortal } from './seedPortal';
import { seedTemplates } from './seedTemplates';
import { TEST_LOGINS } from './testLogins';

const ASSOCIATE = { ...TEST_LOGINS.lawyer, name: 'سلمى يوسف', mobile: '+201099900004', canSeeFees: false };

/** Creates a fictitious Cairo office whose dates are relative to today. */
export async function seedSampleOffice(context: ServerContext): Promise<SeedContext> {
  const officeId = await insertOffice(context, 'مكتب الميزان للمحاماة');
  const members = {
    owner: await insertMember(context, officeId, TEST_LOGINS.owner),
    lawyer: await insertMember(context, officeId, TEST_LOGINS.lawyer),
    associate: await insertMember(context, officeId, ASSOCIATE),
    secretary: await insertMember(context, officeId, TEST_LOGINS.secretary),
  };
  const seed = { context, members, today: toCairoDate(context.clock.getTime()) };
  await seedCases(seed);
  await seedDocuments(seed);
  await seedLitigation(seed);
  await seedInvitation(seed);
  await seedFees(seed);
  await seedMatters(seed);
  await seedCalendar(seed);
  await seedPortal(seed);
  await seedImport(seed);
  await seedTemplates(seed);
  await seedHistory(seed);
  return seed;
}
