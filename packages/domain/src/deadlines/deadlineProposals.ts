import type { Decision } from '../hearings/decisions';
import type { Hearing } from '../hearings/hearingResources';
import { getJurisdiction, type CaseForum } from '../litigation/jurisdiction';
import { deriveId } from '../records/deriveId';
import { toSearchKey } from '../text';
import type { DeadlineRuleId } from './deadlineRules';

/** Why a judgment gets no proposal. */
export type ChallengeExclusion = 'finalCourt' | 'khul' | 'familyAppeal' | 'economicAppeal' | 'unknownCourt';

export interface DeadlineProposals {
  /** Accepted unless the lawyer declines them. */
  recommended: DeadlineRuleId[];
  /** Apply only on grounds that the case file does not show. */
  optional: DeadlineRuleId[];
  exclusion: ChallengeExclusion | null;
}

const RESUMPTION_RULES: Partial<Record<Decision, DeadlineRuleId>> = {
  strike_out: 'strike_out_renewal',
  penal_stay: 'penal_stay_resumption',
  agreed_stay: 'agreed_stay_resumption',
  suspensive_stay: 'proceedings_lapse',
  interruption: 'proceedings_lapse',
};

function proposeRules(recommended: DeadlineRuleId[], optional: DeadlineRuleId[] = []): DeadlineProposals {
  return { recommended, optional, exclusion: null };
}

function excludeChallenge(exclusion: ChallengeExclusion): DeadlineProposals {
  return { recommended: [], optional: [], exclusion };
}

function proposeCivilChallenge(forum: CaseForum, isAppeal: boolean, isUrgent: boolean): DeadlineProposals {
  // A partial court's claim, which a primary court hears on appeal, is under the threshold for cassation.
  if (isAppeal)
    return proposeRules(forum.level === 'primary' ? [] : ['civil_cassation'], ['reconsideration']);
  if (isUrgent) return proposeRules(['urgent_appeal']);
  // An execution dispute is urgent or substantive, so the shorter period is the safe default.
  return /تنفيذ|اشكال/.test(toSearchKey(forum.classification))
    ? proposeRules(['urgent_appeal'], ['civil_appeal'])
    : proposeRules(['civil_appeal']);
}

function proposeChallenge(forum: CaseForum, result: string): DeadlineProposals {
  const { branch, stage, isUrgent } = getJurisdiction(forum);
  if (stage === 'final') return excludeChallenge('finalCourt');
  const isAppeal = stage === 'appeal';
  const resultKey = toSearchKey(result);

  switch (branch) {
    case 'civil':
      return proposeCivilChallenge(forum, isAppeal, isUrgent);
    case 'misdemeanor': {
      const challenge = isAppeal ? 'criminal_cassation' : 'misdemeanor_appeal';
      return proposeRules(resultKey.includes('غيابي') ? ['misdemeanor_objection', challenge] : [challenge]);
    }
    case 'felony':
      return proposeRules([isAppeal ? 'criminal_cassation' : 'felony_appeal']);
    case 'administrative':
      return proposeRules([isAppeal ? 'supreme_admin_appeal' : 'admin_appeal']);
    case 'family': {
      if (isAppeal) return excludeChallenge('familyAppeal');
      // Matched by word: without spaces, «بالفسخ على» also contains «خلع».
      const isKhul = `${forum.classification} ${result}`
        .split(/\s/)
        .some((word) => toSearchKey(word).includes('خلع'));
      // Only a judgment that grants the divorce is final.
      return isKhul && !/رفض|عدم/.test(resultKey)
        ? excludeChallenge('khul')
        : proposeRules([isUrgent ? 'urgent_appeal' : 'family_appeal']);
    }
    case 'economic':
      if (isAppeal) return excludeChallenge('economicAppeal');
      return proposeRules([isUrgent ? 'urgent_appeal' : 'economic_appeal']);
    case 'unknown':
      return excludeChallenge('unknownCourt');
  }
}

/** Returns the deadlines that a hearing's decision starts, given the case's court and classification. */
export function proposeDeadlines(
  forum: CaseForum,
  { decision, result }: Pick<Hearing, 'decision' | 'result'>,
): DeadlineProposals {
  if (decision === 'judgment') return proposeChallenge(forum, result);
  const ruleId = decision === null ? undefined : RESUMPTION_RULES[decision];
  if (ruleId === undefined) return proposeRules([]);
  const canExpire = ruleId === 'proceedings_lapse' && forum.level !== 'cassation';
  return proposeRules([ruleId], canExpire ? ['proceedings_expiry'] : []);
}

/** Every device derives the same id, so two that accept one proposal offline create one record. */
export function getProposedDeadlineId(hearingId: string, ruleId: DeadlineRuleId): string {
  return deriveId(hearingId, `deadline/${ruleId}`);
}
