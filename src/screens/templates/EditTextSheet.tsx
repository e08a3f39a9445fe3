import { insertValues } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormSheet } from '../../components/form/FormSheet';
import { useAppForm } from '../../hooks/useAppForm';
import type { FilledForm } from '../../hooks/useFilledForm';
import { useFormatter } from '../../hooks/useFormatter';
import { MarkupField, markupInput } from './MarkupField';

const formSchema = z.object({ markup: markupInput });

/** Edits the filled text of one copy of a form. */
export function EditTextSheet({
  filledForm,
  onClose,
}: {
  filledForm: FilledForm;
  onClose: () => void;
}): ReactElement {
  const { t } = useFormatter();
  const filledMarkup = insertValues(filledForm.markup, filledForm.getValue);
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { markup: filledMarkup },
    onSubmit: ({ markup }) => {
      if (markup !== filledMarkup) filledForm.setMarkup(markup);
      return Promise.resolve();
    },
  });
  return (
    <FormSheet
      title={t('templates.editText')}
      subtitle={t('templates.editTextHint')}
      form={form}
      requiresSubscription={false}
      submitLabel={t('templates.applyEdit')}
      onClose={onClose}
    >
      <MarkupField control={form.control} name="markup" label={t('fieldLabels.text')} />
    </FormSheet>
  );
}
