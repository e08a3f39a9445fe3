import {
  getRecordValue,
  hasPlaceholderGroup,
  listMissingNames,
  toSearchKey,
  type LibraryTemplate,
  type ValueLookup,
} from '@dosseh/domain';
import { useState } from 'react';
import { getPlaceholderValues, type FormSubject } from '../stores/selectors/placeholderValues';
import { usesFeeData } from '../stores/selectors/templateSelectors';
import { useAction } from './useAction';
import { useToday } from './useClock';
import { useConfirm } from './useConfirm';
import { useFormatter } from './useFormatter';
import { useMember, useOffice } from './useOffice';
import { useRecord, useRecords } from './useRecords';

/** What the user typed for one copy of a form. */
interface FormInput {
  /** By the search key of the placeholder's name. */
  answers: ReadonlyMap<string, string>;
  editedMarkup: string | null;
  /** Stays set after a later edit has turned the fee placeholders into text. */
  hasInsertedFees: boolean;
}

const NO_INPUT: FormInput = { answers: new Map(), editedMarkup: null, hasInsertedFees: false };

export interface FilledForm {
  subject: FormSubject;
  /** Asks before it clears the input that belonged to another client or case. */
  changeSubject: (subject: FormSubject) => void;
  markup: string;
  setMarkup: (markup: string) => void;
  /** The placeholders that no record fills. */
  missingNames: string[];
  getAnswer: (name: string) => string;
  setAnswer: (name: string, answer: string) => void;
  getValue: ValueLookup;
  containsFees: boolean;
  /** Whether there is input that no PDF holds yet. */
  isDirty: boolean;
  markExported: () => void;
}

/** The input is apart from the records, so a pull updates the filled values and leaves the input alone. */
export function useFilledForm(template: LibraryTemplate, initialSubject: FormSubject): FilledForm {
  const formatter = useFormatter();
  const { t } = formatter;
  const confirm = useConfirm();
  const context = { formatter, office: useOffice(), member: useMember(), today: useToday() };
  const [selection, setSelection] = useState(initialSubject);
  const [input, setInput] = useState(NO_INPUT);
  const [exportedInput, setExportedInput] = useState(NO_INPUT);
  const subject = {
    ...selection,
    clientId: useRecord('cases', selection.caseId)?.clientId ?? selection.clientId,
  };
  const recordValues = useRecords((records) => getPlaceholderValues({ ...context, records }, subject));

  const subjectChange = useAction(async (nextSubject: FormSubject) => {
    const isReplaced = (['clientId', 'caseId'] as const).some(
      (field) => subject[field] !== null && subject[field] !== nextSubject[field],
    );
    if (isReplaced && input !== NO_INPUT) {
      const isConfirmed = await confirm({
        title: t('templates.changeSubjectTitle'),
        message: t('templates.changeSubjectMessage'),
        confirmLabel: t('templates.changeSubject'),
      });
      if (!isConfirmed) return;
      setInput(NO_INPUT);
    }
    setSelection(nextSubject);
  });

  const markup = input.editedMarkup ?? template.body;
  const getAnswer = (name: string): string => input.answers.get(toSearchKey(name)) ?? '';
  return {
    subject,
    changeSubject: subjectChange.start,
    markup,
    setMarkup: (editedMarkup) =>
      setInput({
        ...input,
        editedMarkup,
        hasInsertedFees: input.hasInsertedFees || hasPlaceholderGroup(editedMarkup, 'fees'),
      }),
    missingNames: listMissingNames(markup, recordValues),
    getAnswer,
    setAnswer: (name, answer) =>
      setInput((current) => ({
        ...current,
        answers: new Map(current.answers).set(toSearchKey(name), answer),
      })),
    getValue: (name) => getRecordValue(recordValues, name) ?? (getAnswer(name).trim() || undefined),
    containsFees: usesFeeData(template) || input.hasInsertedFees,
    isDirty: input !== NO_INPUT && input !== exportedInput,
    markExported: () => setExportedInput(input),
  };
}
