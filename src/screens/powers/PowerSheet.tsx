import { pickChangedFields, planPowerLink, POWER_KINDS, powerSchema } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { ChipField, MultiChipField } from '../../components/form/ChipField';
import { DeleteRecordButton } from '../../components/form/DeleteRecordButton';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { EqualColumns } from '../../components/Layout';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useOfficeStores } from '../../hooks/useOfficeStores';
import { useDraft, useRecordCache, useRecords, useSaveEdits } from '../../hooks/useRecords';
import { describeCase } from '../../i18n/recordDescriptions';
import { listClientCases } from '../../stores/selectors/caseSelectors';
import { createIntegerInput } from '../../utils/formFields';

const formSchema = powerSchema.extend({
  powerYear: createIntegerInput(z.int().nullable()).pipe(powerSchema.shape.powerYear),
  caseIds: z.array(z.string()),
});

interface PowerSheetProps {
  clientId: string;
  /** Undefined adds a power of attorney. */
  powerId?: string;
  /** The case that a new power starts out linked to. */
  caseId?: string;
  onClose: () => void;
}

export function PowerSheet({ clientId, powerId, caseId, onClose }: PowerSheetProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const { clock } = useOfficeStores();
  const cache = useRecordCache();
  const saveEdits = useSaveEdits();
  const { id, original } = useDraft('powers', powerId);
  const [linkedIds] = useState(() =>
    cache.listChildren('powerLinks', 'powerId', id).map((link) => link.caseId),
  );
  const cases = useRecords((records) => listClientCases(records, clientId));

  const form = useAppForm({
    schema: formSchema,
    defaultValues: {
      clientId,
      powerNumber: original?.powerNumber ?? '',
      powerLetter: original?.powerLetter ?? '',
      powerYear: String(original?.powerYear ?? ''),
      notaryOffice: original?.notaryOffice ?? '',
      powerKind: original?.powerKind ?? 'litigation',
      caseIds: caseId === undefined ? linkedIds : [caseId],
    },
    onSubmit: ({ caseIds, ...values }) =>
      saveEdits([
        { resource: 'powers', id, fields: pickChangedFields(original, values) },
        ...caseIds
          .filter((addedId) => !linkedIds.includes(addedId))
          .map((addedId) => planPowerLink(addedId, id)),
        ...linkedIds
          .filter((removedId) => !caseIds.includes(removedId))
          .map((removedId) => planPowerLink(removedId, id, clock.getTime())),
      ]),
  });
  const { control } = form;

  return (
    <FormSheet title={t(original ? 'powers.editTitle' : 'powers.newTitle')} form={form} onClose={onClose}>
      <ChipField
        control={control}
        name="powerKind"
        label={t('fieldLabels.powerKind')}
        options={POWER_KINDS.map((value) => ({ value, label: t(`powers.kinds.${value}`) }))}
      />
      <EqualColumns gap="sm">
        <TextField control={control} name="powerNumber" kind="integer" label={t('fieldLabels.powerNumber')} />
        <TextField control={control} name="powerLetter" label={t('fieldLabels.powerLetter')} />
        <TextField control={control} name="powerYear" kind="integer" label={t('fieldLabels.powerYear')} />
      </EqualColumns>
      <TextField control={control} name="notaryOffice" label={t('fieldLabels.notaryOffice')} />
      {cases.length > 0 && (
        <MultiChipField
          control={control}
          name="caseIds"
          label={t('powers.coveredCases')}
          options={cases.map((courtCase) => ({
            value: courtCase.id,
            label: describeCase(formatter, courtCase),
          }))}
        />
      )}
      {original && (
        <DeleteRecordButton
          resource="powers"
          id={id}
          label={t('powers.delete')}
          doneMessage={t('powers.deleted')}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
