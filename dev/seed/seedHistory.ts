import { createChange, DAY_MS, HOUR_MS, type Edit } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { runOfficeTransaction } from '../../server/src/records/officeTransaction';
import { writeChange } from '../../server/src/records/writeService';
import { writeEdits } from './officeFixtures';
import { getSampleId, type SeedContext } from './seedContext';

async function seedDeletion({ context, members }: SeedContext, daysAgo: number, edit: Edit): Promise<void> {
  const deletedAt = context.clock.getTime() - daysAgo * DAY_MS;
  const deletion: Edit = { resource: edit.resource, id: edit.id, fields: { deletedAt } };
  await writeEdits({ ...context, clock: { getTime: () => deletedAt } }, members.owner, [edit, deletion]);
}

/** Adds three deleted records, a corrected note, and a value that lost a merge. */
export async function seedHistory(seed: SeedContext): Promise<void> {
  const { context, members, today } = seed;
  const caseId = getSampleId('construction');
  await seedDeletion(seed, 26, {
    resource: 'clients',
    id: randomUUID(),
    fields: { name: 'سامح عادل النجار' },
  });
  await seedDeletion(seed, 4, {
    resource: 'matters',
    id: randomUUID(),
    fields: { clientId: getSampleId('delta'), title: 'تجديد السجل التجاري' },
  });
  await seedDeletion(seed, 0, {
    resource: 'expenses',
    id: randomUUID(),
    fields: { caseId, date: today, amount: 150, label: 'تصوير ملف الدعوى' },
  });

  const noteId = randomUUID();
  await writeEdits(context, members.owner, [
    { resource: 'notes', id: noteId, fields: { caseId, text: 'أصل العقد مع الموكل.' } },
    { resource: 'notes', id: noteId, fields: { text: 'أصل العقد في خزينة المكتب.' } },
  ]);
  await runOfficeTransaction(context, members.secretary.officeId, (transaction) => {
    const offlineEdit: Edit = { resource: 'cases', id: caseId, fields: { circuit: '21' } };
    return writeChange(
      transaction,
      members.secretary,
      createChange(offlineEdit, randomUUID(), transaction.now - HOUR_MS),
    );
  });
}
