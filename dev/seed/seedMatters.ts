import { addCalendarDays, type CalendarDate, type Edit } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { writeEdits } from './officeFixtures';
import type { SampleClientKey } from './sampleData';
import { getSampleId, type SeedContext } from './seedContext';

interface SampleMatter {
  client: SampleClientKey;
  title: string;
  stage: string;
  /** The number of leading steps that are done. */
  doneCount: number;
  steps: [title: string, dayOffset?: number][];
}

const SAMPLE_MATTERS: SampleMatter[] = [
  {
    client: 'delta',
    title: 'تأسيس شركة ذات مسئولية محدودة',
    stage: 'التوثيق',
    doneCount: 2,
    steps: [
      ['شهادة عدم التباس الاسم', -25],
      ['إعداد عقد التأسيس', -17],
      ['التصديق من نقابة المحامين', -2],
      ['القيد في السجل التجاري', 7],
      ['استخراج البطاقة الضريبية'],
    ],
  },
  {
    client: 'ahmed',
    title: 'تسجيل شقة المعادي',
    stage: 'الرفع المساحي',
    doneCount: 1,
    steps: [['تقديم طلب الشهر', -12], ['الرفع المساحي', 10], ['استلام العقد المسجل']],
  },
  {
    client: 'tarek',
    title: 'إعلام وراثة',
    stage: '',
    doneCount: 2,
    steps: [
      ['حضور الجلسة بشاهدين', -60],
      ['استخراج الصورة الرسمية', -45],
    ],
  },
];

function planMatter({ client, title, stage, doneCount, steps }: SampleMatter, today: CalendarDate): Edit[] {
  const matterId = randomUUID();
  const stepEdits = steps.map(([stepTitle, dayOffset], order): Edit => {
    const dueDate = dayOffset === undefined ? null : addCalendarDays(today, dayOffset);
    const done = order < doneCount;
    const fields = { matterId, title: stepTitle, order, dueDate, done, doneDate: done ? dueDate : null };
    return { resource: 'steps', id: randomUUID(), fields };
  });
  return [
    { resource: 'matters', id: matterId, fields: { clientId: getSampleId(client), title, stage } },
    ...stepEdits,
  ];
}

export function seedMatters({ context, members, today }: SeedContext): Promise<void> {
  return writeEdits(
    context,
    members.owner,
    SAMPLE_MATTERS.flatMap((sample) => planMatter(sample, today)),
  );
}
