import {
  createDeadlineTerms,
  proposeDeadlines,
  toCairoDate,
  type Case,
  type Deadline,
  type DeadlineTerms,
  type Hearing,
  type HearingResult,
} from '@dosseh/domain';
import { pickDeadlineTerms } from '../deadlines/deadlineForm';
import { getResultValues, toHearingResult } from './resultForm';

export interface DeadlineChoice {
  terms: DeadlineTerms;
  isAccepted: boolean;
}

/** Returns the deadlines that `result` proposes. `originals` are those accepted with the hearing's saved result. */
export function listDefaultChoices(
  courtCase: Case,
  hearing: Hearing,
  result: HearingResult,
  originals: readonly Deadline[],
): DeadlineChoice[] {
  const { recommended, optional } = proposeDeadlines(courtCase, result);
  const savedResult = toHearingResult(getResultValues(hearing));
  // A rule that the saved result recommended and that has no deadline was declined, and stays so.
  const answeredRuleIds = proposeDeadlines(courtCase, savedResult).recommended;
  // An edit of the case since then must not drop a deadline of an unchanged decision.
  const retainedRuleIds =
    result.decision === savedResult.decision ? originals.map(({ ruleId }) => ruleId) : [];

  return [...new Set([...recommended, ...optional, ...retainedRuleIds])].map((ruleId) => {
    const original = originals.find((deadline) => deadline.ruleId === ruleId);
    if (original !== undefined) return { terms: pickDeadlineTerms(original), isAccepted: true };
    return {
      terms: createDeadlineTerms(ruleId, toCairoDate(hearing.dateTime)),
      isAccepted: recommended.includes(ruleId) && !answeredRuleIds.includes(ruleId),
    };
  });
}
