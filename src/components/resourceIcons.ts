import type { ResourceName } from '@dosseh/domain';
import type { IconName } from './Icon';

export const RESOURCE_ICONS: Record<ResourceName, IconName> = {
  appointments: 'time-outline',
  cases: 'briefcase-outline',
  clients: 'person-outline',
  deadlines: 'alarm-outline',
  documents: 'document-text-outline',
  expenses: 'receipt-outline',
  fees: 'wallet-outline',
  hearings: 'calendar-outline',
  holidays: 'sunny-outline',
  letterheads: 'business-outline',
  litigants: 'people-outline',
  matters: 'list-outline',
  messages: 'chatbubble-outline',
  notes: 'lock-closed-outline',
  payments: 'cash-outline',
  powerLinks: 'link-outline',
  powers: 'ribbon-outline',
  stageLinks: 'link-outline',
  steps: 'checkmark-circle-outline',
  tasks: 'checkbox-outline',
  templates: 'documents-outline',
};
