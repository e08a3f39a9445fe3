import { listCaseLawyerUids, pickChangedFields, type Case, type Edit } from '@dosseh/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { FieldFrame } from '../../components/form/Field';
import { FormSheet } from '../../components/form/FormSheet';
import { SwitchField } from '../../components/form/SwitchField';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useOffice } from '../../hooks/useOffice';
import { useLawyerOptions } from '../../hooks/usePickerOptions';
import { useSaveEdits } from '../../hooks/useRecords';
import { useWorkloadText } from '../../hooks/useWorkloadText';
import { toggleItem } from '../../utils/collections';
import { showToast } from '../../utils/toast';
import { CheckboxRow } from './CheckboxRow';

const formSchema = z.object({ uids: z.array(z.string()).min(1, 'required'), keepsLawyers: z.boolean() });

interface AssignmentSheetProps {
  cases: readonly Case[];
  onAssigned: () => void;
  onClose: () => void;
}

function LawyerRow({
  uid,
  ...rowProps
}: { uid: string } & Omit<ComponentProps<typeof CheckboxRow>, 'subtitle'>): ReactElement {
  return <CheckboxRow {...rowProps} subtitle={useWorkloadText(uid)} />;
}

export function AssignmentSheet({ cases, onAssigned, onClose }: AssignmentSheetProps): ReactElement {
  const { t } = useFormatter();
  const { members } = useOffice();
  const lawyers = useLawyerOptions();
  const saveEdits = useSaveEdits();
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { uids: [], keepsLawyers: false },
    onSubmit: async ({ uids, keepsLawyers }) => {
      const edits = cases.map((courtCase): Edit => {
        const keptUids = keepsLawyers ? listCaseLawyerUids(courtCase, members) : [];
        const assignedUids = [...new Set([...keptUids, ...uids])];
        return {
          resource: 'cases',
          id: courtCase.id,
          fields: pickChangedFields(courtCase, { assignedUids }),
        };
      });
      await saveEdits(edits);
      onAssigned();
      showToast(t('members.assigned'));
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'uids' });

  return (
    <FormSheet title={t('members.assignCount', { count: cases.length })} form={form} onClose={onClose}>
      <FieldFrame label={t('fieldLabels.assignedUids')} errorCode={fieldState.error?.message}>
        {lawyers.map(({ value: uid, label }) => (
          <LawyerRow
            key={uid}
            uid={uid}
            title={label}
            isChecked={field.value.includes(uid)}
            onToggle={() => field.onChange(toggleItem(field.value, uid))}
          />
        ))}
      </FieldFrame>
      <SwitchField
        control={form.control}
        name="keepsLawyers"
        label={t('members.keepLawyers')}
        hint={t('members.keepLawyersHint')}
      />
    </FormSheet>
  );
}
