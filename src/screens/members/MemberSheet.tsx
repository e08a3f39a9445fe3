import {
  GRANTABLE_ROLES,
  newInvitationSchema,
  pickChangedFields,
  toLocalMobile,
  type Member,
} from '@dosseh/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChipField } from '../../components/form/ChipField';
import { FormSheet } from '../../components/form/FormSheet';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useAction } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly, useOffice } from '../../hooks/useOffice';
import { useOfficeActions } from '../../hooks/useOfficeActions';
import { showToast } from '../../utils/toast';
import { RemoveMemberButton } from './RemoveMemberButton';

interface MemberSheetProps {
  /** An active member or an invitation. Undefined adds an invitation. */
  member?: Member;
  onClose: () => void;
}

/** The server sends no message to the invitee, so the owner shares one. */
function useShareInvitation(): (mobile: string) => void {
  const { t } = useFormatter();
  const { systemActions } = useServices();
  const office = useOffice().name;
  return useAction((mobile: string) =>
    systemActions.shareText(t('members.invitationText', { office, mobile: toLocalMobile(mobile) })),
  ).start;
}

export function MemberSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { t, formatMobile } = useFormatter();
  const { inviteMember, changePermissions } = useOfficeActions();
  const shareInvitation = useShareInvitation();
  const isReadOnly = useIsReadOnly();
  const form = useAppForm({
    schema: newInvitationSchema,
    defaultValues: {
      name: member?.name ?? '',
      mobile: member?.mobile ?? '',
      role: member?.role === 'secretary' ? 'secretary' : 'lawyer',
      canSeeFees: member?.canSeeFees ?? false,
      canSeeNotes: member?.canSeeNotes ?? false,
    },
    onSubmit: async ({ name, mobile, ...permissions }) => {
      if (member) return changePermissions(member.uid, pickChangedFields(member, permissions));
      await inviteMember({ name, mobile, ...permissions });
      showToast(t('members.invitationSaved'), {
        label: t('members.shareInvitation'),
        onPress: () => shareInvitation(mobile),
      });
    },
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const heading = {
    title: member?.name ?? t('members.invite'),
    subtitle: member && formatMobile(member.mobile),
  };

  if (member && isReadOnly) {
    return (
      <BottomSheet {...heading} onClose={onClose}>
        <Banner tone="warning" icon="lock-closed-outline" message={t('errors.subscription_expired')} />
        <RemoveMemberButton member={member} onRemoved={onClose} />
      </BottomSheet>
    );
  }
  return (
    <FormSheet
      {...heading}
      form={form}
      submitLabel={t(member ? 'common.save' : 'members.submitInvitation')}
      onClose={onClose}
    >
      {!member && (
        <>
          <TextField control={control} name="name" label={t('fieldLabels.name')} />
          <TextField
            control={control}
            name="mobile"
            kind="mobile"
            label={t('fieldLabels.mobile')}
            hint={t('members.invitationHint')}
          />
        </>
      )}
      <ChipField
        control={control}
        name="role"
        label={t('members.role')}
        hint={t(`members.roleHints.${role}`)}
        options={GRANTABLE_ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
      />
      <SwitchField
        control={control}
        name="canSeeFees"
        label={t('members.canSeeFees')}
        hint={t('members.canSeeFeesHint')}
      />
      <SwitchField
        control={control}
        name="canSeeNotes"
        label={t('members.canSeeNotes')}
        hint={t('members.canSeeNotesHint')}
      />
      {member?.status === 'invited' && (
        <Button
          variant="tinted"
          icon="share-social-outline"
          label={t('members.shareInvitation')}
          onPress={() => shareInvitation(member.mobile)}
        />
      )}
      {member && <RemoveMemberButton member={member} onRemoved={onClose} />}
    </FormSheet>
  );
}
