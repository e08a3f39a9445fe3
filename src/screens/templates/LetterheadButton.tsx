import { letterheadSchema, pickChangedFields } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly, useOffice } from '../../hooks/useOffice';
import { useDraft, useSaveEdits } from '../../hooks/useRecords';
import { showToast } from '../../utils/toast';

function LetterheadSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useFormatter();
  const saveEdits = useSaveEdits();
  const { id, original = { address: '', phone: '' } } = useDraft('letterheads', useOffice().id);
  const form = useAppForm({
    schema: letterheadSchema,
    defaultValues: original,
    onSubmit: async (values) => {
      await saveEdits([{ resource: 'letterheads', id, fields: pickChangedFields(original, values) }]);
      showToast(t('templates.letterheadSaved'));
    },
  });
  return (
    <FormSheet
      title={t('templates.letterhead')}
      subtitle={t('templates.letterheadHint')}
      form={form}
      onClose={onClose}
    >
      <TextField control={form.control} name="address" kind="line" label={t('fieldLabels.address')} />
      <TextField control={form.control} name="phone" kind="mobile" label={t('fieldLabels.phone')} />
    </FormSheet>
  );
}

export function LetterheadButton(): ReactElement | null {
  const { t } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  if (useIsReadOnly()) return null;
  return (
    <>
      <IconButton
        icon="business-outline"
        label={t('templates.letterhead')}
        hasCircle
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LetterheadSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
