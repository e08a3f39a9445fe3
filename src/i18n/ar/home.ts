export const home = {
  morningGreeting: 'صباح الخير، {{name}}',
  eveningGreeting: 'مساء الخير، {{name}}',
  todayHearings: 'جلسات اليوم',
  nextWeek: 'خلال 7 أيام',
  noHearingsTitle: 'لا جلسات اليوم',
  noHearingsMessage: 'جلساتك القادمة كلها في الأجندة.',
  openCalendar: 'فتح الأجندة',
  welcomeTitle: 'مكتبك جاهز',
  welcomeMessage: 'ابدأ بموكل، ثم أضف قضيته وجلساتها.',
  importCases: 'انقل قضاياك الحالية',
};
