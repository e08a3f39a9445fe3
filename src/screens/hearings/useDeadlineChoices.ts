import {
  proposeDeadlines,
  type ChallengeExclusion,
  type Deadline,
  type DeadlineRuleId,
  type Hearing,
  type HearingResult,
} from '@dosseh/domain';
import { useState } from 'react';
import { useRecord, useRecordCache } from '../../hooks/useRecords';
import { listAcceptedDeadlines } from '../../stores/deadlineEdits';
import { listDefaultChoices, type DeadlineChoice } from './deadlineChoices';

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

  const { exclusion } = proposeDeadlines(courtCase, result);
  const choices = listDefaultChoices(courtCase, hearing, result, originals).map(
    (choice) => userChoices[choice.terms.ruleId] ?? choice,
  );
  return { choices, exclusion, originals, isDirty: Object.keys(userChoices).length > 0, setChoice };
}
