import type { AppInfo } from '../../../src/services/native/appInfo';

export const SAMPLE_APP_INFO: AppInfo = {
  version: '1.0.0',
  operator: {
    name: 'شركة المثال للبرمجيات',
    contact: 'support@dosseh.example',
    dataProtectionOfficer: 'privacy@dosseh.example',
    hostingCountry: 'مصر',
  },
};
