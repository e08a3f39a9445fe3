import { nameSchema } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../hooks/useAppForm';

interface RenameSheetProps {
  title: string;
  label: string;
  name: string;
  onRename: (name: string) => Promise<void>;
  onClose: () => void;
}

export function RenameSheet({ title, label, name, onRename, onClose }: RenameSheetProps): ReactElement {
  const form = useAppForm({
    schema: nameSchema,
    defaultValues: { name },
    onSubmit: (values) => onRename(values.name),
  });
  return (
    <FormSheet title={title} form={form} requiresSubscription={false} onClose={onClose}>
      <TextField control={form.control} name="name" label={label} onSubmit={form.submit} />
    </FormSheet>
  );
}
