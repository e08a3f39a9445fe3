import {
  assignAppealCapacities,
  caseSchema,
  deriveId,
  pickChangedFields,
  planPowerLink,
  type Appellant,
  type Case,
  type Edit,
} from '@dosseh/domain';
import type { z } from 'zod';
import type { RecordCache } from '../../services/records/recordCache';
import { listLitigants } from '../../stores/selectors/caseSelectors';
import { listCasePowers } from '../../stores/selectors/powerSelectors';
import type { caseFormSchema } from '../cases/caseForm';

/**
 * Every device derives the same id for one appeal. Another appellant or another `caseNumber` is another appeal, and
 * so is one that is filed on a device that already has the first.
 */
function deriveAppealId(
  records: RecordCache,
  previous: Case,
  appellant: Appellant,
  caseNumber: string,
): string {
  for (let ordinal = 0; ; ordinal += 1) {
    const id = deriveId(previous.id, `appeal/${appellant}/${ordinal}/${caseNumber}`);
    if (records.getStoredRecord('cases', id) === undefined) return id;
  }
}

export function planAppealEdits(
  records: RecordCache,
  previous: Case,
  appellant: Appellant,
  values: z.output<typeof caseFormSchema>,
): { caseId: string; edits: Edit[] } {
  const caseId = deriveAppealId(records, previous, appellant, values.caseNumber);
  const parties = { clientCapacity: previous.clientCapacity, litigants: listLitigants(records, previous.id) };
  const { clientCapacity, litigants } = assignAppealCapacities(parties, values, appellant);
  const requiredFields = { clientId: values.clientId, court: values.court, level: values.level };
  // A field at its default is left out, so that it does not overwrite what another device typed.
  const typedFields = pickChangedFields(
    caseSchema.parse(requiredFields),
    caseSchema.parse({ ...values, clientCapacity }),
  );
  const edits: Edit[] = [
    // `deletedAt` lets a derived id be created again after its record was deleted or purged.
    { resource: 'cases', id: caseId, fields: { ...requiredFields, ...typedFields, deletedAt: null } },
    ...litigants.map(({ id, name, capacity }): Edit => ({
      resource: 'litigants',
      id: deriveId(`${caseId}/${id}`, 'appealLitigant'),
      fields: { caseId, name, capacity, deletedAt: null },
    })),
    {
      resource: 'stageLinks',
      id: deriveId(caseId, 'stageLink'),
      fields: { caseId, previousCaseId: previous.id, deletedAt: null },
    },
    // A special power names one case, so it may not cover the next stage.
    ...listCasePowers(records, previous)
      .filter(({ powerKind }) => powerKind !== 'special')
      .map((power) => planPowerLink(caseId, power.id)),
    { resource: 'cases', id: previous.id, fields: { status: 'appealed' } },
  ];
  return { caseId, edits };
}
