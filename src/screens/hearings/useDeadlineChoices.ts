import {
  createDeadlineTerms,
  proposeDeadlines,
  toCairoDate,
  type ChallengeExclusion,
  type Deadline,
  type DeadlineRuleId,
  type DeadlineTerms,
  type Hearing,
  type HearingResult,
} from '@dosseh/domain';
import { useState } from 'react';
import { useRecord, useRecordCache } from '../../hooks/useRecords';
import { listAcceptedDeadlines } from '../../stores/deadlineEdits';
import { pickDeadlineTerms } from '../deadlines/deadlineForm';
import { getResultValues, toHearingResult } from './resultForm';

export interface DeadlineChoice {
  terms: DeadlineTerms;
  isAccepted: boolean;
}

export interface DeadlineChoices {
  choices: DeadlineChoice[];
  exclusion: ChallengeExclusion | null;
  /** The deadlines accepted with this hearing's result, as they were when the sheet opened. */
  originals: Deadline[];
  isDirty: boolean;
  setChoice: (choice: DeadlineChoice) => void;
}

/** Returns the deadlines that `result` proposes, with the user's changes to them. */
export function useDeadlineChoices(hearing: Hearing, result: HearingResult): DeadlineChoices {
  const records = useRecordCache();
  const courtCase = useRecord('cases', hearing.caseId);
  const [originals] = useState(() => listAcceptedDeadlines(records, hearing));
  const [userChoices, setUserChoices] = useState<Partial<Record<DeadlineRuleId, DeadlineChoice>>>({});
  const setChoice = (choice: DeadlineChoice): void =>
    setUserChoices((previous) => ({ ...previous, [choice.terms.ruleId]: choice }));
  if (courtCase === undefined)
    return { choices: [], exclusion: null, originals: [], isDirty: false, setChoice };

  const { recommended, optional, exclusion } = proposeDeadlines(courtCase, result);
  const savedResult = toHearingResult(getResultValues(hearing));
  // A rule that the saved result recommended and that has no deadline was declined, and stays so.
  const answeredRuleIds = proposeDeadlines(courtCase, savedResult).recommended;
  // An edit of the case since then must not drop a deadline of an unchanged decision.
  const retainedRuleIds =
    result.decision === savedResult.decision ? originals.map(({ ruleId }) => ruleId) : [];

  function getInitialChoice(ruleId: DeadlineRuleId): DeadlineChoice {
    const original = originals.find((deadline) => deadline.ruleId === ruleId);
    if (original !== undefined) return { terms: pickDeadlineTerms(original), isAccepted: true };
    return {
      terms: createDeadlineTerms(ruleId, toCairoDate(hearing.dateTime)),
      isAccepted: recommended.includes(ruleId) && !answeredRuleIds.includes(ruleId),
    };
  }

  const ruleIds = new Set([...recommended, ...optional, ...retainedRuleIds]);
  const choices = [...ruleIds].map((ruleId) => userChoices[ruleId] ?? getInitialChoice(ruleId));
  return { choices, exclusion, originals, isDirty: Object.keys(userChoices).length > 0, setChoice };
}
