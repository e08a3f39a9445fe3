// The Arabic names of the case terms, shared by the app, the export and the import.
import type { Capacity, CaseStatus, CourtKind, CourtLevel, YearKind } from './terms';

export const CASE_STATUS_LABELS: Record<CaseStatus, string> = {
  open: 'متداولة',
  adjourned: 'مؤجلة',
  reserved_for_judgment: 'محجوزة للحكم',
  decided: 'صدر الحكم',
  appealed: 'مطعون فيها',
  closed: 'منتهية',
};

export const COURT_LEVEL_LABELS: Record<CourtLevel, string> = {
  partial: 'جزئية',
  primary: 'ابتدائية',
  appeal: 'استئناف',
  cassation: 'نقض',
  other: 'أخرى',
};

export const COURT_KIND_LABELS: Record<CourtKind, string> = {
  ordinary: 'قضاء عادي',
  family: 'أسرة',
  economic: 'اقتصادية',
  labor: 'عمالية',
  state_council: 'مجلس الدولة',
  other: 'جهة أخرى',
};

export const YEAR_KIND_LABELS: Record<YearKind, string> = { calendar: 'ميلادية', judicial: 'قضائية (ق)' };

export const CAPACITY_LABELS: Record<Capacity, string> = {
  plaintiff: 'مدعٍ',
  defendant: 'مدعى عليه',
  other: 'صفة أخرى',
};
