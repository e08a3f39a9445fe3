import { officeTransferSchema, type Member } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { ChipField } from '../../components/form/ChipField';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useOfficeActions } from '../../hooks/useOfficeActions';
import { showToast } from '../../utils/toast';

interface TransferOfficeSheetProps {
  candidates: readonly Member[];
  onClose: () => void;
}

export function TransferOfficeSheet({ candidates, onClose }: TransferOfficeSheetProps): ReactElement {
  const { t } = useFormatter();
  const { transferOffice } = useOfficeActions();
  const form = useAppForm({
    schema: officeTransferSchema,
    defaultValues: { uid: '', password: '' },
    onSubmit: async (transfer) => {
      await transferOffice(transfer);
      showToast(t('security.transferred'));
    },
  });
  return (
    <FormSheet
      title={t('security.transfer')}
      form={form}
      requiresSubscription={false}
      submitLabel={t('security.confirmTransfer')}
      onClose={onClose}
    >
      <Banner tone="warning" message={t('security.transferWarning')} />
      <ChipField
        control={form.control}
        name="uid"
        label={t('security.successor')}
        options={candidates.map(({ uid, name }) => ({ value: uid, label: name }))}
      />
      <TextField control={form.control} name="password" kind="password" label={t('auth.password')} />
    </FormSheet>
  );
}
