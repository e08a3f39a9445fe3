import {
  DEADLINE_RULE_LABELS,
  formatPowerCitation,
  listHolidayDates,
  POWER_KIND_LABELS,
  resolveDeadline,
  SERVICE_OUTCOME_LABELS,
  TASK_KIND_LABELS,
  type CalendarDate,
  type Deadline,
} from '@dosseh/domain';
import {
  showAsDate,
  showAsText,
  showCase,
  showClient,
  showDate,
  showFlag,
  showLabel,
  showMembers,
  showNumber,
  showShortText,
  showText,
} from './exportColumns';
import type { OfficeSnapshot } from './officeSnapshot';
import type { ExportSheets } from './sheetDefinition';

function getDueDate(_overrideDate: unknown, snapshot: OfficeSnapshot, deadline: Deadline): CalendarDate {
  return resolveDeadline(deadline, listHolidayDates(snapshot.listRecords('holidays'))).dueDate;
}

function describePower(id: string, snapshot: OfficeSnapshot): string | undefined {
  const power = snapshot.getRecord('powers', id);
  return power && formatPowerCitation(power);
}

export const LITIGATION_SHEETS = {
  deadlines: [
    {
      name: 'المواعيد القانونية',
      fields: {
        ruleId: showLabel('نوع الميعاد', DEADLINE_RULE_LABELS),
        caseId: showCase(),
        triggerDate: showDate('تاريخ البدء'),
        distanceDays: showNumber('ميعاد المسافة'),
        stayEndDate: showDate('آخر يوم في الوقف'),
        overrideDate: [...showDate('آخر يوم محدد يدويًا'), ...showAsDate('آخر يوم في الميعاد', getDueDate)],
        done: showFlag('تم الإنجاز'),
      },
    },
  ],
  holidays: [
    {
      name: 'العطلات الرسمية',
      fields: { name: showText('العطلة'), date: showDate('التاريخ'), dayCount: showNumber('عدد الأيام') },
    },
  ],
  powers: [
    {
      name: 'التوكيلات',
      fields: {
        clientId: showClient(),
        powerNumber: showShortText('رقم التوكيل'),
        powerLetter: showShortText('الحرف'),
        powerYear: showNumber('سنة التوكيل'),
        notaryOffice: showText('مكتب التوثيق'),
        powerKind: showLabel('نوع التوكيل', POWER_KIND_LABELS),
      },
    },
  ],
  powerLinks: [
    {
      name: 'توكيلات القضايا',
      fields: { powerId: showAsText('التوكيل', describePower), caseId: showCase() },
    },
  ],
  stageLinks: [
    {
      name: 'مراحل التقاضي',
      fields: { caseId: showCase(), previousCaseId: showCase('المرحلة السابقة', 'كود المرحلة السابقة') },
    },
  ],
  tasks: [
    {
      name: 'المهام',
      fields: {
        title: showText('المهمة'),
        taskKind: showLabel('نوع المهمة', TASK_KIND_LABELS),
        caseId: showCase(),
        assigneeUid: showMembers('المكلَّف بها'),
        dueDate: showDate('آخر موعد'),
        done: showFlag('تم الإنجاز'),
        venue: showText('الجهة'),
        referenceNumber: showShortText('رقم الورقة أو الملف'),
        handoverDate: showDate('تاريخ التسليم للمحضرين'),
        hearingDate: showDate('الجلسة المعلَن لها'),
        returnDate: showDate('تاريخ رجوع الورقة'),
        serviceOutcome: showLabel('نتيجة الإعلان', SERVICE_OUTCOME_LABELS),
        expertName: showText('اسم الخبير'),
        sessionTime: showShortText('الساعة'),
      },
    },
  ],
} satisfies Partial<ExportSheets>;
