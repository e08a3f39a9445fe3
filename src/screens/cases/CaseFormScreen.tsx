import { canBeAssignedCases, canManageOffice, CASE_STATUSES, hasFlag } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { ChipField, MultiChipField } from '../../components/form/ChipField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices } from '../../hooks/useAppStores';
import { useEnsureConflictCheck } from '../../hooks/useConflictCheck';
import { useFormatter } from '../../hooks/useFormatter';
import { useMember } from '../../hooks/useOffice';
import { useLawyerOptions } from '../../hooks/usePickerOptions';
import { useDraft, useRecordCache, useSaveEdits } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { listLitigants } from '../../stores/selectors/caseSelectors';
import { ClientPickerField } from '../clients/ClientPickerField';
import {
  caseFormSchema,
  getCaseFormValues,
  listNewOpponents,
  planCaseEdits,
  type CaseDraft,
} from './caseForm';
import { CourtFields } from './CourtFields';
import { PartyFields } from './PartyFields';

export function CaseFormScreen({ route, navigation }: ScreenProps<'CaseForm'>): ReactElement {
  const { t } = useFormatter();
  const { clock, createId } = useServices();
  const member = useMember();
  const records = useRecordCache();
  const saveEdits = useSaveEdits();
  const ensureConflictCheck = useEnsureConflictCheck();
  const { id, original } = useDraft('cases', route.params.caseId);
  const [draft] = useState<CaseDraft>(() => ({
    id,
    original,
    litigants: listLitigants(records, id),
    noteId: createId(),
  }));
  const lawyerOptions = useLawyerOptions(original?.assignedUids);

  const form = useAppForm({
    schema: caseFormSchema,
    defaultValues: getCaseFormValues(draft, {
      clientId: route.params.clientId,
      assignedUids: canBeAssignedCases(member) ? [member.uid] : [],
    }),
    onSubmit: async (values) => {
      await saveEdits(planCaseEdits(draft, values, clock.getTime()));
      for (const { litigantId, name } of listNewOpponents(draft, values))
        await ensureConflictCheck(litigantId, { party: 'opponent', name });
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(original ? 'cases.editTitle' : 'cases.newTitle')}
      form={form}
      onSubmitted={original ? undefined : () => navigation.replace('CaseDetail', { caseId: id })}
    >
      <ClientPickerField control={control} name="clientId" label={t('fieldLabels.clientId')} />
      <CourtFields form={form} />
      <PartyFields form={form} />
      {canManageOffice(member) && (
        <MultiChipField
          control={control}
          name="assignedUids"
          label={t('fieldLabels.assignedUids')}
          options={lawyerOptions}
        />
      )}
      <ChipField
        control={control}
        name="status"
        label={t('fieldLabels.status')}
        options={CASE_STATUSES.map((value) => ({ value, label: t(`cases.statuses.${value}`) }))}
      />
      {!original && hasFlag(member, 'canSeeNotes') && (
        <TextField
          control={control}
          name="note"
          kind="paragraph"
          label={t('notes.title')}
          hint={t('notes.privacyHint')}
        />
      )}
    </FormScreen>
  );
}
