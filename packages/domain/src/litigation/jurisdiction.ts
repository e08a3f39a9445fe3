import type { Case } from '../cases/caseResources';
import { findCourt } from '../cases/courts';
import { toSearchKey } from '../text';

export type CaseForum = Pick<Case, 'court' | 'courtKind' | 'level' | 'classification'>;

export type Branch =
  'civil' | 'family' | 'economic' | 'misdemeanor' | 'felony' | 'administrative' | 'unknown';

/** What decides how a case's judgment can be challenged. */
export interface Jurisdiction {
  branch: Branch;
  /** In the State Council, `appeal` is any court directly under the Supreme Administrative Court. */
  stage: 'firstInstance' | 'appeal' | 'final';
  isUrgent: boolean;
}

// The patterns in this module match search keys, which have no spaces, hamza or ta marbuta.
function getBranch({ court, courtKind }: CaseForum, forumKey: string): Branch {
  // The API defaults `courtKind`, so the directory takes precedence.
  const kind = findCourt(court)?.kind ?? courtKind;
  if (kind === 'other') return 'unknown';
  if (/جنايات|جنايه/.test(forumKey)) return 'felony';
  if (/جنح|مخالف/.test(forumKey)) return 'misdemeanor';
  if (kind === 'state_council' || /قضاء(ال)?اداري|تاديبي/.test(forumKey)) return 'administrative';
  if (kind === 'family' || /اسره|وراثات|خلع/.test(forumKey)) return 'family';
  return kind === 'economic' || forumKey.includes('اقتصادي') ? 'economic' : 'civil';
}

function getStage({ level, court, classification }: CaseForum, branch: Branch): Jurisdiction['stage'] {
  const courtKey = toSearchKey(court);
  if (level === 'cassation' || /(اداريه|دستوريه)العليا/.test(courtKey)) return 'final';
  if (branch === 'administrative') return courtKey.startsWith('المحكمهالاداريه') ? 'firstInstance' : 'appeal';
  if (/مستانف|استيناف/.test(toSearchKey(classification)) || courtKey.includes('مستانف')) return 'appeal';
  // An appeal court hears both instances of a felony.
  return level === 'appeal' && branch !== 'felony' ? 'appeal' : 'firstInstance';
}

export function getJurisdiction(forum: CaseForum): Jurisdiction {
  const forumKey = toSearchKey(`${forum.classification}!${forum.court}`);
  const branch = getBranch(forum, forumKey);
  return { branch, stage: getStage(forum, branch), isUrgent: forumKey.includes('مستعجل') };
}
