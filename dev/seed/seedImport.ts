import type { CalendarDate } from '@dosseh/domain';
import { runImport } from '../../server/src/imports/importService';
import { getCourtDate, type SeedContext } from './seedContext';

function createBranchCsv(today: CalendarDate): string {
  return [
    'الموكل,الموبايل,المحكمة,الدائرة,رقم الدعوى,الخصم,الجلسة القادمة',
    `نبيل شوقي الدمرداش,01200000871,العجوزة الجزئية,4,2210 لسنة 2026 صحة توقيع,مدحت عزمي,${getCourtDate(today, 52)}`,
    'وفاء رأفت الهواري,01200000872,شمال الجيزة الابتدائية,9,640 لسنة 2025 إيجارات,ورثة كمال صدقي,',
  ].join('\n');
}

export async function seedImport({ context, members: { owner }, today }: SeedContext): Promise<void> {
  const office = await context.database.offices.findOffice(owner.officeId);
  if (office === undefined) throw new Error(`Office ${owner.officeId} does not exist`);
  const bytes = Buffer.from(createBranchCsv(today));
  await runImport(
    context,
    { office, member: owner },
    { bytes, fileName: 'قضايا فرع الجيزة.csv', encoding: 'utf-8', mappings: [] },
  );
}
