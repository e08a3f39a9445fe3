import { newContactRequestSchema, type PublicProfile } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices } from '../../hooks/useAppStores';
import { useContactRequestActions } from '../../hooks/useContactRequests';
import { useFormatter } from '../../hooks/useFormatter';
import { showToast } from '../../utils/toast';

export function ContactRequestSheet({
  profile,
  onClose,
}: {
  profile: PublicProfile;
  onClose: () => void;
}): ReactElement {
  const { t } = useFormatter();
  const { sendRequest } = useContactRequestActions();
  const [id] = useState(useServices().createId);
  const form = useAppForm({
    schema: newContactRequestSchema,
    defaultValues: { id, name: '', mobile: '', text: '' },
    onSubmit: async (request) => {
      await sendRequest(profile.uid, request);
      showToast(t('profiles.requestSent'));
    },
  });
  return (
    <FormSheet
      title={t('profiles.contact')}
      subtitle={profile.displayName}
      form={form}
      requiresSubscription={false}
      submitLabel={t('profiles.sendRequest')}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('auth.yourName')} autoComplete="name" />
      <TextField
        control={form.control}
        name="mobile"
        kind="mobile"
        label={t('fieldLabels.mobile')}
        hint={t('profiles.contactMobileHint')}
        autoComplete="tel"
      />
      <TextField
        control={form.control}
        name="text"
        kind="paragraph"
        label={t('profiles.contactText')}
        hint={t('profiles.contactTextHint')}
      />
    </FormSheet>
  );
}
