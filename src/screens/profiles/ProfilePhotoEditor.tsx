import type { OwnProfile } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Expanded, Row } from '../../components/Layout';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { useOwnPhotoUri, useProfileActions } from '../../hooks/useProfiles';
import { showToast } from '../../utils/toast';
import { ProfilePhoto } from './ProfilePhoto';

/** A change of the photo is saved at once, apart from the form around it. */
export function ProfilePhotoEditor({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useFormatter();
  const confirm = useConfirm();
  const { replacePhoto, deletePhoto } = useProfileActions();
  const replacement = useAction(async () => {
    if (await replacePhoto()) showToast(t('profiles.photoSaved'));
  });
  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('profiles.deletePhoto'),
      message: t('profiles.deletePhotoMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) await deletePhoto();
  });

  return (
    <Row gap="lg">
      <ProfilePhoto uri={useOwnPhotoUri(profile)} />
      <Expanded>
        <Button
          variant="tinted"
          icon="image-outline"
          label={t('profiles.choosePhoto')}
          isLoading={replacement.isRunning}
          isDisabled={useIsReadOnly()}
          onPress={replacement.start}
        />
        {profile.photoUrl !== null && (
          <Button
            variant="text"
            label={t('profiles.deletePhoto')}
            isLoading={deletion.isRunning}
            onPress={deletion.start}
          />
        )}
      </Expanded>
    </Row>
  );
}
