import {
  hasFlag,
  pickChangedFields,
  TEMPLATE_KINDS,
  templateSchema,
  type TemplateFields,
} from '@dosseh/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { ChipField } from '../../components/form/ChipField';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useMember } from '../../hooks/useOffice';
import { useDraft, useRecord, useSaveEdits } from '../../hooks/useRecords';
import { describeCase } from '../../i18n/recordDescriptions';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../utils/toast';
import { MarkupField, markupInput } from './MarkupField';

const formSchema = templateSchema.extend({ body: markupInput, isLimitedToCase: z.boolean() });

const EMPTY_TEMPLATE: TemplateFields = {
  title: '',
  kind: 'other',
  body: '',
  caseId: null,
  containsFees: false,
  containsNotes: false,
};

export function TemplateFormScreen({ route }: ScreenProps<'TemplateForm'>): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const member = useMember();
  const saveEdits = useSaveEdits();
  const { id, original } = useDraft('templates', route.params.templateId);
  const initialFields = original ?? route.params.initialFields ?? EMPTY_TEMPLATE;
  const sourceCase = useRecord('cases', initialFields.caseId);
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { ...initialFields, isLimitedToCase: true },
    onSubmit: async ({ isLimitedToCase, ...values }) => {
      const fields = pickChangedFields(original, {
        ...values,
        caseId: isLimitedToCase ? values.caseId : null,
      });
      await saveEdits([{ resource: 'templates', id, fields }]);
      showToast(t('templates.saved'));
    },
  });
  const { control } = form;

  return (
    <FormScreen title={t(original ? 'templates.editTitle' : 'templates.newTitle')} form={form}>
      <TextField control={control} name="title" label={t('templates.name')} />
      <ChipField
        control={control}
        name="kind"
        label={t('templates.kind')}
        options={TEMPLATE_KINDS.map((kind) => ({ value: kind, label: t(`templates.kinds.${kind}`) }))}
      />
      <MarkupField control={control} name="body" label={t('fieldLabels.body')} />
      {!original && sourceCase && (
        <SwitchField
          control={control}
          name="isLimitedToCase"
          label={t('templates.limitToCase')}
          hint={t('templates.limitToCaseHint', { caseTitle: describeCase(formatter, sourceCase) })}
        />
      )}
      {!original && hasFlag(member, 'canSeeFees') && (
        <SwitchField
          control={control}
          name="containsFees"
          label={t('templates.limitToFees')}
          hint={t('templates.limitToFeesHint')}
        />
      )}
      {!original && hasFlag(member, 'canSeeNotes') && (
        <SwitchField
          control={control}
          name="containsNotes"
          label={t('templates.limitToNotes')}
          hint={t('templates.limitToNotesHint')}
        />
      )}
    </FormScreen>
  );
}
