import { auth } from './ar/auth';
import { cases } from './ar/cases';
import { clients } from './ar/clients';
import { common } from './ar/common';
import { errors, fieldErrors } from './ar/errors';
import { hearings } from './ar/hearings';
import { home } from './ar/home';
import { more } from './ar/more';
import { notes } from './ar/notes';
import { fieldLabels, resourceLabels } from './ar/recordLabels';
import { sync } from './ar/sync';

/** Every string that the app shows. A message with plural forms is chosen by its `count` parameter. */
export const CATALOG = {
  auth,
  cases,
  clients,
  common,
  errors,
  fieldErrors,
  fieldLabels,
  hearings,
  home,
  more,
  notes,
  resourceLabels,
  sync,
};

type MessagePath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { few: string; other: string }
    ? Key
    : `${Key}.${MessagePath<Node[Key]>}`;
}[keyof Node & string];

export type MessageKey = MessagePath<typeof CATALOG>;
