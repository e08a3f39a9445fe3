import { mobileField } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { markMessagesRead, sendClientMessage } from '../../server/src/messages/clientMessageService';
import { replaceAccessCode } from '../../server/src/portal/accessCodeStaging';
import { hashAccessCode } from '../../server/src/portal/portalSessionService';
import { sendContactRequest } from '../../server/src/profiles/contactRequestService';
import { runOfficeTransaction } from '../../server/src/records/officeTransaction';
import { writeEdits } from './officeFixtures';
import { SAMPLE_CLIENTS } from './sampleData';
import { getSampleId, type SeedContext } from './seedContext';

export const PORTAL_LOGIN = {
  mobile: mobileField.parse(SAMPLE_CLIENTS.ahmed.mobile),
  accessCode: 'AHMED234',
};

async function seedMessages({ context, members: { owner } }: SeedContext): Promise<void> {
  const clientId = getSampleId('ahmed');
  const client = { officeId: owner.officeId, clientId };
  const replyId = randomUUID();
  const text = 'لا يلزم حضورك. نحتاج فقط أصل عقد المقاولة قبل نهاية الشهر.';
  await sendClientMessage(context, client, {
    id: randomUUID(),
    text: 'صباح الخير يا أستاذة، هل يلزم حضوري الجلسة؟',
  });
  await writeEdits(context, owner, [{ resource: 'messages', id: replyId, fields: { clientId, text } }]);
  await markMessagesRead(context, client, [replyId]);
  await sendClientMessage(context, client, { id: randomUUID(), text: 'شكرًا جزيلًا، سأحضره غدًا.' });
}

async function seedProfile({ context, members: { lawyer } }: SeedContext): Promise<void> {
  await context.database.profiles.saveFields(lawyer.uid, {
    enabled: true,
    displayName: lawyer.name,
    bio: 'محامٍ مقيَّد أمام محاكم الاستئناف. ماجستير في القانون الخاص من جامعة عين شمس.',
    specialties: ['أحوال شخصية', 'مدني', 'عمالي'],
    courts: ['محكمة استئناف القاهرة', 'محكمة أسرة المعادي'],
  });
  const request = {
    name: 'سامية عبد الرحمن',
    mobile: '+201099900201',
    text: 'أريد موعدًا للسؤال عن دعوى نفقة.',
  };
  await sendContactRequest(context, lawyer.uid, { ...request, id: randomUUID() }, '127.0.0.1');
}

export async function seedPortal(seed: SeedContext): Promise<void> {
  const { context, members } = seed;
  const codeHash = await hashAccessCode(context, PORTAL_LOGIN);
  await runOfficeTransaction(context, members.owner.officeId, (transaction) =>
    replaceAccessCode(transaction, members.owner.uid, getSampleId('ahmed'), codeHash),
  );
  await seedMessages(seed);
  await seedProfile(seed);
}
