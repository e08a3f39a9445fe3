import { useMemo, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../components/form/Field';
import { PickerField } from '../../components/form/PickerField';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecordCache, useRecords } from '../../hooks/useRecords';
import { describeCaseWithCourt } from '../../i18n/litigationDescriptions';
import { sortCases } from '../../stores/selectors/caseSelectors';

/** Chooses among all the cases that the member may read. */
export function CasePickerField<Input extends FieldValues, Output>(
  field: Omit<FieldProps<Input, Output, string | null>, 'label'> & {
    isClearable?: boolean;
    onPicked?: (caseId: string | null) => void;
  },
): ReactElement {
  const formatter = useFormatter();
  const cache = useRecordCache();
  const cases = useRecords((records) => sortCases(records.listRecords('cases')));
  const options = useMemo(
    () =>
      cases.map((courtCase) => ({
        id: courtCase.id,
        label: describeCaseWithCourt(formatter, courtCase),
        description: cache.getRecord('clients', courtCase.clientId)?.name,
      })),
    [cases, cache, formatter],
  );
  return (
    <PickerField
      {...field}
      label={formatter.t('fieldLabels.caseId')}
      icon="briefcase-outline"
      options={options}
    />
  );
}
