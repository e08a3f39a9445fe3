import { deriveId, matterSchema, pickChangedFields, STEP_LISTS, type Edit } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { FieldFrame } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { AS_USER_INPUT, useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useDraft, useSaveEdits } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { ClientPickerField } from '../clients/ClientPickerField';

/** An empty `stepListTitle` starts the matter without steps. */
const formSchema = matterSchema.extend({ stepListTitle: z.string() });

function listStepTitles(stepListTitle: string): readonly string[] {
  return STEP_LISTS.find(({ title }) => title === stepListTitle)?.stepTitles ?? [];
}

function createStepEdits(matterId: string, stepListTitle: string): Edit[] {
  return listStepTitles(stepListTitle).map((title, order) => ({
    resource: 'steps',
    id: deriveId(matterId, `step${order}`),
    fields: { matterId, title, order },
  }));
}

function StepListChips({
  value,
  onChange,
}: {
  value: string;
  onChange: (title: string) => void;
}): ReactElement {
  const { t } = useFormatter();
  return (
    <FieldFrame label={t('matters.stepList')}>
      <ChipRow>
        {['', ...STEP_LISTS.map(({ title }) => title)].map((title) => (
          <Chip
            key={title}
            label={title || t('matters.noStepList')}
            isSelected={title === value}
            onPress={() => onChange(title)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

function StepListPreview({ stepListTitle }: { stepListTitle: string }): ReactElement {
  const { t, formatDigits } = useFormatter();
  return (
    <FieldFrame label={t('matters.steps')} hint={t('matters.stepListHint')}>
      <Card>
        {listStepTitles(stepListTitle).map((title, index) => (
          <AppText key={title}>{`${formatDigits(index + 1)}- ${title}`}</AppText>
        ))}
      </Card>
    </FieldFrame>
  );
}

export function MatterFormScreen({ route, navigation }: ScreenProps<'MatterForm'>): ReactElement {
  const { t } = useFormatter();
  const saveEdits = useSaveEdits();
  const { id, original } = useDraft('matters', route.params.matterId);
  const form = useAppForm({
    schema: formSchema,
    defaultValues: {
      clientId: original?.clientId ?? route.params.clientId ?? '',
      title: original?.title ?? '',
      stage: original?.stage ?? '',
      stepListTitle: '',
    },
    onSubmit: ({ stepListTitle, ...values }) =>
      saveEdits([
        { resource: 'matters', id, fields: pickChangedFields(original, values) },
        ...createStepEdits(id, stepListTitle),
      ]),
  });
  const stepListTitle = useWatch({ control: form.control, name: 'stepListTitle' });

  /** The list also names the matter, unless the user has typed another title. */
  function selectStepList(title: string): void {
    if (['', stepListTitle].includes(form.getValues('title'))) {
      form.setValue('title', title, { shouldDirty: true, shouldValidate: title !== '' });
    }
    form.setValue('stepListTitle', title, AS_USER_INPUT);
  }

  return (
    <FormScreen
      title={t(original ? 'matters.editTitle' : 'matters.newTitle')}
      form={form}
      onSubmitted={original ? undefined : () => navigation.replace('MatterDetail', { matterId: id })}
    >
      {!original && (
        <>
          <ClientPickerField control={form.control} name="clientId" label={t('fieldLabels.clientId')} />
          <StepListChips value={stepListTitle} onChange={selectStepList} />
        </>
      )}
      <TextField control={form.control} name="title" label={t('matters.name')} />
      <TextField
        control={form.control}
        name="stage"
        label={t('fieldLabels.stage')}
        hint={t('matters.stageHint')}
      />
      {stepListTitle !== '' && <StepListPreview stepListTitle={stepListTitle} />}
    </FormScreen>
  );
}
