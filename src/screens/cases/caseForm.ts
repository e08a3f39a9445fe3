import {
  caseSchema,
  createOptionalTextField,
  isOpponent,
  litigantSchema,
  MAX_TEXT_LENGTH,
  pickChangedFields,
  type Case,
  type Edit,
  type Litigant,
} from '@dosseh/domain';
import { z } from 'zod';
import type { AppForm } from '../../hooks/useAppForm';
import { createIntegerInput } from '../../utils/formFields';

export const caseFormSchema = caseSchema
  .pick({
    clientId: true,
    clientCapacity: true,
    court: true,
    courtKind: true,
    level: true,
    circuit: true,
    caseNumber: true,
    yearKind: true,
    status: true,
    assignedUids: true,
  })
  .extend({
    caseYear: createIntegerInput(caseSchema.shape.caseYear.unwrap()),
    classification: caseSchema.shape.classification
      .nullable()
      .transform((classification) => classification ?? ''),
    litigants: z.array(litigantSchema.omit({ caseId: true }).extend({ litigantId: z.string() })),
    note: createOptionalTextField(MAX_TEXT_LENGTH),
  });

type CaseFormInput = z.input<typeof caseFormSchema>;
type CaseFormValues = z.output<typeof caseFormSchema>;
export type CaseForm = AppForm<CaseFormInput, CaseFormValues>;

/** The case and its litigants as they were when the form opened. */
export interface CaseDraft {
  id: string;
  original: Case | undefined;
  litigants: readonly Litigant[];
  /** The id of the first note, should the user type one. */
  noteId: string;
}

export function getCaseFormValues(
  { original, litigants }: Pick<CaseDraft, 'original' | 'litigants'>,
  newCase: Partial<Case>,
): CaseFormInput {
  const source = original ?? newCase;
  return {
    clientId: source.clientId ?? '',
    clientCapacity: source.clientCapacity ?? 'plaintiff',
    court: source.court ?? '',
    courtKind: source.courtKind ?? 'ordinary',
    level: source.level ?? 'primary',
    circuit: source.circuit ?? '',
    caseNumber: source.caseNumber ?? '',
    caseYear: String(source.caseYear ?? ''),
    yearKind: source.yearKind ?? 'calendar',
    classification: source.classification ?? '',
    status: source.status ?? 'open',
    assignedUids: source.assignedUids ?? [],
    litigants: litigants.map(({ id, name, capacity }) => ({ litigantId: id, name, capacity })),
    note: '',
  };
}

/** Returns the opponents in `values` that were not opponents under the same name when the form opened. */
export function listNewOpponents(
  { original, litigants }: CaseDraft,
  values: CaseFormValues,
): CaseFormValues['litigants'] {
  const knownNames = litigants
    .filter((litigant) => original && isOpponent(litigant, original))
    .map(({ name }) => name);
  return values.litigants.filter(
    (litigant) => isOpponent(litigant, values) && !knownNames.includes(litigant.name),
  );
}

/** Returns edits for only what the user changed. */
export function planCaseEdits(
  draft: CaseDraft,
  { litigants, note, ...fields }: CaseFormValues,
  now: number,
): Edit[] {
  const caseId = draft.id;
  const edits: Edit[] = [
    { resource: 'cases', id: caseId, fields: pickChangedFields(draft.original, fields) },
  ];
  for (const { litigantId, ...litigant } of litigants) {
    const original = draft.litigants.find(({ id }) => id === litigantId);
    edits.push({
      resource: 'litigants',
      id: litigantId,
      fields: pickChangedFields(original, { ...litigant, caseId }),
    });
  }
  for (const { id } of draft.litigants) {
    if (!litigants.some(({ litigantId }) => litigantId === id))
      edits.push({ resource: 'litigants', id, fields: { deletedAt: now } });
  }
  if (note !== '') edits.push({ resource: 'notes', id: draft.noteId, fields: { caseId, text: note } });
  return edits;
}
