import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../components/form/Field';
import { PickerField } from '../../components/form/PickerField';
import { useFormatter } from '../../hooks/useFormatter';
import { useCaseOptions } from '../../hooks/usePickerOptions';

/** Chooses among all the cases that the member may read. */
export function CasePickerField<Input extends FieldValues, Output>(
  field: Omit<FieldProps<Input, Output, string | null>, 'label'> & {
    isClearable?: boolean;
    onPicked?: (caseId: string | null) => void;
  },
): ReactElement {
  const { t } = useFormatter();
  return (
    <PickerField
      {...field}
      label={t('fieldLabels.caseId')}
      icon="briefcase-outline"
      options={useCaseOptions()}
    />
  );
}
