import { addCalendarDays, deriveId, fromCairoTime, getFollowingHearingId, type Edit } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { writeEdits } from './officeFixtures';
import { SAMPLE_CASES } from './sampleData';
import { getSampleId, type SeedContext } from './seedContext';

const SAMPLE_APPOINTMENTS = [
  { title: 'توقيع عقد التأسيس', client: 'delta', member: 'associate', dayOffset: 0, time: '18:00' },
  { title: 'استلام أصول المستندات', client: 'ahmed', member: 'owner', dayOffset: 2, time: '19:30' },
  { title: 'اجتماع المكتب الأسبوعي', client: null, member: 'owner', dayOffset: 5, time: '17:00' },
  { title: 'مراجعة عرض الصلح', client: 'hoda', member: 'lawyer', dayOffset: 11, time: '20:00' },
] as const;

/** The secretary writes the records, so that her edit of a hearing notifies its lawyer. */
export function seedCalendar({ context, members, today }: SeedContext): Promise<void> {
  const appointments = SAMPLE_APPOINTMENTS.map(({ title, client, member, dayOffset, time }): Edit => ({
    resource: 'appointments',
    id: randomUUID(),
    fields: {
      title,
      clientId: client && getSampleId(client),
      ownerUid: members[member].uid,
      dateTime: fromCairoTime(addCalendarDays(today, dayOffset), time),
    },
  }));
  const lastHearingId = SAMPLE_CASES.construction.hearings
    .slice(1)
    .reduce((id) => getFollowingHearingId(id), deriveId(getSampleId('construction'), 'firstHearing'));
  return writeEdits(context, members.secretary, [
    ...appointments,
    { resource: 'hearings', id: lastHearingId, fields: { reminderMinutes: 180 } },
  ]);
}
