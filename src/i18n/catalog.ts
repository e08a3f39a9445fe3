import { assistant } from './ar/assistant';
import { auth } from './ar/auth';
import { calendar } from './ar/calendar';
import { cases } from './ar/cases';
import { clients } from './ar/clients';
import { common } from './ar/common';
import { deadlines, holidays } from './ar/deadlines';
import { documents } from './ar/documents';
import { errors, fieldErrors } from './ar/errors';
import { fees } from './ar/fees';
import { guide } from './ar/guide';
import { hearings } from './ar/hearings';
import { history, search, trash } from './ar/history';
import { home } from './ar/home';
import { attention, clientUpdate, conflicts, powers, roll, stages, tasks } from './ar/litigation';
import { matters } from './ar/matters';
import { members, subscription } from './ar/members';
import { messages } from './ar/messages';
import { more } from './ar/more';
import { notes } from './ar/notes';
import { notifications } from './ar/notifications';
import { portal, portalAccess } from './ar/portal';
import { privacy } from './ar/privacy';
import { profiles } from './ar/profiles';
import { fieldLabels, resourceLabels } from './ar/recordLabels';
import { security } from './ar/security';
import { settings } from './ar/settings';
import { sync } from './ar/sync';
import { templates } from './ar/templates';
import { transfer } from './ar/transfer';

/** Every string that the app shows. A message with plural forms is chosen by its `count` parameter. */
export const CATALOG = {
  assistant,
  members,
  privacy,
  security,
  settings,
  subscription,
  history,
  search,
  trash,
  messages,
  portal,
  portalAccess,
  profiles,
  attention,
  clientUpdate,
  conflicts,
  deadlines,
  holidays,
  powers,
  roll,
  stages,
  tasks,
  auth,
  calendar,
  cases,
  clients,
  common,
  documents,
  errors,
  fees,
  fieldErrors,
  fieldLabels,
  guide,
  hearings,
  home,
  matters,
  more,
  notes,
  notifications,
  resourceLabels,
  sync,
  transfer,
  templates,
};

type MessagePath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { few: string; other: string }
    ? Key
    : `${Key}.${MessagePath<Node[Key]>}`;
}[keyof Node & string];

export type MessageKey = MessagePath<typeof CATALOG>;
