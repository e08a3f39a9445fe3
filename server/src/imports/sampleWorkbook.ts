import { addCalendarDays, IMPORT_HEADERS, type CalendarDate, type ImportField } from '@dosseh/domain';
import type { Cell } from '../spreadsheets/sheet';
import { DATE_FORMAT, serializeSheet, TEXT_FORMAT } from '../spreadsheets/workbookWriter';

/** Returns a workbook that shows the usual columns: a client with two cases, then a client with none. */
export function createSampleWorkbook(today: CalendarDate): Promise<Buffer> {
  const getDate = (dayCount: number): Date => new Date(addCalendarDays(today, dayCount));
  const columns: [field: ImportField, width: number, ...cells: Cell[]][] = [
    ['clientName', 30, 'مثال: سامي فؤاد حسن', 'مثال: سامي فؤاد حسن', 'مثال: شركة الوادي'],
    ['mobile', 16, '01000000000', null, '01200000000'],
    ['nationalId', 18, '28001010100011'],
    ['address', 26, '10 شارع النصر، المعادي'],
    ['court', 30, 'محكمة جنوب القاهرة الابتدائية', 'محكمة استئناف القاهرة'],
    ['circuit', 10, '12', '7'],
    ['caseNumber', 12, '1234', '5602'],
    ['caseYear', 10, '2026', '143 ق'],
    ['classification', 14, 'مدني كلي', 'تجاري'],
    ['status', 14, 'متداولة', 'مؤجلة'],
    ['clientCapacity', 14, 'مدعي', 'مستأنف ضده'],
    ['opponentName', 22, 'شركة النور', 'عادل رمزي'],
    ['hearingDate', 16, getDate(14), getDate(28)],
    ['requiredAction', 22, 'تقديم المستندات', 'المرافعة'],
  ];
  return serializeSheet({
    name: 'الموكلون والقضايا',
    columns: columns.map(([field, width]) => ({
      header: IMPORT_HEADERS[field],
      width,
      format: field === 'hearingDate' ? DATE_FORMAT : TEXT_FORMAT,
    })),
    rows: [0, 1, 2].map((rowIndex) => columns.map(([, , ...cells]) => cells[rowIndex] ?? null)),
  });
}
