import { ACCOUNT_ROUTES } from './accounts/accountRoutes';
import { ASSISTANT_ROUTES } from './assistant/assistantRoutes';
import { AUTH_ROUTES } from './auth/authRoutes';
import { WHATSAPP_WEBHOOK_ROUTES } from './auth/whatsAppWebhookRoutes';
import { CONFLICT_ROUTES } from './conflicts/conflictRoutes';
import { DOCUMENT_ROUTES } from './documents/documentRoutes';
import { EXPORT_ROUTES } from './exports/exportRoutes';
import { HEALTH_ROUTES } from './health/healthRoutes';
import { HISTORY_ROUTES } from './history/historyRoutes';
import type { Route } from './http/route';
import { IMPORT_ROUTES } from './imports/importRoutes';
import { MEMBER_ROUTES } from './members/memberRoutes';
import { NOTIFICATION_ROUTES } from './notifications/notificationRoutes';
import { OFFICE_ROUTES } from './offices/officeRoutes';
import { PORTAL_ROUTES } from './portal/portalRoutes';
import { CONTACT_REQUEST_ROUTES } from './profiles/contactRequestRoutes';
import { PROFILE_ROUTES } from './profiles/profileRoutes';
import { RECORD_ROUTES } from './records/recordRoutes';
import { SYNC_ROUTES } from './sync/syncRoutes';

export const ROUTES: readonly Route[] = [
  ...HEALTH_ROUTES,
  ...SYNC_ROUTES,
  ...NOTIFICATION_ROUTES,
  ...AUTH_ROUTES,
  ...WHATSAPP_WEBHOOK_ROUTES,
  ...ACCOUNT_ROUTES,
  ...ASSISTANT_ROUTES,
  ...OFFICE_ROUTES,
  ...IMPORT_ROUTES,
  ...EXPORT_ROUTES,
  ...MEMBER_ROUTES,
  ...PORTAL_ROUTES,
  ...PROFILE_ROUTES,
  ...CONTACT_REQUEST_ROUTES,
  ...DOCUMENT_ROUTES,
  ...CONFLICT_ROUTES,
  ...HISTORY_ROUTES,
  ...RECORD_ROUTES,
];
