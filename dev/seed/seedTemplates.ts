import { randomUUID } from 'node:crypto';
import { writeEdits } from './officeFixtures';
import type { SeedContext } from './seedContext';

const BODY = `# إقرار باستلام مستندات
أقر أنا **{{اسم الموكل}}**، الرقم القومي {{الرقم القومي}}، بأنني تسلمت من {{اسم المكتب}} أصول المستندات الآتية الخاصة بالقضية رقم {{رقم القضية}}:
{{بيان المستندات}}
وهذا إقرار مني بذلك.
>> تحريرًا في {{تاريخ اليوم}} | **المقر بما فيه**`;

export function seedTemplates({ context, members }: SeedContext): Promise<void> {
  return writeEdits(context, members.owner, [
    {
      resource: 'letterheads',
      id: members.owner.officeId,
      fields: { address: '١٢ شارع قصر النيل، القاهرة', phone: '0223900000' },
    },
    {
      resource: 'templates',
      id: randomUUID(),
      fields: { title: 'إقرار باستلام مستندات', kind: 'other', body: BODY },
    },
  ]);
}
