import {
  dateField,
  holidaySchema,
  MAX_HOLIDAY_DAY_COUNT,
  pickChangedFields,
  type HolidayPeriod,
} from '@dosseh/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { ChipField } from '../../components/form/ChipField';
import { DateField } from '../../components/form/DateField';
import { DeleteRecordButton } from '../../components/form/DeleteRecordButton';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useDraft, useSaveEdits } from '../../hooks/useRecords';

const formSchema = holidaySchema.extend({ date: z.string().nullable().pipe(dateField) });
const DAY_COUNTS = Array.from({ length: MAX_HOLIDAY_DAY_COUNT }, (_, index) => index + 1);

interface HolidaySheetProps {
  /** A confirmed holiday to edit, or an estimate to confirm. Undefined adds a holiday. */
  holiday?: HolidayPeriod;
  onClose: () => void;
}

export function HolidaySheet({ holiday, onClose }: HolidaySheetProps): ReactElement {
  const { t, formatDigits } = useFormatter();
  const saveEdits = useSaveEdits();
  const { id, original } = useDraft('holidays', holiday?.id);
  const form = useAppForm({
    schema: formSchema,
    defaultValues: {
      name: holiday?.name ?? '',
      date: holiday?.date ?? null,
      dayCount: holiday?.dayCount ?? 1,
    },
    // An estimate keeps its id, so confirming it again restores the deleted record.
    onSubmit: (values) =>
      saveEdits([
        { resource: 'holidays', id, fields: pickChangedFields(original, { ...values, deletedAt: null }) },
      ]),
  });

  return (
    <FormSheet
      title={t(original ? 'holidays.editTitle' : 'resourceLabels.holidays')}
      form={form}
      submitLabel={original ? undefined : t('holidays.confirm')}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('holidays.name')} />
      <DateField
        control={form.control}
        name="date"
        label={t('holidays.firstDay')}
        hint={t('holidays.firstDayHint')}
      />
      <ChipField
        control={form.control}
        name="dayCount"
        label={t('fieldLabels.dayCount')}
        options={DAY_COUNTS.map((value) => ({ value, label: formatDigits(value) }))}
      />
      {original && (
        <DeleteRecordButton
          resource="holidays"
          id={id}
          label={t('holidays.delete')}
          doneMessage={t('holidays.deleted')}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
